import type { Size } from "./images";

/** Android's web view refuses a data URL over 20 MiB, which holds about this much HTML. */
export const MAX_ANDROID_HTML_BYTES = 15_000_000;

export interface Printer {
  /**
   * Returns `html` as PDF bytes, at `pageSize` in points with zero margins.
   * The promise may never settle if the web view crashes, so callers set a timeout.
   */
  printToPdf(html: string, pageSize: Size): Promise<Uint8Array>;
}
