import { deleteClaim, setClaimStatus } from "@/lib/claims/claim-commands";
import { addNote } from "@/lib/notes/note-commands";
import { EMPTY_TABLES } from "@/shared/tables";
import { addAttachment, addClaim, addFullClaim } from "../../support/builders";
import { createMemoryServices, openFileServices, readFileTree } from "../../support/services";

describe.each([
  ["FileRepository", openFileServices],
  ["MemoryRepository", createMemoryServices],
])("%s", (_name, createServices) => {
  let services;
  let repository;

  beforeEach(async () => {
    services = await createServices();
    repository = services.repository;
  });

  test("starts empty", () => {
    expect(repository.getTables()).toEqual(EMPTY_TABLES);
  });

  test("notifies a subscriber once the update is readable", async () => {
    const claimCounts = [];
    repository.subscribe(() => claimCounts.push(repository.getTables().claims.length));

    await addClaim(services);

    expect(claimCounts).toEqual([1]);
  });

  test("continues with the next update after one throws", async () => {
    await expect(addClaim(services, { title: "" })).rejects.toThrow();

    await addClaim(services, { title: "Second" });

    expect(repository.getTables().claims).toMatchObject([{ title: "Second" }]);
  });

  test("applies concurrent updates in order without losing one", async () => {
    const claimId = await addClaim(services);
    const texts = Array.from({ length: 25 }, (_, index) => `Note ${index}`);

    await Promise.all(texts.map((text) => addNote(services, claimId, { text, viaVoice: false })));

    expect(repository.getTables().notes.map((note) => note.text)).toEqual(texts);
  });

  test("gives a claim number to only one of two concurrent saves", async () => {
    const results = await Promise.allSettled([addClaim(services), addClaim(services)]);

    expect(results.map((result) => result.status)).toEqual(["fulfilled", "rejected"]);
  });

  test("keeps no row or file of an import whose claim is deleted meanwhile", async () => {
    const claimId = await addClaim(services);
    const { resizeImage } = services.images;
    services.images.resizeImage = (request) =>
      deleteClaim(services, claimId).then(() => resizeImage(request));

    await expect(addAttachment(services, claimId)).rejects.toThrow("no longer exists");

    expect(repository.getTables()).toEqual(EMPTY_TABLES);
    expect(readFileTree(services, "data/media")).toEqual({});
  });

  test("keeps the identity of tables that an update does not change", async () => {
    const claimId = await addFullClaim(services);
    const { attachments } = repository.getTables();

    await setClaimStatus(services, claimId, "closed");

    expect(repository.getTables().attachments).toBe(attachments);
  });

  test("deleting a claim removes exactly its rows and files", async () => {
    await addFullClaim(services);
    const expectedTables = repository.getTables();
    const expectedFiles = readFileTree(services, "data/media");

    await deleteClaim(services, await addFullClaim(services));

    expect(repository.getTables()).toEqual(expectedTables);
    expect(readFileTree(services, "data/media")).toEqual(expectedFiles);
  });

  test("deleteAll removes every row and file", async () => {
    await addFullClaim(services);

    await repository.deleteAll();

    expect(repository.getTables()).toEqual(EMPTY_TABLES);
    expect(readFileTree(services, "data/media")).toEqual({});
  });
});
