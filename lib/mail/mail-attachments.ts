import {
  getAttachmentExportFile,
  getReportExportFile,
  type ExportFile,
} from "@/lib/export/export-files";
import {
  formatAttachmentLabel,
  labelAttachments,
  MEDIA_TYPES,
  type LabelledAttachment,
} from "@/lib/media/attachment-kinds";
import type { ClaimFile } from "@/lib/claims/claim-file";
import { collectIds } from "@/lib/store/rows";
import { isImageAttachment, type Attachment } from "@/shared/attachment";
import { BYTES_PER_MEGABYTE } from "@/shared/limits";
import type { Report } from "@/shared/report";

export const MAX_MAIL_MEGABYTES = 20;

/** Uses the labels that `report` printed; the other attachments get the numbers it left unused. */
export function labelAsInReport(
  attachments: Attachment[],
  report: Report | undefined,
): LabelledAttachment[] {
  const printedLabels = report?.attachmentLabels ?? {};
  const usedLabels = new Set(Object.values(printedLabels));
  return MEDIA_TYPES.flatMap((mediaType) => {
    let lastNumber = 0;
    function allocateLabel(): string {
      lastNumber += 1;
      const label = formatAttachmentLabel(mediaType, lastNumber);
      return usedLabels.has(label) ? allocateLabel() : label;
    }
    return labelAttachments(attachments, mediaType).map(({ attachment }) => ({
      attachment,
      label: printedLabels[attachment.id] ?? allocateLabel(),
    }));
  });
}

/** The report and the PDFs that it lists but does not contain. */
export function getDefaultSelectedIds(
  attachments: Attachment[],
  report: Report | undefined,
): Set<string> {
  if (!report) return new Set();
  const listedPdfs = attachments.filter(
    (attachment) =>
      !isImageAttachment(attachment) && report.includedAttachmentIds.includes(attachment.id),
  );
  return collectIds([report, ...listedPdfs]);
}

/** `selectedIds` holds attachment ids and, if it is attached, the id of `report`. */
export function getSelectedFiles(
  { claim, attachments }: ClaimFile,
  report: Report | undefined,
  selectedIds: ReadonlySet<string>,
): ExportFile[] {
  const originals = labelAsInReport(attachments, report)
    .filter(({ attachment }) => selectedIds.has(attachment.id))
    .map(getAttachmentExportFile);
  return report && selectedIds.has(report.id)
    ? [getReportExportFile(claim, report), ...originals]
    : originals;
}

export function isTooLargeForMail(totalBytes: number): boolean {
  return totalBytes > MAX_MAIL_MEGABYTES * BYTES_PER_MEGABYTE;
}
