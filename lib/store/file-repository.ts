import type { FileSystem } from "@/lib/device/files";
import { detectFullDisk, isLowOnSpace } from "@/lib/files/disk-space";
import { createFileUri, getBaseName, MEDIA_DIRECTORY, resolveFileUri } from "@/lib/files/paths";
import { deleteIgnoringErrors } from "@/lib/files/temporary";
import { TABLE_NAMES, type Tables } from "@/shared/tables";
import {
  CORRUPT_GENERATIONS_DIRECTORY,
  pruneGenerations,
  quarantineGeneration,
  writeGeneration,
} from "./generations";
import type { LoadedStore } from "./load-store";
import { QueuedRepository } from "./queued-repository";
import { collectFileUris, FILE_TABLE_NAMES } from "./references";
import type { StagedFile } from "./repository";
import { collectIds } from "./rows";

function hasDeletedRows(before: Tables, after: Tables): boolean {
  return TABLE_NAMES.some((name) => {
    if (before[name] === after[name]) return false;
    const remainingIds = collectIds(after[name]);
    return before[name].some((row) => !remainingIds.has(row.id));
  });
}

function excludeReferencedFiles(fileUris: Iterable<string>, tables: Tables): string[] {
  const referencedUris = collectFileUris(tables);
  return [...fileUris].filter((fileUri) => !referencedUris.has(fileUri));
}

function findUnreferencedFiles(before: Tables, after: Tables): string[] {
  const isUnchanged = FILE_TABLE_NAMES.every((name) => before[name] === after[name]);
  return isUnchanged ? [] : excludeReferencedFiles(collectFileUris(before), after);
}

/** The crash-safe repository on the device's file system. See docs/storage.md. */
export class FileRepository extends QueuedRepository {
  private readonly files: FileSystem;
  private readonly corruptGenerations: Set<number>;
  private needsQuarantine: boolean;
  private lastGeneration: number;

  constructor(files: FileSystem, store: LoadedStore) {
    super(store.tables);
    this.files = files;
    this.corruptGenerations = new Set(store.corruptGenerations);
    this.needsQuarantine = store.status === "recovered" || store.status === "unreadable";
    this.lastGeneration = store.lastGeneration;
  }

  /** Deletes media left by an interrupted update, unless corrupt tables may reference it. */
  deleteOrphanedFiles(): Promise<void> {
    return this.enqueue(async () => {
      if (await this.hasCorruptData()) return;
      const fileUris = (await this.files.listDirectory(MEDIA_DIRECTORY)).map(createFileUri);
      const orphanedUris = excludeReferencedFiles(fileUris, this.getTables());
      if (orphanedUris.length > 0) await this.purgeDeletedData(this.getTables(), orphanedUris);
    });
  }

  protected async persistTables(next: Tables, stagedFiles: StagedFile[]): Promise<void> {
    const previous = this.getTables();
    const unreferencedUris = findUnreferencedFiles(previous, next);
    const isDeletion = unreferencedUris.length > 0 || hasDeletedRows(previous, next);
    try {
      await detectFullDisk(this.files, async () => {
        await this.quarantineCorruptData();
        await this.moveStagedFiles(stagedFiles);
        if (isDeletion) await this.freeSpaceForDeletion();
        await this.appendGeneration(next);
      });
    } catch (error) {
      const stagedUris = stagedFiles.map((file) => file.fileUri);
      await this.deleteMediaFiles(excludeReferencedFiles(stagedUris, previous));
      throw error;
    }
    // The update is committed, so a cleanup failure must not reject it. The next launch retries.
    const cleanup = isDeletion
      ? this.purgeDeletedData(next, unreferencedUris)
      : this.keepOneFallback(next);
    await cleanup.catch(() => undefined);
  }

  protected async deleteResidualData(): Promise<void> {
    await this.purgeDeletedData(this.getTables(), []);
    await this.files.deleteEntry(MEDIA_DIRECTORY);
    await this.files.deleteEntry(CORRUPT_GENERATIONS_DIRECTORY);
  }

  private async hasCorruptData(): Promise<boolean> {
    const names = await this.files.listDirectory("data");
    return this.needsQuarantine || names.includes(getBaseName(CORRUPT_GENERATIONS_DIRECTORY));
  }

  /** Deferred until the first write, so that a restart can retry after a transient read error. */
  private async quarantineCorruptData(): Promise<void> {
    if (!this.needsQuarantine) return;
    await this.files.createDirectory(CORRUPT_GENERATIONS_DIRECTORY);
    for (const generation of this.corruptGenerations) {
      await quarantineGeneration(this.files, generation);
      this.corruptGenerations.delete(generation);
    }
    this.needsQuarantine = false;
  }

  private async moveStagedFiles(stagedFiles: StagedFile[]): Promise<void> {
    if (stagedFiles.length === 0) return;
    // `loadStore` treats media without any generation as lost tables.
    if (this.lastGeneration === 0) await this.appendGeneration(this.getTables());
    await this.files.createDirectory(MEDIA_DIRECTORY);
    for (const { stagedPath, fileUri } of stagedFiles) {
      await this.files.moveEntry(stagedPath, resolveFileUri(fileUri));
    }
  }

  private async appendGeneration(tables: Tables): Promise<void> {
    await writeGeneration(this.files, this.lastGeneration + 1, tables);
    this.lastGeneration += 1;
  }

  /** Deleting is how a user frees a full disk, so there the fallback makes room for the commit. */
  private async freeSpaceForDeletion(): Promise<void> {
    if (await isLowOnSpace(this.files)) await pruneGenerations(this.files, 1);
  }

  private keepOneFallback(tables: Tables): Promise<void> {
    const isFirstGeneration = this.lastGeneration === 1;
    return isFirstGeneration ? this.appendGeneration(tables) : pruneGenerations(this.files);
  }

  /** Commits again first, so the fallback neither holds deleted rows nor references `fileUris`. */
  private async purgeDeletedData(tables: Tables, fileUris: string[]): Promise<void> {
    await this.freeSpaceForDeletion();
    await this.appendGeneration(tables);
    await pruneGenerations(this.files);
    await this.deleteMediaFiles(fileUris);
  }

  private async deleteMediaFiles(fileUris: string[]): Promise<void> {
    for (const fileUri of fileUris) await deleteIgnoringErrors(this.files, resolveFileUri(fileUri));
  }
}
