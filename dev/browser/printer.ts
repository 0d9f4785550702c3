import type { Printer } from "@/lib/device/printer";
import { PRINT_ENDPOINT } from "../server/endpoints";

/** A page cannot print to a file, so the preview's own process prints with headless Chromium. */
export const browserPrinter: Printer = {
  async printToPdf(html, pageSize) {
    const response = await fetch(PRINT_ENDPOINT, {
      method: "POST",
      body: JSON.stringify({ html, pageSize }),
    });
    if (!response.ok) throw new Error(await response.text());
    return new Uint8Array(await response.arrayBuffer());
  },
};
