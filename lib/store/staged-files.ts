import type { CryptoProvider } from "@/lib/device/crypto";
import type { FilePath } from "@/lib/device/files";
import { createFileUri, joinPath } from "@/lib/files/paths";
import { fileExtensions, type StoredMimeType } from "@/shared/attachment";
import type { StagedFile } from "./repository";

/** Allocates an unused file name in `directory`; the caller writes the file. */
export function allocateStagedFile(
  crypto: CryptoProvider,
  directory: FilePath,
  mimeType: StoredMimeType,
): StagedFile {
  const fileName = `${crypto.createUuid()}.${fileExtensions[mimeType]}`;
  return { stagedPath: joinPath(directory, fileName), fileUri: createFileUri(fileName) };
}
