import { expect } from "@playwright/test";
import {
  CAMERA_MODEL,
  createCameraJpeg,
  createDetailedJpeg,
  createJpeg,
  createOrientedJpeg,
  createTransparentPng,
  isSimilarColor,
  QUADRANT_COLORS,
} from "../support/images";
import { expectCleanLayout, expectTruePageNumbers } from "./assertions";
import { createPhotos, test } from "./fixtures";

function countFiguresPerPage(pdf) {
  return pdf.pages
    .map((page) => pdf.figures.filter((figure) => figure.page === page).length)
    .filter(Boolean);
}

for (const count of [0, 1, 2, 3, 101]) {
  test(`${count} copies of the same photo print two per page`, async ({ renderReport }) => {
    const pdf = await renderReport({ attachments: await createPhotos(count, 400, 300) });

    expect(pdf.figures).toHaveLength(count);
    expect(countFiguresPerPage(pdf)).toHaveLength(Math.ceil(count / 2));
    expectTruePageNumbers(pdf);
    expectCleanLayout(pdf);
  });
}

const SHAPES = [
  [2000, 1500],
  [1500, 2000],
  [1000, 1000],
  [2500, 300],
  [200, 2400],
  [16, 12],
];

for (const [photosPerPage, expectedCounts] of [
  [1, [1, 1, 1, 1, 1, 1]],
  [2, [2, 2, 2]],
  [4, [4, 2]],
]) {
  test(`photos of every shape keep their proportions at ${photosPerPage} per page`, async ({
    renderReport,
  }) => {
    const attachments = await Promise.all(
      SHAPES.map(async (size) => ({ bytes: await createJpeg(...size) })),
    );

    const pdf = await renderReport({ attachments }, { photosPerPage });

    expect(countFiguresPerPage(pdf)).toEqual(expectedCounts);
    for (const [index, [width, height]] of SHAPES.entries()) {
      const figure = pdf.figures[index];
      expect(figure.width / figure.height / (width / height)).toBeCloseTo(1, 1);
    }
    expectCleanLayout(pdf);
  });
}

test("a portrait photo takes the slot's height, with its text beside it", async ({
  renderReport,
}) => {
  const pdf = await renderReport({
    attachments: [{ bytes: await createJpeg(600, 800), caption: "Cabinet" }],
  });

  const [figure] = pdf.figures;
  const caption = figure.page.textItems.find((item) => item.text === "Cabinet");
  expect(figure.height).toBeGreaterThan(330);
  expect(caption.x).toBeGreaterThan(figure.x + figure.width);
});

test("all eight EXIF orientations print upright and unmirrored", async ({ renderReport }) => {
  const attachments = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) => ({
      bytes: await createOrientedJpeg(orientation),
    })),
  );

  const { figures } = await renderReport({ attachments });

  expect(figures).toHaveLength(8);
  for (const figure of figures) {
    expect(
      isSimilarColor(await figure.page.readColor(figure, 0.25, 0.25), QUADRANT_COLORS.topLeft),
    ).toBe(true);
    expect(
      isSimilarColor(await figure.page.readColor(figure, 0.75, 0.25), QUADRANT_COLORS.topRight),
    ).toBe(true);
  }
});

test("transparent areas print white", async ({ renderReport }) => {
  const [figure] = (await renderReport({ attachments: [{ bytes: await createTransparentPng() }] }))
    .figures;

  expect(await figure.page.readColor(figure, 0.1, 0.1)).toEqual([255, 255, 255]);
  expect(await figure.page.readColor(figure, 0.5, 0.5)).toEqual([255, 0, 0]);
});

test("the file holds no EXIF data, and so no GPS position", async ({ renderReport }) => {
  const { bytes } = await renderReport({ attachments: [{ bytes: await createCameraJpeg() }] });

  expect(bytes.includes("Exif\0")).toBe(false);
  expect(bytes.includes(CAMERA_MODEL)).toBe(false);
});

test("only a photo with a camera time is labelled Taken", async ({ renderReport }) => {
  const pdf = await renderReport({
    attachments: [{ bytes: await createCameraJpeg() }, { bytes: await createJpeg() }],
  });

  expect(pdf.text).toContain("Photo 1 Taken 9 Mar 2024, 15:47");
  expect(pdf.text).toContain("Photo 2 Added");
});

test("a small report prints photos and documents at 300 dpi", async ({ renderReport }) => {
  const document = { bytes: await createJpeg(2560, 1800), kind: "invoice" };

  const { figures } = await renderReport({
    attachments: [...(await createPhotos(2, 2560, 1920)), document],
  });

  // The first photo is left out: it is sized for the cover.
  expect(figures.slice(1).map((figure) => Math.round(figure.dpi / 10) * 10)).toEqual([300, 300]);
});

test("100 detailed photos fit into 14 MB at 150 dpi or more", async ({ renderReport }) => {
  const photos = await Promise.all([1, 2, 3].map(createDetailedJpeg));
  const attachments = Array.from({ length: 100 }, (_, index) => ({ bytes: photos[index % 3] }));

  const pdf = await renderReport({ attachments });

  expect(pdf.bytes.length).toBeLessThanOrEqual(14_000_000);
  expect(
    Math.min(...[...pdf.pages[0].images, ...pdf.figures].map((image) => image.dpi)),
  ).toBeGreaterThanOrEqual(150);
});
