import { joinPath } from "@/lib/files/paths";
import { createTemporaryDirectory, withTemporaryDirectory } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import { copyExportFile, type ExportFile } from "./export-files";
import { createSafeFileName } from "./file-names";

// The receiving app may read a shared file at any later time, so it stays until the next launch.

type ShareServices = Services<"files" | "crypto" | "sharing" | "archiver">;

export async function shareFile(services: ShareServices, file: ExportFile): Promise<void> {
  const path = await copyExportFile(services, file, await createTemporaryDirectory(services));
  await services.sharing.shareFile(path, file.mimeType);
}

/** The share sheet takes one file, so several are shared as one zip named after `archiveTitle`. */
export async function shareFiles(
  services: ShareServices,
  exportFiles: ExportFile[],
  archiveTitle: string,
): Promise<void> {
  const [firstFile] = exportFiles;
  if (firstFile && exportFiles.length === 1) return shareFile(services, firstFile);

  const archiveName = createSafeFileName(archiveTitle, "zip");
  const archivePath = joinPath(await createTemporaryDirectory(services), archiveName);
  await withTemporaryDirectory(services, async (directory) => {
    for (const file of exportFiles) await copyExportFile(services, file, directory);
    await services.archiver.zipDirectory(directory, archivePath);
  });
  await services.sharing.shareFile(archivePath, "application/zip");
}
