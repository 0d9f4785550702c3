import { computeFileDigest } from "@/lib/files/digest";
import { createFileUri, joinPath, MEDIA_DIRECTORY, resolveFileUri } from "@/lib/files/paths";
import type { TaskOptions } from "@/lib/progress";
import type { Services } from "@/lib/services";
import { updateSettings } from "@/lib/settings/settings";
import { collectFileUris, filterClaims, mapFileUris } from "@/lib/store/references";
import type { StagedFile } from "@/lib/store/repository";
import { collectIds } from "@/lib/store/rows";
import { EMPTY_TABLES } from "@/shared/tables";
import { mergeTables, type ClaimOutcome } from "./merge-tables";
import { closeBackup, type OpenedBackup } from "./open-backup";

type RestoreServices = Services<"repository" | "files" | "crypto" | "flags">;
export type RestoreMode = "replace" | "merge";

/**
 * Decides where each of `fileUris` goes. No current file is overwritten, since it must survive an
 * interrupted restore: an identical one is reused, and otherwise the incoming one is renamed.
 */
async function planFiles(services: RestoreServices, backup: OpenedBackup, fileUris: Set<string>) {
  const { files, crypto, repository } = services;
  const existingUris = new Set((await files.listDirectory(MEDIA_DIRECTORY)).map(createFileUri));
  const referencedUris = collectFileUris(repository.getTables());
  const renamedUris = new Map<string, string>();
  const stagedFiles: StagedFile[] = [];

  async function isReusable(fileUri: string): Promise<boolean> {
    // An unreferenced file is not reused, because the launch cleanup may be about to delete it.
    if (!existingUris.has(fileUri) || !referencedUris.has(fileUri)) return false;
    const { sha256 } = await computeFileDigest(services, resolveFileUri(fileUri));
    return sha256 === backup.manifest.sha256[fileUri];
  }

  for (const fileUri of fileUris) {
    if (await isReusable(fileUri)) continue;
    if (existingUris.has(fileUri)) {
      const extension = fileUri.slice(fileUri.lastIndexOf("."));
      renamedUris.set(fileUri, createFileUri(crypto.createUuid() + extension));
    }
    stagedFiles.push({
      stagedPath: joinPath(backup.rootDirectory, fileUri),
      fileUri: renamedUris.get(fileUri) ?? fileUri,
    });
  }
  return { stagedFiles, renamedUris };
}

/** Switches to the backup's data in one update, and closes `backup`. */
export async function restoreBackup(
  services: RestoreServices,
  backup: OpenedBackup,
  mode: RestoreMode,
  { onProgress }: TaskOptions = {},
): Promise<ClaimOutcome[]> {
  const { repository } = services;
  onProgress?.({ label: "Restoring your claims" });
  try {
    const skippedIds = collectIds(mode === "merge" ? repository.getTables().claims : []);
    const fileUris = collectFileUris(filterClaims(backup.tables, (id) => !skippedIds.has(id)));
    const { stagedFiles, renamedUris } = await planFiles(services, backup, fileUris);
    const incoming = mapFileUris(backup.tables, (fileUri) => renamedUris.get(fileUri) ?? fileUri);

    let outcomes: ClaimOutcome[] = [];
    await repository.importTables((current) => {
      const merged = mergeTables(mode === "merge" ? current : EMPTY_TABLES, incoming);
      outcomes = merged.outcomes;
      return merged.tables;
    }, stagedFiles);

    if (mode === "replace") await updateSettings(services, backup.manifest.settings);
    return outcomes;
  } finally {
    await closeBackup(services.files, backup);
  }
}
