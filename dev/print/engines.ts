import type { Printer } from "@/lib/device/printer";
import { createChromiumPrinter, launchChromium } from "./chromium";
import { webkitPrinter } from "./webkit";

export const ENGINES = ["chromium", "webkit"] as const;
export type Engine = (typeof ENGINES)[number];

export async function withPrinter<Result>(
  engine: Engine,
  operation: (printer: Printer) => Promise<Result>,
): Promise<Result> {
  if (engine === "webkit") return operation(webkitPrinter);
  const browser = await launchChromium();
  try {
    return await operation(createChromiumPrinter(browser));
  } finally {
    await browser.close();
  }
}
