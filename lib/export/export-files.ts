import type { FilePath } from "@/lib/device/files";
import { explainFailure } from "@/lib/errors";
import { detectFullDisk } from "@/lib/files/disk-space";
import { joinPath, resolveFileUri } from "@/lib/files/paths";
import type { LabelledAttachment } from "@/lib/media/attachment-kinds";
import { getReportTitle } from "@/lib/report/report-title";
import type { Services } from "@/lib/services";
import { fileExtensions, isImageAttachment, type StoredMimeType } from "@/shared/attachment";
import type { Claim } from "@/shared/claim";
import type { Report } from "@/shared/report";
import { createSafeFileName } from "./file-names";

/** A stored file with the name that a recipient sees. */
export interface ExportFile {
  fileUri: string;
  fileName: string;
  mimeType: StoredMimeType;
  sizeBytes: number;
}

export function getReportExportFile(claim: Claim, report: Report): ExportFile {
  const { fileUri, sizeBytes, reportNumber } = report;
  const suffix = reportNumber > 1 ? ` (${reportNumber})` : "";
  const fileName = createSafeFileName(getReportTitle(claim) + suffix, "pdf");
  return { fileUri, fileName, sizeBytes, mimeType: "application/pdf" };
}

/** The unique `label` comes first, which keeps the names within one claim distinct. */
export function getAttachmentExportFile({ attachment, label }: LabelledAttachment): ExportFile {
  const { fileUri, mimeType, sizeBytes, caption, originalName } = attachment;
  // A PDF's own name is usually meaningful; a camera's "IMG_0042" is not.
  const fallback = isImageAttachment(attachment) ? "" : originalName.replace(/\.pdf$/i, "");
  const fileName = createSafeFileName(
    `${label} - ${caption || fallback}`,
    fileExtensions[mimeType],
  );
  return { fileUri, fileName, mimeType, sizeBytes };
}

/** Other apps show a file's name on disk, so each export is a copy under its readable name. */
export async function copyExportFile(
  { files }: Services<"files">,
  { fileUri, fileName }: ExportFile,
  directory: FilePath,
): Promise<FilePath> {
  const path = joinPath(directory, fileName);
  await explainFailure(`"${fileName}" is missing or cannot be read.`, () =>
    detectFullDisk(files, () => files.copyFile(resolveFileUri(fileUri), path)),
  );
  return path;
}
