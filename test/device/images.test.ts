import { File } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";
import { images } from "@/device/images";
import type { ResizeRequest, Size } from "@/lib/device/images";
import { CACHE_URI, createFile, resetFileSystem } from "./native-fixtures";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const TEMPORARY_URI = `${CACHE_URI}ImageManipulator/output`;
const TARGET_URI = `${CACHE_URI}target`;
const REQUEST: ResizeRequest = {
  sourcePath: "cache/source",
  targetPath: "cache/target",
  maxLongSide: 2560,
  mimeType: "image/jpeg",
  quality: 0.8,
};

/** The saved file holds the save options as JSON. Returns the native objects not yet released. */
function mockSourceImage(sourceSize: Size): Set<object> {
  const retainedObjects = new Set<object>();
  let size = sourceSize;

  function createNativeObject(fields: object): object {
    retainedObjects.add(fields);
    return { ...fields, release: () => retainedObjects.delete(fields) };
  }

  function createImage(imageSize: Size): object {
    return createNativeObject({
      ...imageSize,
      saveAsync: async (options: object) => ({
        ...imageSize,
        uri: createFile(TEMPORARY_URI, JSON.stringify(options)).uri,
      }),
    });
  }

  const context = createNativeObject({
    renderAsync: async () => createImage(size),
    resize(targetSize: Size) {
      size = targetSize;
      return this;
    },
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as ImageManipulatorContext);
  return retainedObjects;
}

beforeEach(resetFileSystem);

test.each([
  ["scales a landscape image", { width: 4000, height: 3000 }, { width: 2560, height: 1920 }],
  ["scales a portrait image", { width: 3000, height: 4000 }, { width: 1920, height: 2560 }],
  ["rounds the short side", { width: 3000, height: 2000 }, { width: 2560, height: 1707 }],
  ["keeps the short side above 0", { width: 9000, height: 1 }, { width: 2560, height: 1 }],
  ["does not enlarge a small image", { width: 640, height: 480 }, { width: 640, height: 480 }],
])("%s", async (_name, sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);
  expect(await images.resizeImage(REQUEST)).toEqual(expectedSize);
});

test.each<[ResizeRequest["mimeType"], string]>([
  ["image/jpeg", "jpeg"],
  ["image/png", "png"],
])("writes %s to targetPath", async (mimeType, format) => {
  mockSourceImage({ width: 640, height: 480 });
  await images.resizeImage({ ...REQUEST, mimeType });
  expect(await new File(TARGET_URI).json()).toEqual({ format, compress: 0.8 });
});

test("leaves no temporary output", async () => {
  mockSourceImage({ width: 640, height: 480 });
  await images.resizeImage(REQUEST);
  expect(new File(TEMPORARY_URI).exists).toBe(false);
});

test("leaves no temporary output when targetPath exists", async () => {
  mockSourceImage({ width: 640, height: 480 });
  createFile(TARGET_URI);
  await expect(images.resizeImage(REQUEST)).rejects.toThrow("exists");
  expect(new File(TEMPORARY_URI).exists).toBe(false);
});

test("releases the context and both bitmaps", async () => {
  const retainedObjects = mockSourceImage({ width: 4000, height: 3000 });
  await images.resizeImage(REQUEST);
  expect(retainedObjects.size).toBe(0);
});

test("releases the context and both bitmaps after a failure", async () => {
  const retainedObjects = mockSourceImage({ width: 4000, height: 3000 });
  createFile(TARGET_URI);
  await expect(images.resizeImage(REQUEST)).rejects.toThrow("exists");
  expect(retainedObjects.size).toBe(0);
});
