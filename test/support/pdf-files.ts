import { PDFDocument } from "@cantoo/pdf-lib";

export async function createPdf({ password = "" } = {}) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText("Invoice 4711", { x: 50, y: 780 });
  if (password) pdf.encrypt({ userPassword: password });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** A valid PDF of about `sizeBytes`, filled up with an unused stream. */
export async function createLargePdf(sizeBytes) {
  const pdf = await PDFDocument.create();
  pdf.context.register(pdf.context.stream(new Uint8Array(sizeBytes)));
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
