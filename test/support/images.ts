import { createHash } from "node:crypto";
import sharp from "sharp";

export const QUADRANT_COLORS = {
  topLeft: [220, 30, 30],
  topRight: [30, 160, 60],
  bottomLeft: [30, 60, 220],
  bottomRight: [240, 210, 30],
};

function createQuadrants(width, height) {
  const pixels = Buffer.from(Object.values(QUADRANT_COLORS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: "nearest",
    fit: "fill",
  });
}

/** Each quadrant has its own colour, which reveals any rotation or mirroring. */
export function createJpeg(width = 800, height = 600) {
  return createQuadrants(width, height).jpeg().toBuffer();
}

export function createOpaqueRgbaPng() {
  return createQuadrants(400, 300).ensureAlpha().png().toBuffer();
}

export function createTransparentPng() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    <circle cx="200" cy="150" r="40" fill="red"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function createSignaturePng() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">
    <path d="M20 150C120-60 160 300 260 100S420 200 580 80" fill="none" stroke="#111" stroke-width="5"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

// For each EXIF orientation, the upright quadrants in the order in which the file stores them.
const STORED_QUADRANT_ORDERS = ["0123", "1032", "3210", "2301", "0213", "1302", "3120", "2031"];

/** A JPEG that looks like `createJpeg(400, 300)` once its EXIF `orientation` is applied. */
export function createOrientedJpeg(orientation) {
  const colors = Object.values(QUADRANT_COLORS);
  const pixels = [...STORED_QUADRANT_ORDERS[orientation - 1]].flatMap((index) => colors[index]);
  const [width, height] = orientation >= 5 ? [300, 400] : [400, 300];
  return sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { kernel: "nearest", fit: "fill" })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export const CAMERA_MODEL = "TestCam 3000";

/** A JPEG with a GPS position, a camera model and the given EXIF time tags. */
export function createCameraJpeg(timeTags = { DateTimeOriginal: "2024:03:09 15:47:12" }) {
  return createQuadrants(400, 300)
    .withExif({
      IFD0: { Model: CAMERA_MODEL },
      IFD2: timeTags,
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" },
    })
    .jpeg()
    .toBuffer();
}

/** Seeded noise, about as hard to compress as a detailed outdoor photo. */
export function createDetailedJpeg(seed) {
  const pixels = createHash("shake128", { outputLength: 280 * 210 * 3 })
    .update(String(seed))
    .digest();
  return sharp(pixels, { raw: { width: 280, height: 210, channels: 3 } })
    .resize(1600, 1200)
    .jpeg()
    .toBuffer();
}

/** Returns the RGB value at a position given as fractions of the image's width and height. */
export async function readPixel(imageBytes, x, y) {
  const { data, info } = await sharp(imageBytes).raw().toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}

/** Allows for JPEG compression. */
export function isSimilarColor(actual, expected) {
  return expected.every((value, index) => Math.abs(value - actual[index]) <= 24);
}
