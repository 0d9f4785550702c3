import { resolveFileUri } from "@/lib/files/paths";
import { QueuedRepository } from "@/lib/store/queued-repository";
import { collectFileUris } from "@/lib/store/references";
import { EMPTY_TABLES } from "@/shared/tables";

/** Keeps the tables in memory. Media still goes to `files`, where the code under test reads it. */
export class MemoryRepository extends QueuedRepository {
  constructor(files) {
    super(EMPTY_TABLES);
    this.files = files;
  }

  async persistTables(next, stagedFiles) {
    await this.files.createDirectory("data/media");
    for (const { stagedPath, fileUri } of stagedFiles) {
      await this.files.moveEntry(stagedPath, resolveFileUri(fileUri));
    }
    const referencedUris = collectFileUris(next);
    for (const fileUri of collectFileUris(this.getTables())) {
      if (!referencedUris.has(fileUri)) await this.files.deleteEntry(resolveFileUri(fileUri));
    }
  }

  deleteResidualData() {
    return this.files.deleteEntry("data/media");
  }
}
