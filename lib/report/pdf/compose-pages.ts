import {
  clip,
  drawObject,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  translate,
  type PDFDocument,
  type PDFEmbeddedPage,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from "@cantoo/pdf-lib";
import type { Size } from "@/lib/device/images";
import { HORIZONTAL_MARGIN, paperSizes, VERTICAL_MARGIN, type Paper } from "../layout/paper";

/** The part of a header or footer page that holds its line of text. */
const STRIP_HEIGHT = 16;
const HEADER_TOP_OFFSET = 26;
const FOOTER_BOTTOM_OFFSET = 22;

/** Uncompressed: pdf-lib's drawing methods would run a deflater for these few bytes on each page. */
function registerStream(page: PDFPage, operators: PDFOperator[]): PDFRef {
  const { context } = page.doc;
  return context.register(context.stream(`${operators.join("\n")}\n`));
}

/** Grows `page` to `paperSize`, with its content inside the margins. */
function addMargins(page: PDFPage, paperSize: Size): void {
  const { x, y, width, height } = page.getMediaBox();
  page.node.normalize();
  page.node.wrapContentStreams(
    registerStream(page, [
      pushGraphicsState(),
      translate(HORIZONTAL_MARGIN - x, paperSize.height - VERTICAL_MARGIN - height - y),
      // An engine may paint parts of the adjacent pages outside the original page box.
      rectangle(x, y, width, height),
      clip(),
      endPath(),
    ]),
    registerStream(page, [popGraphicsState()]),
  );
  page.setSize(paperSize.width, paperSize.height);
}

function getStripBox(page: PDFPage) {
  const { width, height } = page.getSize();
  return { left: 0, right: width, top: height, bottom: height - STRIP_HEIGHT };
}

function drawOverlay(page: PDFPage, overlay: PDFEmbeddedPage, top: number): void {
  const operators = [
    pushGraphicsState(),
    translate(HORIZONTAL_MARGIN, top - overlay.height),
    drawObject(page.node.newXObject("Overlay", overlay.ref)),
    popGraphicsState(),
  ];
  page.node.addContentStream(registerStream(page, operators));
}

/** Adds margins to `pdf`, then the cover, header and footers printed from `renderOverlaysHtml`. */
export async function composePages(
  pdf: PDFDocument,
  overlaysPdf: PDFDocument,
  paper: Paper,
): Promise<void> {
  const paperSize = paperSizes[paper];
  const bodyPages = pdf.getPages();
  const overlayPages = overlaysPdf.getPages();
  const boxes = overlayPages.map((page, index) => (index === 0 ? undefined : getStripBox(page)));
  const [cover, header, ...footers] = await pdf.embedPages(overlayPages, boxes);
  if (!cover || !header || footers.length !== bodyPages.length + 1) {
    throw new Error(
      `overlaysPdf has ${overlayPages.length} pages for ${bodyPages.length} body pages`,
    );
  }

  for (const page of bodyPages) {
    addMargins(page, paperSize);
    drawOverlay(page, header, paperSize.height - HEADER_TOP_OFFSET);
  }
  const coverPage = pdf.insertPage(0, [paperSize.width, paperSize.height]);
  drawOverlay(coverPage, cover, paperSize.height - VERTICAL_MARGIN);
  for (const [index, footer] of footers.entries()) {
    drawOverlay(pdf.getPage(index), footer, FOOTER_BOTTOM_OFFSET + STRIP_HEIGHT);
  }
  await pdf.flush();
}
