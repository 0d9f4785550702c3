import { attachmentKindLabels } from "@/constants/labels";
import type { Size } from "@/lib/device/images";
import {
  formatCaptureTime,
  getMediaType,
  type LabelledAttachment,
} from "@/lib/media/attachment-kinds";
import { fitSize } from "@/lib/media/image-size";
import type { ImageAttachment } from "@/shared/attachment";
import type { PhotosPerPage } from "../content";
import { estimateTextHeight, textStyles } from "./text-metrics";

export const HEADING_HEIGHT = 24;
export const FIGURE_GAP = 12;
export const CAPTION_GAP = 6;
/** WebKit rounds the page height down, so content as tall as the page would spill over. */
export const PAGE_HEIGHT_TOLERANCE = 8;
const SIDE_CAPTION_WIDTH = 150;

export interface Figure extends LabelledAttachment<ImageAttachment> {
  /** The time, preceded by the category for a document. */
  metadata: string;
  printSize: Size;
  captionPosition: "below" | "beside";
}

export interface FigureGrid {
  slotSize: Size;
  columnCount: number;
  rowsPerPage: number;
  figures: Figure[];
}

function formatMetadata(attachment: ImageAttachment): string {
  const time = formatCaptureTime(attachment);
  const isDocument = getMediaType(attachment) === "documents";
  return isDocument ? `${attachmentKindLabels[attachment.kind]} · ${time}` : time;
}

/** Puts the caption below or beside the image, whichever leaves the image larger. */
function layOutFigure(
  { attachment, label }: LabelledAttachment<ImageAttachment>,
  slot: Size,
): Figure {
  const metadata = formatMetadata(attachment);
  const getCaptionHeight = (width: number) =>
    estimateTextHeight(`${label} · ${metadata}`, width, textStyles.caption) +
    // One line is always reserved, so that photos with and without a short caption print equally large.
    Math.max(
      textStyles.caption.lineHeight,
      estimateTextHeight(attachment.caption, width, textStyles.caption),
    );

  const sizeWithCaptionBelow = fitSize(attachment, {
    width: slot.width,
    height: slot.height - CAPTION_GAP - getCaptionHeight(slot.width),
  });
  const sizeWithCaptionBeside = fitSize(attachment, {
    width: slot.width - FIGURE_GAP - SIDE_CAPTION_WIDTH,
    height: slot.height,
  });
  const sideWidth = slot.width - FIGURE_GAP - sizeWithCaptionBeside.width;
  const isBeside =
    sizeWithCaptionBeside.width > sizeWithCaptionBelow.width &&
    getCaptionHeight(sideWidth) + textStyles.caption.lineHeight + CAPTION_GAP <= slot.height;

  return {
    attachment,
    label,
    metadata,
    printSize: isBeside ? sizeWithCaptionBeside : sizeWithCaptionBelow,
    captionPosition: isBeside ? "beside" : "below",
  };
}

export function layOutFigureGrid(
  images: LabelledAttachment<ImageAttachment>[],
  figuresPerPage: PhotosPerPage,
  contentSize: Size,
): FigureGrid {
  const columnCount = figuresPerPage === 4 ? 2 : 1;
  const rowsPerPage = figuresPerPage / columnCount;
  const gridHeight = contentSize.height - HEADING_HEIGHT - PAGE_HEIGHT_TOLERANCE;
  const slotSize = {
    width: (contentSize.width - (columnCount - 1) * FIGURE_GAP) / columnCount,
    height: gridHeight / rowsPerPage - FIGURE_GAP,
  };
  const figures = images.map((image) => layOutFigure(image, slotSize));
  return { slotSize, columnCount, rowsPerPage, figures };
}
