import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from "@cantoo/pdf-lib";
import { APP_NAME } from "@/constants/labels";
import { getReportTitle } from "../report-title";
import type { OutlineEntry, ReportDocument } from "../template/report-document";

/** Writes `entries` as a linked list under `parentRef`, and returns the parent's keys for it. */
function writeOutlineItems(pdf: PDFDocument, entries: OutlineEntry[], parentRef: PDFRef) {
  const { context } = pdf;
  const items = entries.map((entry) => ({ ...entry, ref: context.nextRef() }));
  for (const [index, { title, pageNumber, children, ref }] of items.entries()) {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: parentRef,
      Prev: items[index - 1]?.ref,
      Next: items[index + 1]?.ref,
      Dest: [pdf.getPage(pageNumber - 1).ref, "Fit"],
      ...writeOutlineItems(pdf, children, ref),
      // A negative count shows the children collapsed.
      Count: children.length > 0 ? -children.length : undefined,
    });
    context.assign(ref, item);
  }
  return { First: items[0]?.ref, Last: items.at(-1)?.ref };
}

export function addBookmarks(pdf: PDFDocument, outline: OutlineEntry[]): void {
  const { context } = pdf;
  const entries = [{ title: "Cover", pageNumber: 1, children: [] }, ...outline];
  const rootRef = context.nextRef();
  const items = writeOutlineItems(pdf, entries, rootRef);
  context.assign(rootRef, context.obj({ Type: "Outlines", ...items, Count: entries.length }));
  pdf.catalog.set(PDFName.of("Outlines"), rootRef);
}

export function setDocumentInfo(pdf: PDFDocument, report: ReportDocument): void {
  const { claim } = report.plan.content;
  pdf.setTitle(getReportTitle(claim), { showInWindowTitleBar: true });
  pdf.setSubject(claim.title);
  pdf.setAuthor(report.signerName);
  pdf.setLanguage("en");
  // These replace the web view's values, which can name the device model.
  pdf.setCreator(APP_NAME);
  pdf.setProducer(APP_NAME);
  pdf.setCreationDate(new Date(report.signedAt));
  pdf.setModificationDate(new Date(report.signedAt));
}
