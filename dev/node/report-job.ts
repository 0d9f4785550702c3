import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { z } from "zod";
import type { FilePath } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/pickers";
import { explainFailure, UserError } from "@/lib/errors";
import { resolveFileUri } from "@/lib/files/paths";
import { DEFAULT_SELECTION } from "@/lib/report/content";
import { generateReport, type ReportRequest } from "@/lib/report/generate-report";
import { PrintImageCache } from "@/lib/report/images/print-image-cache";
import { signerNameSchema } from "@/shared/report";
import { importClaim } from "../claim-input/import-claim";
import { claimInputSchema } from "../claim-input/schema";
import type { NodeServices } from "./services";

const SIGNATURE_PATH: FilePath = "cache/signature";

export const reportInputSchema = claimInputSchema.extend({
  signerName: signerNameSchema.prefault(""),
  signature: z.string("Please sign first: name the signature's image file."),
});

type ReportInput = z.infer<typeof reportInputSchema>;

async function pickLocalFile(filePath: string): Promise<PickedFile> {
  const name = path.basename(filePath);
  const stats = await explainFailure(`${name}: The file was not found.`, () => fs.stat(filePath));
  return { uri: filePath, name, sizeBytes: stats.size };
}

/** The command's counterpart of the Signature Pad's check for an empty pad. */
async function requireVisibleSignature({ uri, name }: PickedFile): Promise<void> {
  const { channels } = await explainFailure(`${name}: The signature cannot be read.`, () =>
    sharp(uri).stats(),
  );
  if (channels.every(({ min, max }) => min === max)) {
    throw new UserError(`${name}: The signature is empty. Please sign first.`);
  }
}

/** Imports `input`, whose files are relative to `baseDirectory`, and returns a default request. */
export async function createReportRequest(
  services: NodeServices,
  input: ReportInput,
  baseDirectory: string,
): Promise<ReportRequest> {
  const loadFile = (file: string) => pickLocalFile(path.resolve(baseDirectory, file));
  const signatureFile = await loadFile(input.signature);
  await requireVisibleSignature(signatureFile);
  await services.files.createDirectory("cache");
  await services.files.copyPickedFile(signatureFile.uri, SIGNATURE_PATH);
  return {
    claimId: await importClaim(services, input, loadFile),
    selection: DEFAULT_SELECTION,
    paper: "a4",
    signerName: input.signerName,
    signaturePath: SIGNATURE_PATH,
    imageCache: new PrintImageCache(services),
  };
}

export async function generateReportBytes(
  services: NodeServices,
  request: ReportRequest,
): Promise<Uint8Array> {
  const report = await generateReport(services, request);
  return services.files.readBytes(resolveFileUri(report.fileUri));
}
