import { createHash } from "node:crypto";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { addFullClaim, createBackupBytes, restoreFromBytes } from "../../support/builders";
import { cloneDevice, openFileServices, readFileTree } from "../../support/services";

let source;
let bytes;
let mediaPath;

beforeAll(async () => {
  source = await openFileServices();
  await addFullClaim(source);
  bytes = await createBackupBytes(source);
  mediaPath = source.repository.getTables().attachments[0].fileUri;
});

/** Returns the archive with `changes` applied. A null value removes the entry. */
function replaceEntries(changes) {
  const entries = unzipSync(bytes);
  for (const [path, text] of Object.entries(changes)) {
    if (text === null) delete entries[path];
    else entries[path] = strToU8(text);
  }
  return zipSync(entries);
}

function readJsonEntry(path) {
  return JSON.parse(strFromU8(unzipSync(bytes)[path]));
}

function replaceManifestFields(fields) {
  return replaceEntries({
    "manifest.json": JSON.stringify({ ...readJsonEntry("manifest.json"), ...fields }),
  });
}

/** Changes each row of a table and updates its checksum, so that only deeper checks can object. */
function replaceRowFields(tableName, fields) {
  const path = `tables/${tableName}.json`;
  const text = JSON.stringify(readJsonEntry(path).map((row) => ({ ...row, ...fields })));
  const manifest = readJsonEntry("manifest.json");
  manifest.sha256[path] = createHash("sha256").update(text).digest("hex");
  return replaceEntries({ [path]: text, "manifest.json": JSON.stringify(manifest) });
}

test.each([
  ["is empty", () => "", "The file is empty"],
  ["is not a zip", () => "just some text, long enough to hold a zip footer", "not a zip archive"],
  ["is truncated", () => bytes.subarray(0, bytes.length / 2), "incomplete"],
  ["has no entries", () => zipSync({}), "not a Claimfolio backup"],
  [
    "belongs to another app",
    () => zipSync({ "manifest.json": strToU8('{"name":"x"}') }),
    "not a Claimfolio backup",
  ],
  [
    "has a broken manifest",
    () => replaceEntries({ "manifest.json": "{" }),
    "list of contents is damaged",
  ],
  [
    "has an unknown version",
    () => replaceManifestFields({ formatVersion: 2, files: 0 }),
    "version 2 is unknown",
  ],
  ["lacks a media file", () => replaceEntries({ [mediaPath]: null }), "is missing"],
  [
    "lacks a table",
    () => replaceEntries({ "tables/notes.json": null }),
    "tables/notes.json is missing",
  ],
  ["does not list a referenced file", () => replaceManifestFields({ files: [] }), "is missing"],
  ["has an altered media file", () => replaceEntries({ [mediaPath]: "x" }), "has been altered"],
  ["has an altered table", () => replaceEntries({ "tables/notes.json": "[]" }), "has been altered"],
  ["has a parent path", () => replaceEntries({ "../x": "x" }), "outside its own folder"],
  [
    "has a Windows parent path",
    () => replaceEntries({ "a\\..\\..\\x": "x" }),
    "outside its own folder",
  ],
  ["has an absolute path", () => replaceEntries({ "/x": "x" }), "outside its own folder"],
  [
    "lists a file outside media",
    () => replaceManifestFields({ files: ["../x.jpg"] }),
    "list of contents is damaged",
  ],
  [
    "has a row that points outside media",
    () => replaceRowFields("attachments", { fileUri: "../x.jpg" }),
    "claim data is damaged",
  ],
  [
    "has a row without its claim",
    () => replaceRowFields("notes", { claimId: source.crypto.createUuid() }),
    "claim data is damaged",
  ],
  [
    "has unreadable strokes",
    () => replaceRowFields("sketches", { strokesJson: "{}" }),
    "claim data is damaged",
  ],
  [
    "has a wrong claim count",
    () => replaceManifestFields({ claimCount: 9 }),
    "claim data is damaged",
  ],
])("an archive that %s is refused and changes nothing", async (_problem, createArchive, reason) => {
  const services = await openFileServices(cloneDevice(source.rootDirectory));
  const expectedFiles = readFileTree(services, ".");

  await expect(restoreFromBytes(services, createArchive())).rejects.toThrow(
    new RegExp(`^This backup cannot be read.*${reason}`),
  );

  expect(readFileTree(services, ".")).toEqual(expectedFiles);
});

test("an archive that cannot fit is refused before it is unpacked", async () => {
  const services = await openFileServices();
  const unzipArchive = jest.spyOn(services.archiver, "unzipArchive");
  services.files.getFreeBytes = async () => 1_000_000;

  await expect(
    restoreFromBytes(services, replaceEntries({ padding: "0".repeat(2_000_000) })),
  ).rejects.toThrow("not enough free space");

  expect(unzipArchive).not.toHaveBeenCalled();
});
