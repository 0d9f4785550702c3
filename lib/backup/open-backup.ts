import type { FilePath, FileSystem } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/pickers";
import { parseDrawing } from "@/lib/drawing/sketch-commands";
import { throwIfCancelled } from "@/lib/errors";
import { computeFileDigest } from "@/lib/files/digest";
import { readJson } from "@/lib/files/json";
import { joinPath } from "@/lib/files/paths";
import { createTemporaryDirectory, deleteIgnoringErrors } from "@/lib/files/temporary";
import { getItemProgress, type TaskOptions } from "@/lib/progress";
import type { Services } from "@/lib/services";
import { collectFileUris } from "@/lib/store/references";
import { readTableFiles } from "@/lib/store/table-files";
import { BYTES_PER_MEGABYTE } from "@/shared/limits";
import { FORMAT_VERSION, formatHeaderSchema, TABLE_NAMES, type Tables } from "@/shared/tables";
import { createUnreadableError, refuseOnFailure } from "./backup-errors";
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  TABLE_FILE_PATHS,
  TABLES_DIRECTORY_NAME,
  type BackupManifest,
} from "./manifest";
import { unpackArchive } from "./unpack-archive";

type OpenServices = Services<"files" | "crypto" | "archiver">;

/** Far above any file that the app writes. Each file is read into memory whole to be hashed. */
const MAX_ENTRY_BYTES = 500 * BYTES_PER_MEGABYTE;

/** A fully validated backup, unpacked in a temporary directory. */
export interface OpenedBackup {
  manifest: BackupManifest;
  tables: Tables;
  /** The directory that holds the manifest. */
  rootDirectory: FilePath;
  temporaryDirectory: FilePath;
}

async function requireEntry(
  files: FileSystem,
  rootDirectory: FilePath,
  path: string,
): Promise<FilePath> {
  const entryPath = joinPath(rootDirectory, path);
  const sizeBytes = await files.getFileSize(entryPath);
  if (sizeBytes === null) throw createUnreadableError(`The file ${path} is missing.`);
  if (sizeBytes > MAX_ENTRY_BYTES) throw createUnreadableError(`The file ${path} is too large.`);
  return entryPath;
}

async function readManifest(files: FileSystem, rootDirectory: FilePath): Promise<BackupManifest> {
  const path = await requireEntry(files, rootDirectory, MANIFEST_FILE_NAME);
  return refuseOnFailure("Its list of contents is damaged.", async () => {
    const json = await readJson(files, path);
    const formatVersion = formatHeaderSchema.safeParse(json).data?.formatVersion;
    if (formatVersion === undefined) throw createUnreadableError("It is not a Claimfolio backup.");
    if (formatVersion !== FORMAT_VERSION) {
      throw createUnreadableError(
        `Its format version ${formatVersion} is unknown. Update the app and try again.`,
      );
    }
    return manifestSchema.parse(json);
  });
}

async function verifyChecksums(
  services: OpenServices,
  rootDirectory: FilePath,
  manifest: BackupManifest,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const paths = [...TABLE_FILE_PATHS, ...manifest.files];
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(signal);
    onProgress?.(getItemProgress("Checking file", index, paths.length));
    const { sha256 } = await computeFileDigest(
      services,
      await requireEntry(services.files, rootDirectory, path),
    );
    if (sha256 !== manifest.sha256[path])
      throw createUnreadableError(`The file ${path} has been altered.`);
  }
}

function assertTablesMatchManifest(tables: Tables, manifest: BackupManifest): void {
  const hasWrongCount = TABLE_NAMES.some((name) => tables[name].length !== manifest.tables[name]);
  if (hasWrongCount || tables.claims.length !== manifest.claimCount) {
    throw new Error("row counts differ from manifest.tables or manifest.claimCount");
  }
  const listedFiles = new Set(manifest.files);
  const unlistedFile = [...collectFileUris(tables)].find((fileUri) => !listedFiles.has(fileUri));
  if (unlistedFile) throw createUnreadableError(`The file ${unlistedFile} is missing.`);
}

function readTables(
  files: FileSystem,
  rootDirectory: FilePath,
  manifest: BackupManifest,
): Promise<Tables> {
  return refuseOnFailure("Its claim data is damaged.", async () => {
    const tables = await readTableFiles(files, joinPath(rootDirectory, TABLES_DIRECTORY_NAME));
    assertTablesMatchManifest(tables, manifest);
    for (const sketch of tables.sketches) parseDrawing(sketch);
    return tables;
  });
}

/** Does not touch the current data. The caller passes the result to `closeBackup` when done. */
export async function openBackup(
  services: OpenServices,
  pickedFile: PickedFile,
  options: TaskOptions = {},
): Promise<OpenedBackup> {
  const { files } = services;
  options.onProgress?.({ label: "Unpacking the archive" });
  const temporaryDirectory = await createTemporaryDirectory(services);
  try {
    const rootDirectory = await unpackArchive(services, pickedFile, temporaryDirectory);
    const manifest = await readManifest(files, rootDirectory);
    await verifyChecksums(services, rootDirectory, manifest, options);
    const tables = await readTables(files, rootDirectory, manifest);
    return { manifest, tables, rootDirectory, temporaryDirectory };
  } catch (error) {
    await deleteIgnoringErrors(files, temporaryDirectory);
    throw error;
  }
}

/** Returns null if the user cancels the picker. */
export async function pickAndOpenBackup(
  services: OpenServices & Services<"pickers">,
  options: TaskOptions,
): Promise<OpenedBackup | null> {
  const result = await services.pickers.chooseArchive();
  const pickedFile = result.status === "picked" ? result.files[0] : undefined;
  if (!pickedFile) return null;
  try {
    return await openBackup(services, pickedFile, options);
  } finally {
    await Promise.allSettled([services.pickers.releaseFile(pickedFile)]);
  }
}

export function closeBackup(files: FileSystem, backup: OpenedBackup): Promise<void> {
  return deleteIgnoringErrors(files, backup.temporaryDirectory);
}
