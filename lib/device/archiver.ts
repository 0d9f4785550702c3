import type { FilePath } from "./files";

export interface ArchiveEntry {
  /** As written in the archive; untrusted. */
  path: string;
  /** Uncompressed size according to the archive's headers. */
  sizeBytes: number;
  isDirectory: boolean;
}

/** Each method rejects if the archive is not a readable zip. */
export interface Archiver {
  /** Zips the contents of `sourceDirectory`. `archivePath` must be new and outside it. */
  zipDirectory(sourceDirectory: FilePath, archivePath: FilePath): Promise<void>;
  listEntries(archivePath: FilePath): Promise<ArchiveEntry[]>;
  /** May leave partial output in `targetDirectory` on failure. */
  unzipArchive(archivePath: FilePath, targetDirectory: FilePath): Promise<void>;
}
