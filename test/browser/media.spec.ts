import { expect } from "@playwright/test";
import sharp from "sharp";
import { createOrientedJpeg, isSimilarColor, QUADRANT_COLORS, readPixel } from "../support/images";
import { createPdf } from "../support/pdf-files";
import { claimTest as test, createPhotoUploads, createUpload } from "./fixtures";

async function importAndOpen(app, action, upload, label) {
  await app.addFiles(action, upload);
  await app.tapButton(new RegExp(`^${label}`));
}

test("a large photo is stored at 2560 pixels", async ({ app }) => {
  await importAndOpen(app, "Choose photo", await createPhotoUploads(1, 4000, 3000), "Photo 1");

  const { buffer } = await app.downloadFile("Share");

  expect(await sharp(buffer).metadata()).toMatchObject({
    format: "jpeg",
    width: 2560,
    height: 1920,
  });
});

test("a rotated photo is stored upright", async ({ app }) => {
  await importAndOpen(
    app,
    "Choose photo",
    createUpload("a.jpg", await createOrientedJpeg(6)),
    "Photo 1",
  );

  const { buffer } = await app.downloadFile("Share");

  expect(isSimilarColor(await readPixel(buffer, 0.25, 0.25), QUADRANT_COLORS.topLeft)).toBe(true);
});

test("an unsupported file is named and the other is kept", async ({ app, page }) => {
  await app.addFiles("Import file", [
    createUpload("notes.txt", Buffer.from("text")),
    createUpload("SCAN.PDF", await createPdf()),
  ]);

  await expect(page.getByRole("dialog", { name: "1 file not added" })).toContainText("notes.txt");
  await app.tapButton("OK");
  await expect(app.getButton("Document 1, SCAN.PDF")).toBeVisible();
});

test("an imported PDF is shown", async ({ app }) => {
  await importAndOpen(app, "Import file", createUpload("a.pdf", await createPdf()), "Document 1");

  await expect(app.getImage("PDF page 1")).toBeVisible();
});

test("a PDF that cannot be shown says so and can be shared", async ({ app }) => {
  const bytes = await createPdf({ password: "secret" });
  await importAndOpen(app, "Import file", createUpload("a.pdf", bytes), "Document 1");

  await expect(app.getText("This PDF cannot be shown")).toBeVisible();
  expect((await app.downloadFile("Share")).buffer).toEqual(bytes);
});

test.describe("with three photos", () => {
  test.beforeEach(({ app }) =>
    createPhotoUploads(3).then((uploads) => importAndOpen(app, "Choose photo", uploads, "Photo 1")),
  );

  test("captions are saved while paging and on leaving", async ({ app, page }) => {
    await app.fillFields({ Caption: "First" });
    await app.getField("Caption").press("Enter");
    await page.getByRole("heading", { name: "Photo 2" }).waitFor();
    await page.keyboard.type("Second");
    await app.tapButton("Next");
    await page.getByRole("heading", { name: "Photo 3" }).waitFor();
    await app.fillFields({ Caption: "Third" });

    await app.tapButton("Back");

    await expect(app.getButton(/^Photo \d/)).toHaveText([/First/, /Second/, /Third/]);
  });

  test("moving a photo later renumbers it", async ({ app }) => {
    await app.fillFields({ Caption: "Moved" });

    await app.tapButton("Move later");
    await app.tapButton("Back");

    await expect(app.getButton("Photo 2, Moved")).toBeVisible();
  });

  test("a new category moves the image to the documents filter", async ({ app }) => {
    await app.selectOption("Category", "Invoice");
    await app.tapButton("Back");

    await app.openTab("Documents");

    await expect(app.getButton(/^(Photo|Document) \d/)).toHaveText(["Document 1"]);
  });

  test("deleting a photo shows the next one", async ({ app }) => {
    await app.tapButton("Delete attachment");
    await app.tapButton("Delete");

    await expect(app.getText("1 of 2")).toBeVisible();
  });
});
