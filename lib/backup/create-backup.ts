import { APP_NAME } from "@/constants/labels";
import type { FilePath, FileSystem } from "@/lib/device/files";
import { throwIfCancelled, UserError } from "@/lib/errors";
import { computeFileDigest, type FileDigest } from "@/lib/files/digest";
import { requireFreeSpace } from "@/lib/files/disk-space";
import { encodeJson } from "@/lib/files/json";
import { joinPath, resolveFileUri } from "@/lib/files/paths";
import {
  deleteIgnoringErrors,
  TEMPORARY_DIRECTORY,
  withTemporaryDirectory,
} from "@/lib/files/temporary";
import { getItemProgress, type TaskOptions } from "@/lib/progress";
import type { Services } from "@/lib/services";
import { readSettings, updateSettings } from "@/lib/settings/settings";
import { collectFileUris, filterClaims } from "@/lib/store/references";
import { measureTableBytes, writeTableFiles } from "@/lib/store/table-files";
import { createTimestamp, formatFileNameTime } from "@/lib/time/timestamps";
import { MEDIA_DIRECTORY_NAME } from "@/shared/fields";
import { FORMAT_VERSION, TABLE_NAMES, type Tables } from "@/shared/tables";
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  TABLE_FILE_PATHS,
  TABLES_DIRECTORY_NAME,
} from "./manifest";

type BackupServices = Services<"repository" | "files" | "crypto" | "flags" | "archiver">;
export type BackupDestination = "shareSheet" | "directory";

/** A fixed name, so that each backup replaces the previous one's archive. */
const OUTPUT_DIRECTORY = joinPath(TEMPORARY_DIRECTORY, "backup");

function createMissingFileError(tables: Tables, fileUri: string): UserError {
  const claim = tables.claims.find((candidate) =>
    collectFileUris(filterClaims(tables, (claimId) => claimId === candidate.id)).has(fileUri),
  );
  const attachment = tables.attachments.find((row) => row.fileUri === fileUri);
  const itemName = attachment
    ? `"${attachment.caption || attachment.originalName}"`
    : "a report or sketch";
  return new UserError(
    `The file of ${itemName} in claim ${claim?.claimNumber} is missing. Delete that item and back up again.`,
  );
}

async function measureBackupBytes(files: FileSystem, tables: Tables): Promise<number> {
  let totalBytes = measureTableBytes(tables);
  for (const fileUri of collectFileUris(tables)) {
    const sizeBytes = await files.getFileSize(resolveFileUri(fileUri));
    if (sizeBytes === null) throw createMissingFileError(tables, fileUri);
    totalBytes += sizeBytes;
  }
  return totalBytes;
}

/** Copies tables and media into `directory`, holding one file in memory at a time. */
async function stageContents(
  services: BackupServices,
  tables: Tables,
  directory: FilePath,
  { signal, onProgress }: TaskOptions,
): Promise<Map<string, FileDigest>> {
  const { files } = services;
  const fileUris = [...collectFileUris(tables)];
  const digests = new Map<string, FileDigest>();
  const recordDigest = async (path: string) =>
    digests.set(path, await computeFileDigest(services, joinPath(directory, path)));

  await writeTableFiles(files, joinPath(directory, TABLES_DIRECTORY_NAME), tables);
  for (const path of TABLE_FILE_PATHS) await recordDigest(path);

  await files.createDirectory(joinPath(directory, MEDIA_DIRECTORY_NAME));
  for (const [index, fileUri] of fileUris.entries()) {
    throwIfCancelled(signal);
    onProgress?.(getItemProgress("Copying file", index, fileUris.length));
    await files.copyFile(resolveFileUri(fileUri), joinPath(directory, fileUri));
    await recordDigest(fileUri);
  }

  const manifest = manifestSchema.parse({
    formatVersion: FORMAT_VERSION,
    createdAt: createTimestamp(),
    claimCount: tables.claims.length,
    tables: Object.fromEntries(TABLE_NAMES.map((name) => [name, tables[name].length])),
    files: fileUris,
    sha256: Object.fromEntries([...digests].map(([path, { sha256 }]) => [path, sha256])),
    settings: await readSettings(services.flags),
  });
  await files.writeBytes(joinPath(directory, MANIFEST_FILE_NAME), encodeJson(manifest));
  await recordDigest(MANIFEST_FILE_NAME);
  return digests;
}

/** The zip library has no disk-full error, so the archive's listing is compared with its input. */
async function verifyArchive(
  { archiver }: BackupServices,
  archivePath: FilePath,
  digests: Map<string, FileDigest>,
) {
  const entries = await archiver.listEntries(archivePath).catch(() => []);
  const archivedSizes = new Map(entries.map((entry) => [entry.path, entry.sizeBytes]));
  for (const [path, { sizeBytes }] of digests) {
    if (archivedSizes.get(path) !== sizeBytes) {
      throw new UserError("The backup was not written completely. Free some space and try again.");
    }
  }
}

/** Writes and verifies the archive, and returns its path. */
export async function createBackupArchive(
  services: BackupServices,
  options: TaskOptions = {},
): Promise<FilePath> {
  const { files, archiver, repository } = services;
  const tables = repository.getTables();
  const archivePath = joinPath(
    OUTPUT_DIRECTORY,
    `${APP_NAME} backup ${formatFileNameTime(createTimestamp())}.zip`,
  );

  options.onProgress?.({ label: "Checking free space" });
  await files.deleteEntry(OUTPUT_DIRECTORY);
  // The staged copy and the archive exist at the same time.
  await requireFreeSpace(files, 2 * (await measureBackupBytes(files, tables)));
  try {
    await withTemporaryDirectory(services, async (directory) => {
      const digests = await stageContents(services, tables, directory, options);
      options.onProgress?.({ label: "Writing the archive" });
      await files.createDirectory(OUTPUT_DIRECTORY);
      await archiver.zipDirectory(directory, archivePath);
      await verifyArchive(services, archivePath, digests);
    });
    throwIfCancelled(options.signal);
    return archivePath;
  } catch (error) {
    await deleteIgnoringErrors(files, OUTPUT_DIRECTORY);
    throw error;
  }
}

/** "shared" does not mean saved: the share sheet does not report what the user did. */
export async function exportBackup(
  services: BackupServices & Services<"sharing">,
  destination: BackupDestination,
  options?: TaskOptions,
): Promise<"shared" | "saved" | "cancelled"> {
  const { files, sharing } = services;
  const archivePath = await createBackupArchive(services, options);
  options?.onProgress?.({ label: "Choose where to keep the backup" });
  const outcome =
    destination === "shareSheet"
      ? await sharing.shareFile(archivePath, "application/zip").then(() => "shared" as const)
      : await sharing
          .saveToDirectory(archivePath)
          .finally(() => deleteIgnoringErrors(files, OUTPUT_DIRECTORY));
  if (outcome !== "cancelled") await updateSettings(services, { lastBackupAt: createTimestamp() });
  return outcome;
}
