import type { FilePath } from "@/lib/device/files";
import { getClaimFile } from "@/lib/claims/claim-file";
import { SIGNATURE_LONG_SIDE } from "@/lib/drawing/signature";
import { explainFailure, parseUserInput, throwIfCancelled } from "@/lib/errors";
import { detectFullDisk } from "@/lib/files/disk-space";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import type { TaskOptions } from "@/lib/progress";
import { getSealIdentity } from "@/lib/seal/identity";
import { sealPdf } from "@/lib/seal/seal-pdf";
import type { Services } from "@/lib/services";
import { allocateStagedFile } from "@/lib/store/staged-files";
import { createTimestamp } from "@/lib/time/timestamps";
import { signerNameSchema, type Report } from "@/shared/report";
import type { ReportSelection } from "./content";
import { computeContentDigest } from "./content-digest";
import { prepareImages } from "./images/prepare-images";
import type { PrintImageCache } from "./images/print-image-cache";
import type { Paper } from "./layout/paper";
import { planReport, type ReportPlan } from "./layout/plan";
import { buildPdf } from "./pdf/build-pdf";
import { serializePdf } from "./pdf/serialize";
import { addReport } from "./report-commands";
import type { ReportDocument } from "./template/report-document";

export type ReportServices = Services<
  "repository" | "files" | "images" | "printer" | "crypto" | "secrets"
>;

export interface ReportRequest {
  claimId: string;
  selection: ReportSelection;
  paper: Paper;
  signerName: string;
  /** Left in place, so that a failed attempt can be repeated. */
  signaturePath: FilePath;
  imageCache: PrintImageCache;
}

async function copySignature(
  { files, images }: ReportServices,
  sourcePath: FilePath,
  targetPath: FilePath,
): Promise<ReportDocument["signature"]> {
  const size = await explainFailure("The signature cannot be read. Please sign again.", () =>
    detectFullDisk(files, () =>
      images.resizeImage({
        sourcePath,
        targetPath,
        maxLongSide: SIGNATURE_LONG_SIDE,
        mimeType: "image/png",
        quality: 1,
      }),
    ),
  );
  return { size, dataUri: `data:image/png;base64,${await files.readBase64(targetPath)}` };
}

async function renderPdfFile(
  services: ReportServices,
  { selection, imageCache }: ReportRequest,
  report: Omit<ReportDocument, "sealFingerprint">,
  { signal, onProgress }: TaskOptions,
): Promise<{ bytes: Uint8Array; pageCount: number }> {
  const { images } = await prepareImages(imageCache, report.plan, {
    signal,
    onProgress: ({ label, fraction = 0 }) => onProgress?.({ label, fraction: fraction * 0.6 }),
  });

  onProgress?.({ label: "Laying out the pages", fraction: 0.6 });
  const identity = selection.isSealed ? await getSealIdentity(services) : null;
  const sealFingerprint = identity?.fingerprint ?? null;
  const pdf = await buildPdf(services, { ...report, sealFingerprint }, images, signal);

  onProgress?.({ label: identity ? "Sealing the report" : "Saving the report", fraction: 0.9 });
  const bytes = await (identity
    ? sealPdf(services.crypto, pdf, identity, report)
    : serializePdf(pdf));
  return { bytes, pageCount: pdf.getPageCount() };
}

function getAttachmentLabels({ figures, listedPdfs }: ReportPlan): Record<string, string> {
  const items = [...figures, ...listedPdfs];
  return Object.fromEntries(items.map(({ attachment, label }) => [attachment.id, label]));
}

/** Stores the report in one final update, so a failure or cancellation leaves nothing behind. */
export function generateReport(
  services: ReportServices,
  request: ReportRequest,
  options: TaskOptions = {},
): Promise<Report> {
  const { repository, files, crypto } = services;
  options.onProgress?.({ label: "Starting", fraction: 0 });
  return withTemporaryDirectory(services, async (directory) => {
    const claimFile = getClaimFile(repository.getTables(), request.claimId);
    const plan = planReport(claimFile, request.selection, request.paper);
    const signing = {
      reportNumber: claimFile.claim.lastReportNumber + 1,
      signerName: parseUserInput(signerNameSchema, request.signerName),
      signedAt: createTimestamp(),
    };
    const signatureFile = allocateStagedFile(crypto, directory, "image/png");
    const signature = await copySignature(
      services,
      request.signaturePath,
      signatureFile.stagedPath,
    );

    const pdfFile = allocateStagedFile(crypto, directory, "application/pdf");
    const pdf = await renderPdfFile(services, request, { plan, signature, ...signing }, options);
    await files.writeBytes(pdfFile.stagedPath, pdf.bytes);

    const attachmentLabels = getAttachmentLabels(plan);
    const report: Report = {
      id: crypto.createUuid(),
      claimId: request.claimId,
      ...signing,
      fileUri: pdfFile.fileUri,
      signatureUri: signatureFile.fileUri,
      includedAttachmentIds: Object.keys(attachmentLabels),
      attachmentLabels,
      pageCount: pdf.pageCount,
      sizeBytes: pdf.bytes.length,
      isSealed: request.selection.isSealed,
      contentDigest: await computeContentDigest(crypto, claimFile),
      createdAt: createTimestamp(),
    };
    throwIfCancelled(options.signal);
    await addReport(services, report, [pdfFile, signatureFile]);
    return report;
  });
}
