import { getMediaType } from "@/lib/media/attachment-kinds";
import { fitSize, getLongSide } from "@/lib/media/image-size";
import { BYTES_PER_MEGABYTE } from "@/shared/limits";
import type { Figure } from "../layout/figures";
import { MAX_COVER_PHOTO_HEIGHT, type ReportPlan } from "../layout/plan";

/** Mail encoding adds 37%, so a report of this size still fits into a 20 MB message. */
export const TARGET_REPORT_BYTES = 14 * BYTES_PER_MEGABYTE;

const POINTS_PER_INCH = 72;
const MIN_DOCUMENT_DPI = 200;
/** A PNG's own size says little about its JPEG size, so this typical density is assumed. */
const PNG_BYTES_PER_PIXEL = 0.1;
/** Below 2, because downscaling concentrates detail: bytes fall more slowly than pixels. */
const SCALE_EXPONENT = 1.8;

export interface CompressionLevel {
  dpi: number;
  quality: number;
  /** Typical JPEG size at `quality`, relative to the stored quality of 0.8. */
  sizeFactor: number;
}

export const MAX_COMPRESSION: CompressionLevel = { dpi: 150, quality: 0.5, sizeFactor: 0.58 };

const COMPRESSION_LEVELS: CompressionLevel[] = [
  { dpi: 300, quality: 0.8, sizeFactor: 1 },
  { dpi: 250, quality: 0.8, sizeFactor: 1 },
  { dpi: 220, quality: 0.75, sizeFactor: 0.87 },
  { dpi: 180, quality: 0.75, sizeFactor: 0.87 },
  { dpi: 150, quality: 0.7, sizeFactor: 0.79 },
  { dpi: 150, quality: 0.6, sizeFactor: 0.66 },
  MAX_COMPRESSION,
];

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
  const minDpi = (isPhoto ? MAX_COMPRESSION.dpi : MIN_DOCUMENT_DPI) + 1;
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
  const isWithinBudget = (level: CompressionLevel) =>
    estimateImageBytes(plan, figures, level) <= budgetBytes;
  return COMPRESSION_LEVELS.find(isWithinBudget) ?? MAX_COMPRESSION;
}

/** A generous estimate of everything but the figures: signature, page objects, text and glyphs. */
export function estimateOverheadBytes({ content, figures }: ReportPlan): number {
  const text = JSON.stringify(content);
  const glyphCount = new Set(text).size;
  return 20_000 + 1500 * figures.length + 3 * text.length + 1000 * glyphCount;
}

/** An estimate from the stored sizes alone, available before any image is prepared. */
export function estimateReportBytes(plan: ReportPlan): number {
  const overheadBytes = estimateOverheadBytes(plan);
  const level = chooseCompressionLevel(plan, plan.figures, TARGET_REPORT_BYTES - overheadBytes);
  return overheadBytes + estimateImageBytes(plan, plan.figures, level);
}
