import type { FilePath, FileSystem } from "@/lib/device/files";
import { UserError } from "@/lib/errors";
import { encodeJson, readJson } from "@/lib/files/json";
import { joinPath } from "@/lib/files/paths";
import { FORMAT_VERSION, formatHeaderSchema, type Tables } from "@/shared/tables";
import { readTableFiles, writeTableFiles } from "./table-files";

const GENERATIONS_DIRECTORY: FilePath = "data/generations";
const PENDING_DIRECTORY = joinPath(GENERATIONS_DIRECTORY, "pending");
const HEADER_FILE_NAME = "format.json";
export const CORRUPT_GENERATIONS_DIRECTORY: FilePath = "data/corrupt";

export class NewerFormatError extends UserError {}

function getGenerationDirectory(generation: number): FilePath {
  return joinPath(GENERATIONS_DIRECTORY, String(generation));
}

/** Returns the generation numbers in `directory`, newest first. */
export async function listGenerations(
  files: FileSystem,
  directory = GENERATIONS_DIRECTORY,
): Promise<number[]> {
  const names = await files.listDirectory(directory);
  return names
    .filter((name) => /^\d+$/.test(name))
    .map(Number)
    .sort((first, second) => second - first);
}

export async function readGeneration(files: FileSystem, generation: number): Promise<Tables> {
  const directory = getGenerationDirectory(generation);
  const header = await readJson(files, joinPath(directory, HEADER_FILE_NAME));
  if (formatHeaderSchema.parse(header).formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      "Your claims were saved by a newer version of Claimfolio. Update the app to open them.",
    );
  }
  return readTableFiles(files, directory);
}

/** Phones cannot overwrite atomically, so the commit point is a rename to a new directory name. */
export async function writeGeneration(
  files: FileSystem,
  generation: number,
  tables: Tables,
): Promise<void> {
  await files.deleteEntry(PENDING_DIRECTORY);
  await writeTableFiles(files, PENDING_DIRECTORY, tables);
  await files.writeBytes(
    joinPath(PENDING_DIRECTORY, HEADER_FILE_NAME),
    encodeJson({ formatVersion: FORMAT_VERSION }),
  );
  await files.moveEntry(PENDING_DIRECTORY, getGenerationDirectory(generation));
}

/** By default keeps the newest generation and its predecessor, which is the fallback. */
export async function pruneGenerations(files: FileSystem, keptCount = 2): Promise<void> {
  for (const generation of (await listGenerations(files)).slice(keptCount)) {
    await files.deleteEntry(getGenerationDirectory(generation));
  }
}

/** Moves an unreadable generation to where pruning cannot delete it. */
export async function quarantineGeneration(files: FileSystem, generation: number): Promise<void> {
  await files.createDirectory(CORRUPT_GENERATIONS_DIRECTORY);
  await files.moveEntry(
    getGenerationDirectory(generation),
    joinPath(CORRUPT_GENERATIONS_DIRECTORY, String(generation)),
  );
}
