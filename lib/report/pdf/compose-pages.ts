import {
  clip,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  translate,
  type PDFDocument,
  type PDFEmbeddedPage,
  type PDFOperator,
  type PDFPage,
} from "@cantoo/pdf-lib";
import type { Size } from "@/lib/device/images";
import { HORIZONTAL_MARGIN, paperSizes, VERTICAL_MARGIN, type Paper } from "../layout/paper";

/** The part of a header or footer page that holds its line of text. */
const STRIP_HEIGHT = 16;
const HEADER_TOP_OFFSET = 26;
const FOOTER_BOTTOM_OFFSET = 22;

/** Grows `page` to `paperSize`, with its content inside the margins. */
function addMargins(page: PDFPage, paperSize: Size): void {
  const { context } = page.doc;
  const { x, y, width, height } = page.getMediaBox();
  const registerStream = (operators: PDFOperator[]) =>
    context.register(context.stream(`${operators.join("\n")}\n`));
  page.node.normalize();
  page.node.wrapContentStreams(
    registerStream([
      pushGraphicsState(),
      translate(HORIZONTAL_MARGIN - x, paperSize.height - VERTICAL_MARGIN - height - y),
      // An engine may paint parts of the adjacent pages outside the original page box.
      rectangle(x, y, width, height),
      clip(),
      endPath(),
    ]),
    registerStream([popGraphicsState()]),
  );
  page.setSize(paperSize.width, paperSize.height);
}

function getStripBox(page: PDFPage) {
  const { width, height } = page.getSize();
  return { left: 0, right: width, top: height, bottom: height - STRIP_HEIGHT };
}

function drawOverlay(page: PDFPage, overlay: PDFEmbeddedPage | undefined, top: number): void {
  if (!overlay) throw new Error("overlaysPdf has fewer pages than renderOverlaysHtml defines");
  page.drawPage(overlay, { x: HORIZONTAL_MARGIN, y: top - overlay.height });
}

/** Adds margins to `pdf`, then the cover, header and footers printed from `renderOverlaysHtml`. */
export async function composePages(
  pdf: PDFDocument,
  overlaysPdf: PDFDocument,
  paper: Paper,
): Promise<void> {
  const paperSize = paperSizes[paper];
  const overlayPages = overlaysPdf.getPages();
  const boxes = overlayPages.map((page, index) => (index === 0 ? undefined : getStripBox(page)));
  const [cover, header, ...footers] = await pdf.embedPages(overlayPages, boxes);

  for (const page of pdf.getPages()) {
    addMargins(page, paperSize);
    drawOverlay(page, header, paperSize.height - HEADER_TOP_OFFSET);
  }
  const coverPage = pdf.insertPage(0, [paperSize.width, paperSize.height]);
  drawOverlay(coverPage, cover, paperSize.height - VERTICAL_MARGIN);

  if (footers.length !== pdf.getPageCount()) {
    throw new Error(`expected ${pdf.getPageCount()} footer pages, got ${footers.length}`);
  }
  for (const [index, page] of pdf.getPages().entries()) {
    drawOverlay(page, footers[index], FOOTER_BOTTOM_OFFSET + STRIP_HEIGHT);
  }
  await pdf.flush();
}
