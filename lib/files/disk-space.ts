import type { FileSystem } from "@/lib/device/files";
import { isClassifiedError, UserError } from "@/lib/errors";
import { formatFileSize } from "@/lib/text/quantities";
import { BYTES_PER_MEGABYTE } from "@/shared/limits";

/** Larger than the largest report, so a failed write with less than this free is a full disk. */
const LOW_SPACE_BYTES = 64 * BYTES_PER_MEGABYTE;

export async function isLowOnSpace(files: FileSystem): Promise<boolean> {
  return (await files.getFreeBytes()) < LOW_SPACE_BYTES;
}

/** The platforms have no disk-full error code, so a failure is classified by the free space. */
export async function detectFullDisk<Result>(
  files: FileSystem,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (isClassifiedError(error)) throw error;
    if (!(await isLowOnSpace(files))) throw error;
    throw new UserError("Your device's storage is full. Free some space and try again.", {
      cause: error,
    });
  }
}

export function sumSizeBytes(items: { sizeBytes: number }[]): number {
  return items.reduce((sum, item) => sum + item.sizeBytes, 0);
}

export async function requireFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new UserError(
    `There is not enough free space: this needs ${formatFileSize(requiredBytes)}, and ` +
      `${formatFileSize(freeBytes)} is free. Free some space and try again.`,
  );
}
