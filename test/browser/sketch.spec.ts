import { expect } from "@playwright/test";
import { isSimilarColor, QUADRANT_COLORS, readPixel } from "../support/images";
import { claimTest as test, createPhotoUploads } from "./fixtures";
import {
  createReport,
  expectImageLoaded,
  getSketchPaths,
  openNewSketch,
  readSharedPdf,
} from "./flows";

const BLACK = [17, 17, 17];
const EXPECTED_COLORS = [
  { x: 0.25, y: 0.2, color: QUADRANT_COLORS.topLeft },
  { x: 0.75, y: 0.8, color: QUADRANT_COLORS.bottomRight },
  { x: 0.75, y: 0.35, color: BLACK },
];

async function expectSketchColors(readColor) {
  for (const { x, y, color } of EXPECTED_COLORS) {
    expect(isSimilarColor(await readColor(x, y), color), `colour at ${x}, ${y}`).toBe(true);
  }
}

async function expectEditorColors(app) {
  await expectImageLoaded(app, "Background");
  const screenshot = await app.getImage("Sketch canvas").screenshot();
  await expectSketchColors((x, y) => readPixel(screenshot, x, y));
}

async function reopenSketch(app) {
  await app.tapButton("Sketch 1");
  await app.tapButton("Edit sketch");
}

// Each test starts with an unsaved black line over a photo.
test.beforeEach(async ({ app }) => {
  await app.addFiles("Choose photo", await createPhotoUploads(1));
  await app.waitForMediaCount(1);
  await openNewSketch(app);
  await app.tapButton("Background photo");
  await app.tapButton("Photo 1");
  await app.tapRadio("Black");
  await app.tapRadio("Thick");
  await app.drawStroke("Sketch canvas", [
    [0.1, 0.35],
    [0.5, 0.35],
    [0.9, 0.35],
  ]);
});

test("a sketch looks the same in the editor, its PNG and the PDF", async ({ app }) => {
  await expectEditorColors(app);
  await app.tapButton("Save");
  await app.tapButton("Sketch 1");
  const png = (await app.downloadFile("Share")).buffer;
  await expectSketchColors((x, y) => readPixel(png, x, y));
  await app.tapButton("Back");

  await createReport(app);

  const figure = (await readSharedPdf(app)).figures[1];
  await expectSketchColors((x, y) => figure.page.readColor(figure, x, y));
});

test("a sketch reopens the same on a smaller screen", async ({ app, page }) => {
  await app.tapButton("Save");
  await app.waitForMediaCount(2);
  await page.setViewportSize({ width: 320, height: 568 });

  await reopenSketch(app);

  await expectEditorColors(app);
});

test("deleting the background photo warns first, and the sketch keeps it", async ({ app }) => {
  await app.tapButton("Save");
  await app.tapButton("Photo 1");
  await app.tapButton("Delete attachment");
  await expect(app.getText("A sketch is drawn on this photo")).toBeVisible();
  await app.tapButton("Delete");

  await app.tapButton("Edit sketch");

  await expectEditorColors(app);
});

test("the eraser leaves the background intact", async ({ app }) => {
  await app.tapRadio("Eraser");

  await app.drawStroke("Sketch canvas", [
    [0.75, 0.1],
    [0.75, 0.45],
  ]);

  await expect(getSketchPaths(app)).toHaveCount(0);
  const color = await readPixel(await app.getImage("Sketch canvas").screenshot(), 0.75, 0.35);
  expect(isSimilarColor(color, QUADRANT_COLORS.topRight)).toBe(true);
});

test("clearing can be undone and redone", async ({ app }) => {
  await app.tapButton("Clear");

  await app.tapButton("Undo");
  await expect(getSketchPaths(app)).toHaveCount(1);
  await app.tapButton("Redo");
  await expect(getSketchPaths(app)).toHaveCount(0);
});

test("leaving with unsaved strokes asks first", async ({ app }) => {
  await app.tapButton("Back");

  await expect(app.getText("Discard changes?")).toBeVisible();
});
