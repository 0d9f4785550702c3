import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { expect } from "@playwright/test";
import { generateReport } from "@/lib/report/generate-report";
import { inspectSeal } from "../support/seal-verifier";
import { createFullInput, test } from "./fixtures";

function runTool(command, toolArguments, bytes) {
  const filePath = test.info().outputPath("checked.pdf");
  fs.writeFileSync(filePath, bytes);
  return spawnSync(command, [...toolArguments, filePath], { encoding: "utf8" });
}

function changeOneByte(bytes) {
  const changed = Buffer.from(bytes);
  changed[changed.indexOf("/MediaBox [ 0 0 595") + "/MediaBox [ 0 0 59".length] += 1;
  return changed;
}

test("the seal is a valid signature over the whole file", async ({ renderReport }) => {
  const { bytes } = await renderReport(await createFullInput());

  expect(inspectSeal(bytes)).toMatchObject({
    coversWholeFile: true,
    hasMatchingDigest: true,
    hasValidSignature: true,
  });
});

test("the printed fingerprint is that of the embedded certificate", async ({ renderReport }) => {
  const pdf = await renderReport({});

  const printedDigits = pdf.text.match(/fingerprint ([0-9A-F ]{29})/)[1].replaceAll(" ", "");
  expect(inspectSeal(pdf.bytes).certificate.fingerprint256.replaceAll(":", "")).toMatch(
    new RegExp(`^${printedDigits}`),
  );
});

test("an unsealed report has no signature field and does not mention a seal", async ({
  renderReport,
}) => {
  const pdf = await renderReport({}, { isSealed: false });

  expect(pdf.bytes.includes("/ByteRange")).toBe(false);
  expect(pdf.text).not.toMatch(/seal/i);
});

test("a keystore failure fails the report with its reason", async ({ services, createRequest }) => {
  const secrets = {
    ...services.secrets,
    setItem: () => Promise.reject(new Error("keystore locked")),
  };

  const generation = generateReport({ ...services, secrets }, await createRequest({}));

  await expect(generation).rejects.toThrow("The digital seal could not be made: keystore locked");
  expect(services.repository.getTables().reports).toEqual([]);
});

for (const [name, overrides] of [
  ["a full report", {}],
  ["a non-Latin signer name", { signerName: "李明 Żółć محمد" }],
  ["/ByteRange in the title", { claim: { title: "/ByteRange [0 1 2 3] /Contents <00>" } }],
]) {
  test(`pdfsig and qpdf accept the seal of ${name} @system`, async ({ renderReport }) => {
    const { bytes } = await renderReport({ ...(await createFullInput()), ...overrides });

    const { stdout } = runTool("pdfsig", ["-nocert"], bytes);
    expect(stdout).toContain("Signature is Valid");
    expect(stdout).toContain("Total document signed");
    expect(runTool("qpdf", ["--check"], bytes)).toMatchObject({ status: 0, stderr: "" });
  });
}

test("pdfsig reports a digest mismatch after one byte changes @system", async ({
  renderReport,
}) => {
  const { bytes } = await renderReport({});

  expect(runTool("pdfsig", ["-nocert"], changeOneByte(bytes)).stdout).toContain("Digest Mismatch");
});
