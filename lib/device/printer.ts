import type { Size } from "./images";

export interface Printer {
  /**
   * Returns `html` as PDF bytes, at `pageSize` in points with zero margins.
   * The promise may never settle if the web view crashes, so callers set a timeout.
   */
  printToPdf(html: string, pageSize: Size): Promise<Uint8Array>;
}
