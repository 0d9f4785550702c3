import type { PDFDocument } from "@cantoo/pdf-lib";
import type { FileSystem } from "@/lib/device/files";
import type { Services } from "@/lib/services";
import type { PrintImage } from "../images/print-image-cache";
import { renderBodyHtml, renderSections } from "../template/body";
import { renderOverlaysHtml } from "../template/overlays";
import {
  COVER_PHOTO_KEY,
  type ImageResolver,
  type OutlineEntry,
  type ReportDocument,
  type Section,
} from "../template/report-document";
import { composePages } from "./compose-pages";
import { aliasImageObject, clearImageObject, replaceImageObject } from "./embed-image";
import { addBookmarks, setDocumentInfo } from "./metadata";
import { PlaceholderRegistry, type PlaceholderLocation } from "./placeholders";
import { printHtml } from "./print";

const COVER_PAGE_COUNT = 1;

interface PrintJob {
  report: ReportDocument;
  /** Keyed by figure label. */
  images: Map<string, PrintImage>;
  files: FileSystem;
  printPdf(html: string): Promise<PDFDocument>;
}

/** `locations` holds body page indexes by image key. A key without one gets no entry. */
function createOutline(
  sections: Section[],
  locations: Map<string, { pageIndex: number }>,
): OutlineEntry[] {
  const createEntry = (title: string, childTitles: string[] = []): OutlineEntry[] => {
    const pageIndex = locations.get(title)?.pageIndex;
    if (pageIndex === undefined) return [];
    const children = childTitles.flatMap((childTitle) => createEntry(childTitle));
    return [{ title, pageNumber: COVER_PAGE_COUNT + pageIndex + 1, children }];
  };
  return sections.flatMap((section) => createEntry(section.title, section.figureLabels));
}

function printBody({ report, printPdf }: PrintJob, sections: Section[]): Promise<PDFDocument> {
  return printPdf(renderBodyHtml(sections, report.plan.contentSize));
}

async function finishDocument(
  { report, printPdf }: PrintJob,
  pdf: PDFDocument,
  outline: OutlineEntry[],
  resolveImage: ImageResolver,
): Promise<void> {
  const pageCount = COVER_PAGE_COUNT + pdf.getPageCount();
  const overlaysPdf = await printPdf(renderOverlaysHtml(report, outline, pageCount, resolveImage));
  await composePages(pdf, overlaysPdf, report.plan.paper);
  addBookmarks(pdf, outline);
  setDocumentInfo(pdf, report);
}

async function replacePlaceholders(
  { report, images, files }: PrintJob,
  { context }: PDFDocument,
  locations: Map<string, PlaceholderLocation>,
): Promise<void> {
  const { coverFigure } = report.plan;
  const firstPhoto = coverFigure && locations.get(coverFigure.label);
  for (const [key, { ref }] of locations) {
    const image = images.get(key);
    if (image) await replaceImageObject(files, context, ref, image);
    else if (key === COVER_PHOTO_KEY && firstPhoto) aliasImageObject(context, ref, firstPhoto.ref);
    else clearImageObject(context, ref);
  }
}

/** Returns null if the engine's output does not contain every placeholder recognisably. */
async function buildWithPlaceholders(job: PrintJob): Promise<PDFDocument | null> {
  const registry = new PlaceholderRegistry(job.report.signature.size);
  const resolveImage = (key: string) => registry.createPlaceholder(key);
  const sections = renderSections(job.report, resolveImage);
  const pdf = await printBody(job, sections);
  const bodyLocations = registry.locatePlaceholders(pdf);
  if (!bodyLocations) return null;

  await finishDocument(job, pdf, createOutline(sections, bodyLocations), resolveImage);
  const locations = registry.locatePlaceholders(pdf);
  if (!locations) return null;
  await replacePlaceholders(job, pdf, locations);
  return pdf;
}

/** Finds each section's page by printing the body up to its first block and counting pages. */
async function measureSectionLocations(job: PrintJob): Promise<Map<string, { pageIndex: number }>> {
  const registry = new PlaceholderRegistry(job.report.signature.size);
  const sections = renderSections(job.report, (key) => registry.createPlaceholder(key));
  const locations = new Map<string, { pageIndex: number }>();
  for (const [index, section] of sections.entries()) {
    const sectionStart = { ...section, blocks: section.blocks.slice(0, 1) };
    const pdf = await printBody(job, [...sections.slice(0, index), sectionStart]);
    locations.set(section.title, { pageIndex: pdf.getPageCount() - 1 });
  }
  return locations;
}

/** The fallback for a PDF writer that resamples images. Slower, but independent of its output. */
async function buildWithInlinedImages(job: PrintJob): Promise<PDFDocument> {
  const dataUris = new Map<string, string>();
  for (const [label, { path, mimeType }] of job.images) {
    const dataUri = `data:${mimeType};base64,${await job.files.readBase64(path)}`;
    dataUris.set(label, dataUri);
    if (label === job.report.plan.coverFigure?.label) dataUris.set(COVER_PHOTO_KEY, dataUri);
  }
  const resolveImage = (key: string) => dataUris.get(key);
  const sections = renderSections(job.report, resolveImage);
  const outline = createOutline(sections, await measureSectionLocations(job));
  const pdf = await printBody(job, sections);
  await finishDocument(job, pdf, outline, resolveImage);
  return pdf;
}

/** Prints and finishes the report. See docs/report.md for the pipeline. */
export async function buildPdf(
  { printer, files }: Services<"printer" | "files">,
  report: ReportDocument,
  images: Map<string, PrintImage>,
  signal?: AbortSignal,
): Promise<PDFDocument> {
  const printPdf = (html: string) => printHtml(printer, html, report.plan.contentSize, signal);
  const job = { report, images, files, printPdf };
  return (await buildWithPlaceholders(job)) ?? buildWithInlinedImages(job);
}
