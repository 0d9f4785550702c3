import { getMediaType } from "@/lib/media/attachment-kinds";
import { fitSize, getLongSide } from "@/lib/media/image-size";
import { BYTES_PER_MEGABYTE } from "@/shared/limits";
import { LARGE_REPORT_IMAGE_COUNT } from "../content";
import type { Figure } from "../layout/figures";
import { MAX_COVER_PHOTO_HEIGHT, type ReportPlan } from "../layout/plan";

/** Mail encoding adds 37%, so a report of this size still fits into a 20 MB message. */
export const MAX_MAILABLE_REPORT_BYTES = 14 * BYTES_PER_MEGABYTE;
/** Leaves a margin, because the size of fonts and page objects is known only after printing. */
export const REPORT_BUDGET_BYTES = 13 * BYTES_PER_MEGABYTE;

const POINTS_PER_INCH = 72;
const MIN_PHOTO_DPI = 150;
const MIN_DOCUMENT_DPI = 200;
/** A PNG's own size says little about its JPEG size, so this typical density is assumed. */
const PNG_BYTES_PER_PIXEL = 0.1;
/** Below 2, because downscaling concentrates detail: bytes fall more slowly than pixels. */
const SCALE_EXPONENT = 1.8;

/** Measured on WebKit, which embeds fonts again for each page and so needs more than Chromium. */
const OVERHEAD_BYTES = { perReport: 20_000, perFigure: 4000, perCharacter: 3, perGlyph: 1000 };

export interface CompressionLevel {
  dpi: number;
  quality: number;
  /** Typical JPEG size at `quality`, relative to the stored quality of 0.8. */
  sizeFactor: number;
}

const LOW_QUALITY: CompressionLevel = { dpi: MIN_PHOTO_DPI, quality: 0.5, sizeFactor: 0.58 };
const LOWEST_QUALITY: CompressionLevel = { dpi: MIN_PHOTO_DPI, quality: 0.3, sizeFactor: 0.43 };

const COMPRESSION_LEVELS: CompressionLevel[] = [
  { dpi: 300, quality: 0.8, sizeFactor: 1 },
  { dpi: 250, quality: 0.8, sizeFactor: 1 },
  { dpi: 220, quality: 0.75, sizeFactor: 0.87 },
  { dpi: 180, quality: 0.75, sizeFactor: 0.87 },
  { dpi: MIN_PHOTO_DPI, quality: 0.7, sizeFactor: 0.79 },
  { dpi: MIN_PHOTO_DPI, quality: 0.6, sizeFactor: 0.66 },
  LOW_QUALITY,
  { dpi: MIN_PHOTO_DPI, quality: 0.4, sizeFactor: 0.5 },
];

/** Up to 100 images must fit the target. Beyond that, the user is warned and quality is kept. */
export function getMaxCompression(plan: ReportPlan): CompressionLevel {
  return plan.figures.length <= LARGE_REPORT_IMAGE_COUNT ? LOWEST_QUALITY : LOW_QUALITY;
}

/** The cover shares the first photo's image object, so that photo must be sharp at both sizes. */
function getPrintedLongSide(plan: ReportPlan, figure: Figure): number {
  const figureLongSide = getLongSide(figure.printSize);
  if (figure !== plan.coverFigure) return figureLongSide;
  const coverBounds = { width: plan.contentSize.width, height: MAX_COVER_PHOTO_HEIGHT };
  return Math.max(figureLongSide, getLongSide(fitSize(figure.attachment, coverBounds)));
}

/** Returns the pixel length that prints `figure` at `level.dpi`, without enlarging the source. */
export function getTargetLongSide(
  plan: ReportPlan,
  figure: Figure,
  level: CompressionLevel,
): number {
  const isPhoto = getMediaType(figure.attachment) === "photos";
  // Engines round an image's box to whole CSS pixels, so the minimum gets a margin of 1 dpi.
  const minDpi = (isPhoto ? MIN_PHOTO_DPI : MIN_DOCUMENT_DPI) + 1;
  const inches = getPrintedLongSide(plan, figure) / POINTS_PER_INCH;
  return Math.min(Math.floor(inches * Math.max(level.dpi, minDpi)), getLongSide(figure.attachment));
}

export function estimateImageBytes(
  plan: ReportPlan,
  figures: Figure[],
  level: CompressionLevel,
): number {
  let totalBytes = 0;
  for (const figure of figures) {
    const { mimeType, sizeBytes, width, height } = figure.attachment;
    const jpegBytes = mimeType === "image/jpeg" ? sizeBytes : width * height * PNG_BYTES_PER_PIXEL;
    const scale = getTargetLongSide(plan, figure, level) / getLongSide(figure.attachment);
    totalBytes += jpegBytes * scale ** SCALE_EXPONENT * level.sizeFactor;
  }
  return totalBytes;
}

/** Returns the least compression at which `figures` are estimated to fit into `budgetBytes`. */
export function chooseCompressionLevel(
  plan: ReportPlan,
  figures: Figure[],
  budgetBytes: number,
): CompressionLevel {
  const maxCompression = getMaxCompression(plan);
  const fittingLevel = COMPRESSION_LEVELS.filter(
    (level) => level.quality > maxCompression.quality,
  ).find((level) => estimateImageBytes(plan, figures, level) <= budgetBytes);
  return fittingLevel ?? maxCompression;
}

/** A generous estimate of everything but the figures: signature, page objects, text and glyphs. */
export function estimateOverheadBytes({ content, figures }: ReportPlan): number {
  const text = JSON.stringify(content);
  const glyphCount = new Set(text).size;
  const { perReport, perFigure, perCharacter, perGlyph } = OVERHEAD_BYTES;
  return (
    perReport + perFigure * figures.length + perCharacter * text.length + perGlyph * glyphCount
  );
}

/** An estimate from the stored sizes alone, available before any image is prepared. */
export function estimateReportBytes(plan: ReportPlan): number {
  const overheadBytes = estimateOverheadBytes(plan);
  const level = chooseCompressionLevel(plan, plan.figures, REPORT_BUDGET_BYTES - overheadBytes);
  return overheadBytes + estimateImageBytes(plan, plan.figures, level);
}
