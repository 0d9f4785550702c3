import fs from "node:fs";
import path from "node:path";
import { getClaimFile } from "@/lib/claims/claim-file";
import { parseDrawing } from "@/lib/drawing/sketch-commands";
import { computeFileDigest } from "@/lib/files/digest";
import { computeContentDigest } from "@/lib/report/content-digest";
import { restoreFromBytes } from "../../support/builders";
import { inspectSeal } from "../../support/seal-verifier";
import { cloneDevice, openFileServices } from "../../support/services";

// The fixtures were written by the release that introduced their format. Never regenerate them.
const FIXTURE_DIRECTORY = path.join(__dirname, "../../fixtures/format-1");

async function restoreFixtureArchive() {
  const services = await openFileServices();
  await restoreFromBytes(services, fs.readFileSync(path.join(FIXTURE_DIRECTORY, "backup.zip")));
  return services;
}

describe.each([
  ["data directory", () => openFileServices(cloneDevice(FIXTURE_DIRECTORY))],
  ["backup archive", restoreFixtureArchive],
])("a version 1 %s", (_name, openFixture) => {
  let services;
  let tables;

  beforeAll(async () => {
    services = await openFixture();
    tables = services.repository.getTables();
  });

  test("opens with every row", () => {
    expect(tables).toMatchObject({
      claims: [
        {
          claimNumber: "2025-001",
          title: "Küche überflutet",
          damageAt: "2025-01-07T15:47:00+01:00",
          deductible: "150.50",
        },
      ],
      attachments: [
        { kind: "photo" },
        { kind: "sketch" },
        { kind: "pdf_document", originalName: "Invoice.pdf" },
      ],
      parties: [{ role: "injured", name: "Jonas Berg" }],
      notes: [{ text: "Plumber called", viaVoice: true }],
      reports: [{ reportNumber: 1, signerName: "Maya Lindqvist" }],
    });
  });

  test("has every attachment's file unchanged", async () => {
    for (const { fileUri, sha256, sizeBytes } of tables.attachments) {
      expect(await computeFileDigest(services, `data/${fileUri}`)).toEqual({ sha256, sizeBytes });
    }
  });

  test("has an editable sketch", () => {
    expect(parseDrawing(tables.sketches[0]).strokes.map((stroke) => stroke.type)).toEqual([
      "pen",
      "arrow",
      "label",
    ]);
  });

  test("has a report that is not outdated", async () => {
    const digest = await computeContentDigest(
      services.crypto,
      getClaimFile(tables, tables.claims[0].id),
    );

    expect(digest).toBe(tables.reports[0].contentDigest);
  });

  test("has a report whose seal verifies", async () => {
    const bytes = Buffer.from(await services.files.readBytes(`data/${tables.reports[0].fileUri}`));

    expect(inspectSeal(bytes)).toMatchObject({ hasMatchingDigest: true, hasValidSignature: true });
  });
});
