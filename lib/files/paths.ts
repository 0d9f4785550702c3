import type { FilePath } from "@/lib/device/files";
import { MEDIA_DIRECTORY_NAME } from "@/shared/fields";

export const MEDIA_DIRECTORY: FilePath = `data/${MEDIA_DIRECTORY_NAME}`;

export function joinPath(directory: FilePath, relativePath: string): FilePath {
  return `${directory}/${relativePath}`;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Resolves a row's `fileUri` or `signatureUri`. */
export function resolveFileUri(fileUri: string): FilePath {
  return joinPath("data", fileUri);
}

export function createFileUri(fileName: string): string {
  return `${MEDIA_DIRECTORY_NAME}/${fileName}`;
}
