import { expect } from "@playwright/test";
import { CancelledError } from "@/lib/errors";
import { resolveFileUri } from "@/lib/files/paths";
import { generateReport } from "@/lib/report/generate-report";
import { deleteReport } from "@/lib/report/report-commands";
import { expectCleanLayout, expectTruePageNumbers } from "./assertions";
import { createFullInput, createPhotos, test } from "./fixtures";

const PLACEHOLDER_PATTERN = /data:image\/png;base64,[^"]{1,400}"/g;
const ONE_PIXEL_GIF = 'data:image/gif;base64,R0lGODlhAQABAIAAAP///wAAACwAAAAAAQABAAACAkQBADs="';

/** Imitates a PDF writer that resamples small images, in the documents that `shouldResample` picks. */
function createResamplingPrinter(printer, shouldResample) {
  return {
    printToPdf: (html, pageSize) =>
      printer.printToPdf(
        shouldResample(html) ? html.replace(PLACEHOLDER_PATTERN, ONE_PIXEL_GIF) : html,
        pageSize,
      ),
  };
}

async function expectNoReportStored({ repository, files }) {
  const { reports, attachments } = repository.getTables();
  const attachmentUris = attachments.map((attachment) => attachment.fileUri);
  const fileNames = await files.listDirectory("data/media");
  expect(reports).toEqual([]);
  expect(fileNames.filter((name) => !attachmentUris.includes(`media/${name}`))).toEqual([]);
}

test("300 photos take two print calls of under 2 MB each", async ({ renderReport, printer }) => {
  const htmlSizes = [];
  const printToPdf = (html, pageSize) => {
    htmlSizes.push(Buffer.byteLength(html));
    return printer.printToPdf(html, pageSize);
  };
  const input = { ...(await createFullInput()), attachments: await createPhotos(300, 120, 90) };

  await renderReport(input, { printer: { printToPdf } });

  expect(htmlSizes).toHaveLength(2);
  expect(Math.max(...htmlSizes)).toBeLessThan(2_000_000);
});

for (const [scope, shouldResample] of [
  ["every placeholder", () => true],
  ["only the cover's placeholder", (html) => html.includes("<h1>")],
]) {
  test(`the fallback gives the same report when the engine alters ${scope}`, async ({
    renderReport,
    printer,
  }) => {
    const input = await createFullInput();
    input.claim.description = Array(42).fill("line").join("\n");

    const pdf = await renderReport(input, {
      printer: createResamplingPrinter(printer, shouldResample),
    });

    expect(pdf.pages[0].images).toMatchObject([{ pixelWidth: 800 }]);
    expect(pdf.figures.map((figure) => figure.pixelWidth)).toEqual([800, 600, 800, 800, 1800]);
    expectTruePageNumbers(pdf);
    expectCleanLayout(pdf);
  });
}

for (const [problem, damageFile] of [
  ["missing", (files, path) => files.deleteEntry(path)],
  ["unreadable", (files, path) => files.writeBytes(path, Buffer.from("not an image"))],
]) {
  test(`a ${problem} image fails the report and is named`, async ({ services, createRequest }) => {
    const request = await createRequest(await createFullInput());
    const cabinet = services.repository
      .getTables()
      .attachments.find((row) => row.caption === "Cabinet");
    await damageFile(services.files, resolveFileUri(cabinet.fileUri));

    await expect(generateReport(services, request)).rejects.toThrow(
      "Photo 2 (Cabinet) is missing or cannot be read",
    );
    await expectNoReportStored(services);
  });
}

test("cancelling during a print call leaves no report", async ({
  services,
  createRequest,
  printer,
}) => {
  const controller = new AbortController();
  const printToPdf = (html, pageSize) => {
    controller.abort();
    return printer.printToPdf(html, pageSize);
  };

  const generation = generateReport(
    { ...services, printer: { printToPdf } },
    await createRequest({}),
    controller,
  );

  await expect(generation).rejects.toThrow(CancelledError);
  await expectNoReportStored(services);
});

test("a second report reuses the prepared images", async ({ services, createRequest }) => {
  const request = await createRequest({ attachments: await createPhotos(2) });
  await generateReport(services, request);
  const { resizeImage } = services.images;
  const resizedPaths = [];
  services.images.resizeImage = (resizeRequest) => {
    resizedPaths.push(resizeRequest.sourcePath);
    return resizeImage(resizeRequest);
  };

  await generateReport(services, request);

  expect(resizedPaths).toEqual([request.signaturePath]);
});

test("images that the system purged from the cache are prepared again", async ({
  services,
  createRequest,
}) => {
  const request = await createRequest({ attachments: await createPhotos(2) });
  const first = await generateReport(services, request);
  await services.files.deleteEntry("cache/temporary");

  const second = await generateReport(services, request);

  expect(second.pageCount).toBe(first.pageCount);
});

test("the number of a deleted report is not used again", async ({ services, createRequest }) => {
  const request = await createRequest({});
  await deleteReport(services, (await generateReport(services, request)).id);

  expect((await generateReport(services, request)).reportNumber).toBe(2);
});
