import pLimit from "p-limit";
import { createTimestamp } from "@/lib/time/timestamps";
import { EMPTY_TABLES, type Tables } from "@/shared/tables";
import type { Repository, StagedFile, TablesUpdate } from "./repository";
import { refreshUpdatedAt } from "./updated-at";

/** Serialises updates and publishes new tables only after a subclass has persisted them. */
export abstract class QueuedRepository implements Repository {
  protected readonly enqueue = pLimit(1);
  private readonly listeners = new Set<() => void>();
  private tables: Tables;

  protected constructor(tables: Tables) {
    this.tables = tables;
  }

  /** Stores `next` atomically. While it runs, `getTables` still returns the previous tables. */
  protected abstract persistTables(next: Tables, stagedFiles: StagedFile[]): Promise<void>;

  /** Deletes whatever remains on disk once the empty tables are stored. */
  protected abstract deleteResidualData(): Promise<void>;

  getTables(): Tables {
    return this.tables;
  }

  updateTables(update: TablesUpdate, stagedFiles: StagedFile[] = []): Promise<void> {
    return this.importTables(
      (tables) => refreshUpdatedAt(tables, update(tables), createTimestamp()),
      stagedFiles,
    );
  }

  importTables(update: TablesUpdate, stagedFiles: StagedFile[]): Promise<void> {
    return this.enqueue(async () => {
      const next = update(this.tables);
      if (next !== this.tables) await this.commitTables(next, stagedFiles);
    });
  }

  deleteAll(): Promise<void> {
    return this.enqueue(async () => {
      await this.commitTables(EMPTY_TABLES, []);
      await this.deleteResidualData();
    });
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async commitTables(next: Tables, stagedFiles: StagedFile[]): Promise<void> {
    await this.persistTables(next, stagedFiles);
    this.tables = next;
    this.listeners.forEach((listener) => listener());
  }
}
