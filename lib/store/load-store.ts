import type { FileSystem } from "@/lib/device/files";
import { EMPTY_TABLES, type Tables } from "@/shared/tables";
import { MEDIA_DIRECTORY } from "@/lib/files/paths";
import {
  CORRUPT_GENERATIONS_DIRECTORY,
  listGenerations,
  NewerFormatError,
  readGeneration,
} from "./generations";

export interface LoadedStore {
  /** "recovered": an older generation was loaded. "unreadable": none could be. */
  status: "new" | "intact" | "recovered" | "unreadable";
  tables: Tables;
  /** The highest generation number in use, or 0. */
  lastGeneration: number;
  /** Generations that failed validation and are not yet quarantined. */
  corruptGenerations: number[];
}

/** Loads the newest generation that validates. Writes nothing. */
export async function loadStore(files: FileSystem): Promise<LoadedStore> {
  const generations = await listGenerations(files);
  const quarantinedGenerations = await listGenerations(files, CORRUPT_GENERATIONS_DIRECTORY);
  const lastGeneration = Math.max(0, ...generations, ...quarantinedGenerations);
  const corruptGenerations: number[] = [];

  for (const generation of generations) {
    try {
      const tables = await readGeneration(files, generation);
      const status = corruptGenerations.length === 0 ? "intact" : "recovered";
      return { status, tables, lastGeneration, corruptGenerations };
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      corruptGenerations.push(generation);
    }
  }

  // Media is only ever stored after a generation, so media alone means that the tables were lost.
  const isNew = lastGeneration === 0 && (await files.listDirectory(MEDIA_DIRECTORY)).length === 0;
  const status = isNew ? "new" : "unreadable";
  return { status, tables: EMPTY_TABLES, lastGeneration, corruptGenerations };
}
