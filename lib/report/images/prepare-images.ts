import { explainFailure, throwIfCancelled } from "@/lib/errors";
import { getItemProgress, type TaskOptions } from "@/lib/progress";
import type { Figure } from "../layout/figures";
import type { ReportPlan } from "../layout/plan";
import { CONCURRENT_IMAGE_COUNT, type PrintImage, type PrintImageCache } from "./print-image-cache";
import {
  chooseCompressionLevel,
  estimateImageBytes,
  estimateOverheadBytes,
  getTargetLongSide,
  getMaxCompression,
  REPORT_BUDGET_BYTES,
  type CompressionLevel,
} from "./size-model";

interface PreparedImages {
  /** Keyed by figure label. */
  images: Map<string, PrintImage>;
  estimatedReportBytes: number;
}

function encodeFigure(
  cache: PrintImageCache,
  plan: ReportPlan,
  figure: Figure,
  level: CompressionLevel,
): Promise<PrintImage> {
  const { attachment, label } = figure;
  const name = attachment.caption || attachment.originalName;
  const encoding = {
    jpegLongSide: getTargetLongSide(plan, figure, level),
    // pdf-lib decodes a PNG in JavaScript, which is slow on Hermes, so it gets the minimum dpi.
    pngLongSide: getTargetLongSide(plan, figure, getMaxCompression(plan)),
    quality: level.quality,
  };
  return explainFailure(
    `${label} (${name}) is missing or cannot be read. Untick it or add it again.`,
    () => cache.getImage(attachment, encoding),
  );
}

/**
 * Encodes each figure at the least compression that leaves room for the rest. The choices are
 * deterministic, so a second run with the same `plan` is served entirely from `cache`.
 */
export async function prepareImages(
  cache: PrintImageCache,
  plan: ReportPlan,
  { signal, onProgress }: TaskOptions = {},
): Promise<PreparedImages> {
  const { figures } = plan;
  const overheadBytes = estimateOverheadBytes(plan);
  const budgetBytes = REPORT_BUDGET_BYTES - overheadBytes;
  const images = new Map<string, PrintImage>();
  let actualBytes = 0;
  let estimatedBytes = 0;

  async function encodeAndCount(figure: Figure, level: CompressionLevel): Promise<void> {
    throwIfCancelled(signal);
    const image = await encodeFigure(cache, plan, figure, level);
    actualBytes += image.sizeBytes - (images.get(figure.label)?.sizeBytes ?? 0);
    images.set(figure.label, image);
  }

  for (let index = 0; index < figures.length; index += CONCURRENT_IMAGE_COUNT) {
    const batch = figures.slice(index, index + CONCURRENT_IMAGE_COUNT);
    onProgress?.(getItemProgress("Preparing picture", index, figures.length));
    // JPEG encoders differ between platforms, so the model is corrected by its error so far.
    const modelError = index === 0 ? 1 : actualBytes / estimatedBytes;
    const remainingBytes = (budgetBytes - actualBytes) / modelError;
    const level = chooseCompressionLevel(plan, figures.slice(index), remainingBytes);
    await Promise.all(batch.map((figure) => encodeAndCount(figure, level)));
    estimatedBytes += estimateImageBytes(plan, batch, level);
  }

  // If the last figures were larger than estimated, earlier ones give back their surplus.
  for (const figure of figures) {
    if (actualBytes <= budgetBytes) break;
    await encodeAndCount(figure, getMaxCompression(plan));
  }
  return { images, estimatedReportBytes: overheadBytes + actualBytes };
}
