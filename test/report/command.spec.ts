import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import { readPdf } from "../support/pdf-reader";
import { createPhotos, test, writeInputFiles } from "./fixtures";

const BLANK_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="60" height="20"/>';

async function runReportCommand(directory, input, options = []) {
  const [inputPath, outputPath] = ["claim.json", "out.pdf"].map((name) =>
    path.join(directory, name),
  );
  // Editors on Windows add a byte order mark.
  fs.writeFileSync(inputPath, `\ufeff${JSON.stringify(await writeInputFiles(directory, input))}`);
  const commandArguments = [
    require.resolve("tsx/cli"),
    "dev/cli/report.ts",
    inputPath,
    outputPath,
    ...options,
  ];
  return { ...spawnSync(process.execPath, commandArguments, { encoding: "utf8" }), outputPath };
}

test("the report command applies its options", async ({ directory, engine }) => {
  const options = ["--engine", engine, "--paper", "letter", "--per-page", "4"];

  const { outputPath } = await runReportCommand(
    directory,
    { attachments: await createPhotos(4) },
    options,
  );

  const { pages } = await readPdf(fs.readFileSync(outputPath));
  expect(pages[1]).toMatchObject({ width: 612, text: expect.stringMatching(/Photo 1.*Photo 4/) });
});

for (const [problem, input, message] of [
  ["an empty title", { claim: { title: " " } }, "Enter a title."],
  [
    "a future date",
    { claim: { damageAt: "2999-01-01" } },
    "The damage date cannot be in the future.",
  ],
  ["an empty file", { attachments: [{ bytes: "", file: "a.jpg" }] }, "a.jpg: The file is empty."],
  [
    "a blank signature",
    { attachments: [{ bytes: BLANK_IMAGE, file: "s.svg" }], signature: "s.svg" },
    "The signature is empty.",
  ],
  ["a missing signature", { signature: "none.png" }, "none.png: The file was not found."],
]) {
  test(`the report command refuses ${problem}`, async ({ directory }) => {
    const { status, stderr, outputPath } = await runReportCommand(directory, input);

    expect(stderr).toContain(message);
    expect(status).toBe(1);
    expect(fs.existsSync(outputPath)).toBe(false);
  });
}
