import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import type { Printer } from "@/lib/device/printer";
import { withSystemTemporaryDirectory } from "../node/temporary-directory";

const SCRIPT_PATH = path.join(__dirname, "webkit-print.py");

/** Prints with WebKitGTK, the closest engine to the iPhone's that runs on Linux. */
export const webkitPrinter: Printer = {
  printToPdf: (html, { width, height }) =>
    withSystemTemporaryDirectory(async (directory) => {
      const htmlPath = path.join(directory, "input.html");
      const pdfPath = path.join(directory, "output.pdf");
      await fs.writeFile(htmlPath, html);
      const scriptArguments = [htmlPath, pdfPath, `--width=${width}`, `--height=${height}`];
      await promisify(execFile)("xvfb-run", ["--auto-servernum", SCRIPT_PATH, ...scriptArguments]);
      return fs.readFile(pdfPath);
    }),
};
