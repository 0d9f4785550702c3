import type { Size } from "@/lib/device/images";
import {
  labelAttachments,
  type LabelledAttachment,
  type MediaType,
} from "@/lib/media/attachment-kinds";
import { isImageAttachment, type ImageAttachment } from "@/shared/attachment";
import {
  selectContent,
  type PhotosPerPage,
  type ReportContent,
  type ReportSelection,
} from "../content";
import { layOutFigureGrid, type Figure, type FigureGrid } from "./figures";
import { getContentSize, type Paper } from "./paper";

export const MAX_COVER_PHOTO_HEIGHT = 384;

/** What a report contains and how large each image prints. Known before the user signs. */
export interface ReportPlan {
  content: ReportContent;
  paper: Paper;
  contentSize: Size;
  grids: Record<MediaType, FigureGrid>;
  /** Every figure of `grids`, in page order. */
  figures: Figure[];
  coverFigure: Figure | undefined;
  listedPdfs: LabelledAttachment[];
}

function isLabelledImage(item: LabelledAttachment): item is LabelledAttachment<ImageAttachment> {
  return isImageAttachment(item.attachment);
}

export function planReport(
  claimContent: ReportContent,
  selection: ReportSelection,
  paper: Paper,
): ReportPlan {
  const content = selectContent(claimContent, selection);
  const contentSize = getContentSize(paper);
  const layOutGrid = (mediaType: MediaType, figuresPerPage: PhotosPerPage) => {
    const images = labelAttachments(content.attachments, mediaType).filter(isLabelledImage);
    return layOutFigureGrid(images, figuresPerPage, contentSize);
  };
  const grids = {
    photos: layOutGrid("photos", selection.photosPerPage),
    // At four per page a sketch's labels would be too small to read.
    sketches: layOutGrid("sketches", selection.photosPerPage === 1 ? 1 : 2),
    documents: layOutGrid("documents", 1),
  };
  const documents = labelAttachments(content.attachments, "documents");
  return {
    content,
    paper,
    contentSize,
    grids,
    figures: Object.values(grids).flatMap((grid) => grid.figures),
    coverFigure: grids.photos.figures[0],
    listedPdfs: documents.filter((item) => !isLabelledImage(item)),
  };
}
