import type { FilePath, FileSystem } from "@/lib/device/files";
import type { Services } from "@/lib/services";
import { detectFullDisk } from "./disk-space";
import { joinPath } from "./paths";

/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY: FilePath = "cache/temporary";
const EXPIRED_DIRECTORY: FilePath = "cache/expired";

/** For cleanup that must not mask an operation's result. The next launch retries. */
export async function deleteIgnoringErrors(files: FileSystem, path: FilePath): Promise<void> {
  await files.deleteEntry(path).catch(() => undefined);
}

export async function createTemporaryDirectory({
  files,
  crypto,
}: Services<"files" | "crypto">): Promise<FilePath> {
  const directory = joinPath(TEMPORARY_DIRECTORY, crypto.createUuid());
  await detectFullDisk(files, () => files.createDirectory(directory));
  return directory;
}

/** Runs `operation` with a new directory, deletes it afterwards, and reports a full disk. */
export async function withTemporaryDirectory<Result>(
  services: Services<"files" | "crypto">,
  operation: (directory: FilePath) => Promise<Result>,
): Promise<Result> {
  const { files } = services;
  const directory = await createTemporaryDirectory(services);
  try {
    return await detectFullDisk(files, () => operation(directory));
  } finally {
    await deleteIgnoringErrors(files, directory);
  }
}

/** Renames the previous launch's files, so that deleting them cannot race with new ones. */
export async function expireTemporaryFiles({
  files,
  crypto,
}: Services<"files" | "crypto">): Promise<void> {
  if ((await files.listDirectory(TEMPORARY_DIRECTORY)).length === 0) return;
  await files.createDirectory(EXPIRED_DIRECTORY);
  await files.moveEntry(TEMPORARY_DIRECTORY, joinPath(EXPIRED_DIRECTORY, crypto.createUuid()));
}

export function deleteExpiredFiles(files: FileSystem): Promise<void> {
  return files.deleteEntry(EXPIRED_DIRECTORY);
}
