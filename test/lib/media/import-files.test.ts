import sharp from "sharp";
import { detectImportableMimeType } from "@/lib/media/file-type";
import { importFiles } from "@/lib/media/import-files";
import { importPendingPhotos, pickAndImportFiles } from "@/lib/media/pick-files";
import { MAX_IMPORT_BYTES } from "@/shared/limits";
import { addAttachment, addClaim } from "../../support/builders";
import {
  createCameraJpeg,
  createDetailedJpeg,
  createJpeg,
  createOpaqueRgbaPng,
  createTransparentPng,
} from "../../support/images";
import { createPdf } from "../../support/pdf-files";
import { createMemoryServices, createPickedFile, readFileTree } from "../../support/services";

let services;
let claimId;
let validFile;

beforeEach(async () => {
  services = createMemoryServices();
  claimId = await addClaim(services);
  validFile = createPickedFile("valid.jpg", await createJpeg(40, 30));
});

function importFromGallery(pickedFiles, options) {
  return importFiles(services, { claimId, source: "gallery", pickedFiles }, options);
}

async function readStoredFile({ fileUri }) {
  return Buffer.from(await services.files.readBytes(`data/${fileUri}`));
}

test.each([
  [
    [4000, 3000],
    [2560, 1920],
  ],
  [
    [1500, 3000],
    [1280, 2560],
  ],
  [
    [320, 240],
    [320, 240],
  ],
])("a photo of %p pixels is stored at %p", async (size, [width, height]) => {
  const attachment = await addAttachment(services, claimId, await createJpeg(...size));

  expect(await sharp(await readStoredFile(attachment)).metadata()).toMatchObject({
    format: "jpeg",
    width,
    height,
  });
});

test("photos are encoded at quality 0.8", async () => {
  const resizeImage = jest.spyOn(services.images, "resizeImage");

  await addAttachment(services, claimId);

  expect(resizeImage).toHaveBeenCalledWith(expect.objectContaining({ quality: 0.8 }));
});

test("a stored photo has no EXIF data", async () => {
  const attachment = await addAttachment(services, claimId, await createCameraJpeg());

  expect((await sharp(await readStoredFile(attachment)).metadata()).exif).toBeUndefined();
});

test("the capture time and its offset come from the file's EXIF", async () => {
  const bytes = await createCameraJpeg({
    DateTimeOriginal: "2024:03:09 15:47:12",
    OffsetTimeOriginal: "-05:00",
  });

  expect(await addAttachment(services, claimId, bytes)).toMatchObject({
    capturedAt: "2024-03-09T15:47:12-05:00",
    hasCameraTime: true,
  });
});

test("the picker's EXIF time is used when the file has none", async () => {
  await importFromGallery([{ ...validFile, exifTime: { dateTime: "2024:03:09 15:47:12" } }]);

  expect(services.repository.getTables().attachments[0].capturedAt).toMatch(/^2024-03-09T15:47:12/);
});

test.each([
  ["a transparent PNG", createTransparentPng, "logo.png", "image/png"],
  ["an opaque PNG with an alpha channel", createOpaqueRgbaPng, "screenshot.png", "image/jpeg"],
  [
    "a WebP image",
    async () =>
      sharp(await createJpeg())
        .webp()
        .toBuffer(),
    "a.webp",
    "image/jpeg",
  ],
  ["a JPEG without an extension", createJpeg, "photo", "image/jpeg"],
  ["a PDF named like an image", createPdf, "SCAN.JPG", "application/pdf"],
])("%s is stored with the right type", async (_name, createBytes, fileName, mimeType) => {
  expect(await addAttachment(services, claimId, await createBytes(), fileName)).toMatchObject({
    mimeType,
  });
});

test("a password-protected PDF is stored unchanged", async () => {
  const bytes = await createPdf({ password: "secret" });

  expect(await readStoredFile(await addAttachment(services, claimId, bytes))).toEqual(bytes);
});

test.each([
  ["an empty file", async () => "", "is empty"],
  ["a text file", async () => "plain text", "not supported"],
  ["a truncated JPEG", async () => (await createDetailedJpeg(1)).subarray(0, 5000), "damaged"],
  ["a truncated PDF", async () => (await createPdf()).subarray(0, 300), "damaged"],
  [
    "an oversized file of unreported size",
    async () => Buffer.alloc(MAX_IMPORT_BYTES + 1),
    "larger than 25 MB",
  ],
])("%s is refused by name and the other files are kept", async (_name, createBytes, reason) => {
  const badFile = { ...createPickedFile("bad", await createBytes()), sizeBytes: null };

  const result = await importFromGallery([validFile, badFile, validFile]);

  expect(result.failures).toEqual([{ fileName: "bad", reason: expect.stringContaining(reason) }]);
  expect(result.attachmentIds).toHaveLength(2);
});

test("a file reported as oversized is refused without being copied", async () => {
  const copyPickedFile = jest.spyOn(services.files, "copyPickedFile");

  const { failures } = await importFromGallery([{ ...validFile, sizeBytes: MAX_IMPORT_BYTES + 1 }]);

  expect(failures).toHaveLength(1);
  expect(copyPickedFile).not.toHaveBeenCalled();
});

test("the 301st attachment is refused by name", async () => {
  const result = await importFromGallery([
    ...Array(300).fill(validFile),
    { ...validFile, name: "last.jpg" },
  ]);

  expect(result.failures).toEqual([
    { fileName: "last.jpg", reason: "A claim can hold at most 300 attachments." },
  ]);
  expect(result.attachmentIds).toHaveLength(300);
});

test("stopping an import keeps the files done so far", async () => {
  const controller = new AbortController();

  const result = await importFromGallery([validFile, validFile], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result.attachmentIds).toHaveLength(1);
});

test("an import leaves no temporary file", async () => {
  await importFromGallery([validFile, createPickedFile("bad", "text")]);

  expect(readFileTree(services, "cache")).toEqual({});
});

test("the picker's copy is released after the import", async () => {
  services.pickers.takePhoto.mockResolvedValue({ status: "picked", files: [validFile] });

  await pickAndImportFiles(services, { claimId, source: "camera" });

  expect(services.pickers.releaseFile).toHaveBeenCalledWith(validFile);
});

test("a photo taken while Android destroyed the app reaches its claim", async () => {
  await new Promise((onCameraOpen) => {
    services.pickers.takePhoto.mockImplementation(() => new Promise(() => onCameraOpen()));
    pickAndImportFiles(services, { claimId, source: "camera" });
  });
  services.pickers.takePendingPhotos.mockResolvedValueOnce([validFile]);

  await importPendingPhotos(services);

  expect(services.repository.getTables().attachments).toMatchObject([
    { claimId, kind: "photo", hasCameraTime: true },
  ]);
});

test.each(["heic", "heix", "mif1"])("a file with the brand %s is detected as HEIF", (brand) => {
  const header = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0`);

  expect(detectImportableMimeType(header)).toBe("image/heif");
});

test("from the file picker, a camera image is a photo and any other image a document", async () => {
  const pickedFiles = [createPickedFile("IMG_1.jpg", await createCameraJpeg()), validFile];

  await importFiles(services, { claimId, source: "documents", pickedFiles });

  expect(services.repository.getTables().attachments).toMatchObject([
    { kind: "photo" },
    { kind: "other_document" },
  ]);
});
