import { attachmentKindLabels } from "@/constants/labels";
import { getMediaType, MEDIA_TYPES, type LabelledAttachment } from "@/lib/media/attachment-kinds";
import { collapseWhitespace } from "@/lib/text/normalization";
import { formatFileSize } from "@/lib/text/quantities";
import { sectionTitles } from "../content";
import { FIGURE_GAP, type Figure, type FigureGrid } from "../layout/figures";
import type { ReportPlan } from "../layout/plan";
import { renderHeading, renderImage, renderRows, renderUserText, type Row } from "./blocks";
import { html, type Html } from "./html";
import type { ImageResolver, Section } from "./report-document";

const PDF_SUBHEADING = html`<div class="subheading">PDF files</div>`;

function renderFigure(figure: Figure, slotWidth: number, resolveImage: ImageResolver): Html {
  // Sketches and scans are mostly white, so they need a frame to show their extent.
  const frameClass = getMediaType(figure.attachment) === "photos" ? "" : "framed";
  return html`<figure class="${figure.captionPosition} ${frameClass}" style="width: ${slotWidth}pt">
    ${renderImage(resolveImage(figure.label), figure.printSize)}
    <figcaption>
      <strong>${figure.label}</strong> <span class="muted">${figure.metadata}</span>
      ${renderUserText(collapseWhitespace(figure.attachment.caption))}
    </figcaption>
  </figure>`;
}

function renderGrid(heading: Html, grid: FigureGrid, resolveImage: ImageResolver): Html[] {
  const { figures, columnCount, rowsPerPage, slotSize } = grid;
  const rowCount = Math.ceil(figures.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowFigures = figures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    const className = rowIndex % rowsPerPage === 0 ? "unbreakable page-start" : "unbreakable";
    // The last row takes only the height it needs, which may leave room for the signature.
    const minHeight = rowIndex === rowCount - 1 ? 0 : slotSize.height + FIGURE_GAP;
    return html`<div class="${className}">
      ${rowIndex === 0 ? heading : null}
      <div class="figure-row" style="min-height: ${minHeight}pt">
        ${rowFigures.map((figure) => renderFigure(figure, slotSize.width, resolveImage))}
      </div>
    </div>`;
  });
}

function createPdfRow({ attachment, label }: LabelledAttachment): Row {
  const { originalName, kind, sizeBytes, caption, sha256 } = attachment;
  return {
    label,
    body: html`<div class="strong">${renderUserText(originalName)}</div>
      ${renderUserText(collapseWhitespace(caption))}
      <div class="muted">
        ${attachmentKindLabels[kind]} · ${formatFileSize(sizeBytes)} · Separate file
      </div>
      <div class="small">SHA-256 ${sha256}</div>`,
  };
}

export function renderMediaSections(plan: ReportPlan, resolveImage: ImageResolver): Section[] {
  return MEDIA_TYPES.flatMap((mediaType) => {
    const title = sectionTitles[mediaType];
    const grid = plan.grids[mediaType];
    const pdfRows = mediaType === "documents" ? plan.listedPdfs.map(createPdfRow) : [];
    if (grid.figures.length === 0 && pdfRows.length === 0) return [];
    const heading = renderHeading(title, resolveImage);
    return {
      title,
      blocks: [
        ...renderGrid(heading, grid, resolveImage),
        ...renderRows(grid.figures.length === 0 ? heading : PDF_SUBHEADING, pdfRows),
      ],
      figureLabels: grid.figures.map((figure) => figure.label),
    };
  });
}
