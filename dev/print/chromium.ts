import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type Browser, type LaunchOptions, type Page } from "@playwright/test";
import which from "which";
import type { Size } from "@/lib/device/images";
import type { Printer } from "@/lib/device/printer";

/** Android's web view refuses a data URL over 20 MiB, which holds about this much HTML. */
export const MAX_ANDROID_HTML_BYTES = 15_000_000;

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const INSTALL_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  path.join(process.env.LOCALAPPDATA ?? "", "Chromium/Application/chrome.exe"),
  path.join(process.env.PROGRAMFILES ?? "", "Google/Chrome/Application/chrome.exe"),
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    INSTALL_PATHS.find((installPath) => existsSync(installPath));
  if (!executablePath) {
    throw new Error("Chromium was not found. Put it on PATH or set CHROMIUM_PATH.");
  }
  return {
    executablePath,
    // Font hinting would round glyph positions to screen pixels, which Android does not do.
    args: ["--disable-background-networking", "--font-render-hinting=none"],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions());
}

/** Prints in a new offline page without scripts, as expo-print does in a new web view. */
export async function printNewPage(
  browser: Browser,
  loadContent: (page: Page) => Promise<unknown>,
  { width, height }: Size,
): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await loadContent(page);
    return await page.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
  } finally {
    await page.close();
  }
}

export function createChromiumPrinter(browser: Browser): Printer {
  return {
    async printToPdf(html, pageSize) {
      const byteCount = Buffer.byteLength(html);
      if (byteCount > MAX_ANDROID_HTML_BYTES) {
        throw new Error(`html has ${byteCount} bytes; Android accepts ${MAX_ANDROID_HTML_BYTES}`);
      }
      return printNewPage(browser, (page) => page.setContent(html), pageSize);
    },
  };
}
