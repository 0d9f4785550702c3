/**
 * An app-private path. "data" is the persistent data directory, excluded from cloud backup.
 * "cache" is the app's whole cache directory, which native libraries share and the OS may purge.
 */
export type FilePath = "data" | "cache" | `data/${string}` | `cache/${string}`;

/** No operation creates missing parent directories, except `createDirectory`. */
export interface FileSystem {
  /** Creates `path` and its parents; succeeds if it exists. */
  createDirectory(path: FilePath): Promise<void>;
  /** Returns entry names in any order, or an empty array if `path` does not exist. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Returns null if `path` is not an existing file. */
  getFileSize(path: FilePath): Promise<number | null>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readText(path: FilePath): Promise<string>;
  readBase64(path: FilePath): Promise<string>;
  /** Creates or truncates the file. Not atomic. Rejects unless every byte was written. */
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Rejects if `targetPath` exists. */
  copyFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Copies the `uri` of a `PickedFile` to `targetPath`, which must not exist. */
  copyPickedFile(uri: string, targetPath: FilePath): Promise<void>;
  /** Atomically renames a file or directory. Rejects if `targetPath` exists. */
  moveEntry(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Deletes a file or a directory tree; succeeds if `path` does not exist. */
  deleteEntry(path: FilePath): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that an image view can load. */
  getDisplayUri(path: FilePath): string;
}
