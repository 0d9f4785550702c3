import type { FilePath } from "@/lib/device/files";
import type { Tables } from "@/shared/tables";

/** A file that an update moves into the data directory. `fileUri` must be unused. */
export interface StagedFile {
  stagedPath: FilePath;
  fileUri: string;
}

/** A pure function. Throwing rejects the update and changes nothing. */
export type TablesUpdate = (tables: Tables) => Tables;

export interface Repository {
  getTables(): Tables;
  /**
   * Applies `update` atomically, after all earlier updates. Refreshes `updatedAt` on each affected
   * claim, takes over `stagedFiles`, and deletes the files that no row references any more.
   */
  updateTables(update: TablesUpdate, stagedFiles?: StagedFile[]): Promise<void>;
  /** Like `updateTables`, but keeps every `updatedAt` as given. For restoring a backup. */
  importTables(update: TablesUpdate, stagedFiles: StagedFile[]): Promise<void>;
  /** Deletes every row and file, including the copies kept for recovery. */
  deleteAll(): Promise<void>;
  /** Calls `listener` after each committed update. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
