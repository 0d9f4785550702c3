import { deleteClaim } from "@/lib/claims/claim-commands";
import { deleteNote } from "@/lib/notes/note-commands";
import { listGenerations } from "@/lib/store/generations";
import { TABLE_NAMES } from "@/shared/tables";
import { addAttachment, addClaim, addFullClaim } from "../../support/builders";
import { openFileServices, readFileTree } from "../../support/services";

let services;
let claimId;

beforeEach(async () => {
  services = await openFileServices();
  claimId = await addFullClaim(services);
});

/** Overwrites `fileName` in the newest `generationCount` generations, or deletes it for null. */
async function corruptFile(fileName, content, generationCount = 1) {
  const { files } = services;
  for (const generation of (await listGenerations(files)).slice(0, generationCount)) {
    const path = `data/generations/${generation}/${fileName}`;
    await (content === null
      ? files.deleteEntry(path)
      : files.writeBytes(path, Buffer.from(content)));
  }
}

function readAllData() {
  return Object.values(readFileTree(services, "data")).join();
}

test("a restart loads the committed tables", async () => {
  const restarted = await openFileServices(services);

  expect(restarted.status).toBe("intact");
  expect(restarted.repository.getTables()).toEqual(services.repository.getTables());
});

describe.each([...TABLE_NAMES, "format"])("with %s.json", (name) => {
  test.each([
    ["truncated", '[{"id":'],
    ["of the wrong shape", "[{}]"],
    ["missing", null],
  ])("%s, the previous generation is loaded", async (_problem, content) => {
    const expectedTables = services.repository.getTables();
    await addClaim(services);
    await corruptFile(`${name}.json`, content);

    const restarted = await openFileServices(services);

    expect(restarted.status).toBe("recovered");
    expect(restarted.repository.getTables()).toEqual(expectedTables);
  });
});

test("a table that parses but breaks a reference counts as corrupt", async () => {
  await corruptFile("claims.json", "[]");

  expect((await openFileServices(services)).status).toBe("recovered");
});

test("the very first claim has a fallback copy too", async () => {
  services = await openFileServices();
  await addClaim(services);
  await corruptFile("claims.json", "");

  expect((await openFileServices(services)).repository.getTables().claims).toHaveLength(1);
});

test("a corrupt generation and its media survive later saves and cleanups", async () => {
  const photo = await addAttachment(services, claimId);
  await corruptFile("notes.json", "corrupt marker");
  const recovered = await openFileServices(services);
  await recovered.repository.deleteOrphanedFiles();
  for (let count = 0; count < 3; count += 1) await addClaim(recovered);

  await (await openFileServices(services)).repository.deleteOrphanedFiles();

  expect(readAllData()).toContain("corrupt marker");
  expect(await services.files.getFileSize(`data/${photo.fileUri}`)).toBe(photo.sizeBytes);
});

test("data with no valid generation is reported as unreadable and left untouched", async () => {
  await corruptFile("claims.json", "{", 2);
  const expectedFiles = readFileTree(services, "data");

  const restarted = await openFileServices(services);
  await restarted.repository.deleteOrphanedFiles();

  expect(restarted.status).toBe("unreadable");
  expect(readFileTree(services, "data")).toEqual(expectedFiles);
});

test("media without any tables is not mistaken for a new installation", async () => {
  await services.files.deleteEntry("data/generations");

  expect((await openFileServices(services)).status).toBe("unreadable");
});

test("a newer format is refused", async () => {
  await corruptFile("format.json", '{"formatVersion":2}');

  await expect(openFileServices(services)).rejects.toThrow("newer version of Claimfolio");
});

test("a deleted claim remains in no generation", async () => {
  await deleteClaim(services, claimId);

  expect(readAllData()).not.toContain("Kitchen leak");
});

test("a deleted note remains in no generation", async () => {
  await deleteNote(services, services.repository.getTables().notes[0].id);

  expect(readAllData()).not.toContain("Plumber called");
});

test("only two generations are kept", async () => {
  expect(await listGenerations(services.files)).toHaveLength(2);
});

test("a claim can be deleted on a disk without a free byte", async () => {
  const capacityBytes = readAllData().length;
  const { writeBytes } = services.files;
  services.files.getFreeBytes = async () => capacityBytes - readAllData().length;
  services.files.writeBytes = async (path, bytes) => {
    if (bytes.length > (await services.files.getFreeBytes())) throw new Error("no space left");
    return writeBytes(path, bytes);
  };

  await deleteClaim(services, claimId);

  expect(readFileTree(services, "data/media")).toEqual({});
});
