import fs from "node:fs/promises";
import path from "node:path";
import { test as baseTest } from "@playwright/test";
import { createReportRequest, generateReportBytes, reportInputSchema } from "@/dev/node/report-job";
import { withNodeServices } from "@/dev/node/services";
import { withSystemTemporaryDirectory } from "@/dev/node/temporary-directory";
import { withPrinter } from "@/dev/print/engines";
import { createJpeg, createSignaturePng } from "../support/images";
import { createPdf } from "../support/pdf-files";
import { readPdf } from "../support/pdf-reader";

const BASE_CLAIM = {
  claimNumber: "2025-001",
  title: "Kitchen leak",
  damageAt: "2025-01-07T15:47:00+09:00",
};

/** Writes the `bytes` of each attachment into `directory`, and returns the matching JSON input. */
export async function writeInputFiles(directory, { claim = {}, attachments = [], ...rest } = {}) {
  await fs.writeFile(path.join(directory, "signature.png"), await createSignaturePng());
  const entries = [];
  for (const [index, { bytes, file = `file-${index}`, ...fields }] of attachments.entries()) {
    await fs.writeFile(path.join(directory, file), bytes);
    entries.push({ file, ...fields });
  }
  return {
    claim: { ...BASE_CLAIM, ...claim },
    attachments: entries,
    signerName: "Maya Lindqvist",
    signature: "signature.png",
    ...rest,
  };
}

export async function createPhotos(count, width = 800, height = 600) {
  return Array(count).fill({ bytes: await createJpeg(width, height) });
}

/** Every section is filled, each with words that occur nowhere else. */
export async function createFullInput() {
  return {
    claim: {
      location: "14 Harbour Lane",
      description: "Soaked floorboards",
      cause: "Corroded valve",
      insurerName: "Northgate",
      policyNumber: "POL-4471",
      insurerClaimRef: "REF-88213",
      deductible: "1500",
    },
    parties: [
      { role: "witness", name: "Priya Nair", phone: "07700 900877" },
      { role: "injured", name: "Jonas Berg", email: "jonas@example.com" },
    ],
    notes: [{ text: "Plumber called" }, { text: "Dryer installed" }],
    attachments: [
      { bytes: await createJpeg(), caption: "Puddle" },
      { bytes: await createPdf(), file: "survey.pdf", kind: "expert_report", caption: "Findings" },
      { bytes: await createJpeg(1800, 2500), kind: "invoice", caption: "Receipt" },
      { bytes: await createJpeg(), kind: "sketch", caption: "Floorplan" },
      { bytes: await createJpeg(600, 800), caption: "Cabinet" },
      { bytes: await createJpeg(), caption: "Skirting" },
    ],
  };
}

export const test = baseTest.extend({
  engine: ["chromium", { option: true, scope: "worker" }],
  printer: [({ engine }, provide) => withPrinter(engine, provide), { scope: "worker" }],
  services: ({ printer }, provide) => withNodeServices(printer, provide),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  directory: ({}, provide) => withSystemTemporaryDirectory(provide),

  createRequest: ({ services, directory }, provide) =>
    provide(async (input) => {
      const json = reportInputSchema.parse(await writeInputFiles(directory, input));
      return createReportRequest(services, json, directory);
    }),

  /** Imports `input`, generates a report and reads the PDF. */
  renderReport: ({ services, createRequest }, provide) =>
    provide(async (input, { paper = "a4", printer = services.printer, ...selection } = {}) => {
      const request = await createRequest(input);
      const bytes = await generateReportBytes(
        { ...services, printer },
        { ...request, paper, selection: { ...request.selection, ...selection } },
      );
      await fs.mkdir(test.info().outputDir, { recursive: true });
      await fs.writeFile(test.info().outputPath("report.pdf"), bytes);
      return readPdf(bytes);
    }),
});
