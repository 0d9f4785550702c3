import { array, assert, asyncProperty, boolean, nat, record, string } from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { exportBackup } from "@/lib/backup/create-backup";
import { addNote } from "@/lib/notes/note-commands";
import { deleteAllData } from "@/lib/settings/delete-all-data";
import { readSettings, updateSettings } from "@/lib/settings/settings";
import { DEFAULT_SETTINGS } from "@/shared/settings";
import {
  addAttachment,
  addClaim,
  addFullClaim,
  addSketch,
  createBackupBytes,
  restoreFromBytes,
} from "../../support/builders";
import { openFileServices, readFileTree } from "../../support/services";

function captureState(services) {
  return { tables: services.repository.getTables(), media: readFileTree(services, "data/media") };
}

const textArbitrary = string({ unit: "binary", maxLength: 30 }).map((text) => `x${text}x`);
const claimsArbitrary = array(
  record({
    title: textArbitrary,
    notes: array(textArbitrary, { maxLength: 2 }),
    photoCount: nat(2),
    hasSketch: boolean(),
  }),
  { maxLength: 3 },
);

async function createPopulatedServices(claims) {
  const services = await openFileServices();
  for (const { title, notes, photoCount, hasSketch } of claims) {
    const claimId = await addClaim(services, { title });
    const photos = [];
    for (const text of notes) await addNote(services, claimId, { text, viaVoice: false });
    while (photos.length < photoCount) photos.push(await addAttachment(services, claimId));
    if (hasSketch) await addSketch(services, claimId, photos[0]);
  }
  return services;
}

test("any data is identical after backup, delete and restore", async () => {
  const roundTrip = asyncProperty(claimsArbitrary, async (claims) => {
    const services = await createPopulatedServices(claims);
    const expected = captureState(services);
    const bytes = await createBackupBytes(services);

    await deleteAllData(services);
    await restoreFromBytes(services, bytes);

    expect(captureState(await openFileServices(services))).toEqual(expected);
  });
  await assert(roundTrip, { seed: 1, numRuns: 15 });
});

test("merging any backup a second time changes nothing", async () => {
  const mergeTwice = asyncProperty(claimsArbitrary, claimsArbitrary, async (current, incoming) => {
    const services = await createPopulatedServices(current);
    const bytes = await createBackupBytes(await createPopulatedServices(incoming));
    await restoreFromBytes(services, bytes, "merge");
    const expected = captureState(services);

    await restoreFromBytes(services, bytes, "merge");

    expect(new Set(expected.tables.claims.map((claim) => claim.claimNumber)).size).toBe(
      current.length + incoming.length,
    );
    expect(captureState(services)).toEqual(expected);
  });
  await assert(mergeTwice, { seed: 2, numRuns: 15 });
});

describe("with a backup of one full claim", () => {
  let source;
  let bytes;

  beforeEach(async () => {
    source = await openFileServices();
    await addFullClaim(source, { claimNumber: "X".repeat(40) });
    await updateSettings(source, { reporterName: "From backup", disclaimerAccepted: true });
    bytes = await createBackupBytes(source);
  });

  test("a taken claim number gets a suffix within the length limit", async () => {
    const target = await openFileServices();
    await addClaim(target, { claimNumber: "x".repeat(40) });

    const outcomes = await restoreFromBytes(target, bytes, "merge");

    expect(outcomes).toMatchObject([
      { status: "renamed", newClaimNumber: `${"X".repeat(36)} (2)` },
    ]);
  });

  test.each([
    ["replace", "From backup"],
    ["merge", "Current"],
  ])("after %s the reporter name is %p", async (mode, expected) => {
    await updateSettings(source, { reporterName: "Current" });

    await restoreFromBytes(source, bytes, mode);

    expect((await readSettings(source.flags)).reporterName).toBe(expected);
  });

  test("replace over the same claims removes later additions and keeps the rest identical", async () => {
    const expected = captureState(source);
    await addFullClaim(source);

    await restoreFromBytes(source, bytes);

    expect(captureState(source)).toEqual(expected);
  });

  test("replace repairs a file that is corrupt on the device", async () => {
    const [{ fileUri, sizeBytes }] = source.repository.getTables().attachments;
    await source.files.writeBytes(`data/${fileUri}`, Buffer.from("corrupt"));

    await restoreFromBytes(source, bytes);

    const [restored] = source.repository.getTables().attachments;
    expect(await source.files.getFileSize(`data/${restored.fileUri}`)).toBe(sizeBytes);
  });

  test("a backup that was zipped again on a Mac restores", async () => {
    const metadata = new Uint8Array([0, 5, 22, 7]);
    const entries = Object.entries(unzipSync(bytes)).map(([path, content]) => [
      `My backup/${path}`,
      content,
    ]);
    const rezipped = zipSync({
      ...Object.fromEntries(entries),
      "My backup/.DS_Store": metadata,
      "__MACOSX/My backup/._manifest.json": metadata,
    });
    const target = await openFileServices();

    await restoreFromBytes(target, rezipped);

    expect(captureState(target)).toEqual(captureState(source));
  });

  test("a backup is refused before writing when it cannot fit", async () => {
    source.files.getFreeBytes = async () => 1000;

    await expect(createBackupBytes(source)).rejects.toThrow("not enough free space");
  });

  test("an incompletely written archive is not offered", async () => {
    source.archiver.zipDirectory = (_directory, path) =>
      source.files.writeBytes(path, bytes.subarray(0, 500));

    await expect(exportBackup(source, "shareSheet")).rejects.toThrow("not written completely");
    expect(source.sharing.shareFile).not.toHaveBeenCalled();
  });

  test("a missing file is named with its claim", async () => {
    await source.files.deleteEntry(`data/${source.repository.getTables().attachments[2].fileUri}`);

    await expect(createBackupBytes(source)).rejects.toThrow('"Invoice.pdf" in claim XXX');
  });

  test("cancelling the directory picker does not count as a backup", async () => {
    source.sharing.saveToDirectory.mockResolvedValue("cancelled");

    await exportBackup(source, "directory");

    expect((await readSettings(source.flags)).lastBackupAt).toBeNull();
  });

  test("deleting all data clears media, caches, the seal key and the settings", async () => {
    await deleteAllData(source);

    expect({ ...readFileTree(source, "data/media"), ...readFileTree(source, "cache") }).toEqual({});
    expect(await source.secrets.getItem("sealIdentity")).toBeNull();
    expect(await readSettings(source.flags)).toEqual(DEFAULT_SETTINGS);
  });
});
