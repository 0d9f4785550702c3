import { z } from "zod";
import type { FilePath } from "@/lib/device/files";
import type { CameraResult, PickedFile, Pickers } from "@/lib/device/pickers";
import { explainFailure, UserError } from "@/lib/errors";
import { detectFullDisk } from "@/lib/files/disk-space";
import { encodeJson, readJson } from "@/lib/files/json";
import { deleteIgnoringErrors } from "@/lib/files/temporary";
import type { TaskOptions } from "@/lib/progress";
import type { Services } from "@/lib/services";
import { idSchema } from "@/shared/fields";
import { ATTACHMENT_LIMIT_MESSAGE, getRemainingCapacity } from "./attachment-rows";
import {
  IMPORT_SOURCES,
  importFiles,
  type ImportResult,
  type ImportServices,
  type ImportSource,
} from "./import-files";

type PickServices = ImportServices & Services<"pickers">;

// Android may destroy the app while a picker is open. This file records where its result belongs.
const PENDING_PICK_PATH: FilePath = "data/pending-pick.json";

const pickRequestSchema = z.object({
  claimId: idSchema,
  source: z.enum(IMPORT_SOURCES),
});

type PickRequest = z.infer<typeof pickRequestSchema>;
export type PickOutcome =
  ({ status: "imported" } & ImportResult) | Exclude<CameraResult, { status: "picked" }>;

function openPicker(
  pickers: Pickers,
  source: ImportSource,
  maxCount: number,
): Promise<CameraResult> {
  if (source === "camera") return pickers.takePhoto();
  return explainFailure(
    "Your selection could not be loaded. Items stored only in the cloud must be downloaded first.",
    () => (source === "gallery" ? pickers.choosePhotos(maxCount) : pickers.chooseDocuments()),
  );
}

async function importAndRelease(
  services: PickServices,
  request: PickRequest,
  pickedFiles: PickedFile[],
  options?: TaskOptions,
): Promise<ImportResult> {
  try {
    return await importFiles(services, { ...request, pickedFiles }, options);
  } finally {
    // The picker's copies still contain GPS data.
    await Promise.allSettled(pickedFiles.map((file) => services.pickers.releaseFile(file)));
  }
}

export async function pickAndImportFiles(
  services: PickServices,
  request: PickRequest,
  options?: TaskOptions,
): Promise<PickOutcome> {
  const { files, pickers, repository } = services;
  const capacity = getRemainingCapacity(repository.getTables(), request.claimId);
  if (capacity <= 0) throw new UserError(ATTACHMENT_LIMIT_MESSAGE);

  await detectFullDisk(files, () => files.writeBytes(PENDING_PICK_PATH, encodeJson(request)));
  try {
    const result = await openPicker(pickers, request.source, capacity);
    if (result.status !== "picked") return result;
    const importResult = await importAndRelease(services, request, result.files, options);
    return { status: "imported", ...importResult };
  } finally {
    await deleteIgnoringErrors(files, PENDING_PICK_PATH);
  }
}

/** Imports the photos of a pick that Android interrupted. Returns null if there are none. */
export async function importPendingPhotos(services: PickServices): Promise<ImportResult | null> {
  const { files, pickers } = services;
  if ((await files.getFileSize(PENDING_PICK_PATH)) === null) return null;
  const pickedFiles = await pickers.takePendingPhotos();
  if (pickedFiles.length === 0) return null;
  const request = pickRequestSchema.parse(await readJson(files, PENDING_PICK_PATH));
  await files.deleteEntry(PENDING_PICK_PATH);
  return importAndRelease(services, request, pickedFiles);
}
