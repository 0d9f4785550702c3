import type { PDFDocument } from "@cantoo/pdf-lib";

const OBJECTS_PER_TICK = 500;

/** Object streams stay off: they would compress the image and signature objects in JavaScript. */
export function serializePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
