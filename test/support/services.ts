import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { PDFDocument } from "@cantoo/pdf-lib";
import { createZipArchiver } from "@/dev/browser/archiver";
import { createNodeDevice } from "@/dev/node/device";
import { openRepository } from "@/lib/store/open-repository";
import { createOpaqueRgbaPng } from "./images";
import { MemoryRepository } from "./memory-repository";

const suiteDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "claimfolio-test-"));
afterAll(() => fs.rmSync(suiteDirectory, { recursive: true, force: true }));

function createTestDirectory() {
  return fs.mkdtempSync(path.join(suiteDirectory, "device-"));
}

/** Prints blank pages in the numbers that the pipeline expects. test/report uses real engines. */
const blankPagePrinter = {
  async printToPdf(html, { width, height }) {
    const pdf = await PDFDocument.create();
    const footerCount = html.match(/Page \d+ of \d+/g)?.length;
    const pageCount = footerCount ? footerCount + 2 : 1;
    for (let index = 0; index < pageCount; index += 1) pdf.addPage([width, height]).drawCircle();
    return pdf.save();
  },
};

/** A device on real files, with mocks for everything that needs a person. */
export function createTestDevice(rootDirectory = createTestDirectory()) {
  const device = createNodeDevice(rootDirectory);
  return {
    ...device,
    rootDirectory,
    printer: blankPagePrinter,
    archiver: createZipArchiver(device.files),
    mailer: { composeMail: jest.fn(async () => "opened") },
    sharing: { shareFile: jest.fn(async () => {}), saveToDirectory: jest.fn(async () => "saved") },
    pickers: {
      takePhoto: jest.fn(),
      choosePhotos: jest.fn(),
      takePendingPhotos: jest.fn(async () => []),
      releaseFile: jest.fn(async () => {}),
    },
    views: {
      captureView: async (_view, _size, targetPath) =>
        device.files.writeBytes(targetPath, await createOpaqueRgbaPng()),
    },
  };
}

export function createMemoryServices() {
  const device = createTestDevice();
  return { ...device, repository: new MemoryRepository(device.files) };
}

/** Opens the production repository. Passing earlier services simulates a restart. */
export async function openFileServices(device = createTestDevice()) {
  return { ...device, ...(await openRepository(device)) };
}

/** A new device that starts with a copy of the "data" directory inside `sourceDirectory`. */
export function cloneDevice(sourceDirectory) {
  const device = createTestDevice();
  fs.cpSync(path.join(sourceDirectory, "data"), path.join(device.rootDirectory, "data"), {
    recursive: true,
  });
  return device;
}

export function createPickedFile(name, bytes) {
  const uri = path.join(createTestDirectory(), "picked");
  fs.writeFileSync(uri, bytes);
  return { uri, name, sizeBytes: Buffer.byteLength(bytes) };
}

/** Returns the content of every file below `directory`, keyed by its relative path. */
export function readFileTree({ rootDirectory }, directory) {
  const root = path.join(rootDirectory, directory);
  const names = fs.existsSync(root) ? fs.readdirSync(root, { recursive: true }) : [];
  const fileNames = names.filter((name) => fs.statSync(path.join(root, name)).isFile());
  return Object.fromEntries(
    fileNames.map((name) => [name, fs.readFileSync(path.join(root, name), "latin1")]),
  );
}
