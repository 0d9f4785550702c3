import { ParseSpeeds, PDFDocument } from "@cantoo/pdf-lib";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { Size } from "@/lib/device/images";
import type { Printer } from "@/lib/device/printer";
import { CancelledError, throwIfCancelled, UserError } from "@/lib/errors";

export const PRINT_TIMEOUT_MS = 60_000;

// Each print call creates a web view, and a cancelled call keeps running, so calls are queued.
const enqueuePrint = pLimit(1);

function rejectOnAbort(signal: AbortSignal | undefined): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener("abort", () => reject(new CancelledError("print was aborted")));
  });
}

export async function printHtml(
  printer: Printer,
  html: string,
  pageSize: Size,
  signal?: AbortSignal,
): Promise<PDFDocument> {
  throwIfCancelled(signal);
  const printing = enqueuePrint(() =>
    pTimeout(printer.printToPdf(html, pageSize), {
      milliseconds: PRINT_TIMEOUT_MS,
      message: new UserError("Printing the pages took too long. Close other apps and try again."),
    }),
  );
  const bytes = await Promise.race([printing, rejectOnAbort(signal)]);
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fast, updateMetadata: false });
}
