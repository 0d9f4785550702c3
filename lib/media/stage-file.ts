import type { FilePath } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/pickers";
import { UserError } from "@/lib/errors";
import { computeFileDigest, type FileDigest } from "@/lib/files/digest";
import { joinPath } from "@/lib/files/paths";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import type { StagedFile } from "@/lib/store/repository";
import { allocateStagedFile } from "@/lib/store/staged-files";
import type { Attachment } from "@/shared/attachment";
import { MAX_IMAGE_LONG_SIDE, MAX_IMPORT_MEGABYTES, STORED_JPEG_QUALITY } from "@/shared/limits";
import { readCaptureTime } from "./capture-time";
import { detectImportableMimeType, hasPdfEndMarker } from "./file-type";
import { chooseOutputMimeType } from "./transparency";

type StagingServices = Services<"files" | "images" | "crypto">;
type ConvertedFile = StagedFile & Pick<Attachment, "mimeType" | "width" | "height">;
export type StagedAttachmentFile = ConvertedFile &
  FileDigest & { originalName: string; captureTime: string | null };

function requireSizeWithin(sizeBytes: number | null, maxBytes: number): void {
  if (sizeBytes !== null && sizeBytes > maxBytes) {
    throw new UserError(`The file is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
  }
}

function requireImportableMimeType(bytes: Uint8Array): string {
  if (bytes.length === 0) throw new UserError("The file is empty.");
  const mimeType = detectImportableMimeType(bytes);
  if (!mimeType) throw new UserError("This file type is not supported. Use a PDF or an image.");
  if (mimeType === "application/pdf" && !hasPdfEndMarker(bytes)) {
    throw new UserError("The PDF is damaged or incomplete.");
  }
  return mimeType;
}

async function convertToStoredFormat(
  services: StagingServices,
  sourcePath: FilePath,
  sourceMimeType: string,
  stagingDirectory: FilePath,
): Promise<ConvertedFile> {
  if (sourceMimeType === "application/pdf") {
    const file = allocateStagedFile(services.crypto, stagingDirectory, sourceMimeType);
    await services.files.moveEntry(sourcePath, file.stagedPath);
    return { ...file, mimeType: sourceMimeType, width: null, height: null };
  }
  const mimeType = await chooseOutputMimeType(services, sourcePath, sourceMimeType);
  const file = allocateStagedFile(services.crypto, stagingDirectory, mimeType);
  // Even a small image is re-encoded, which applies its EXIF rotation and drops its GPS position.
  const size = await services.images.resizeImage({
    sourcePath,
    targetPath: file.stagedPath,
    maxLongSide: MAX_IMAGE_LONG_SIDE,
    mimeType,
    quality: STORED_JPEG_QUALITY,
  });
  return { ...file, mimeType, width: size.width, height: size.height };
}

/** Validates `pickedFile` and writes its stored form into `stagingDirectory`. */
export function stagePickedFile(
  services: StagingServices,
  pickedFile: PickedFile,
  stagingDirectory: FilePath,
  maxBytes: number,
): Promise<StagedAttachmentFile> {
  const { files } = services;
  return withTemporaryDirectory(services, async (directory) => {
    const sourcePath = joinPath(directory, "source");
    requireSizeWithin(pickedFile.sizeBytes, maxBytes);
    await files.copyPickedFile(pickedFile.uri, sourcePath);
    // Android's document providers may report no size, or a wrong one.
    requireSizeWithin(await files.getFileSize(sourcePath), maxBytes);

    const bytes = await files.readBytes(sourcePath);
    const mimeType = requireImportableMimeType(bytes);
    const file = await convertToStoredFormat(services, sourcePath, mimeType, stagingDirectory);
    const isImage = mimeType !== "application/pdf";
    return {
      ...file,
      ...(await computeFileDigest(services, file.stagedPath)),
      originalName: pickedFile.name,
      captureTime: isImage ? readCaptureTime(bytes, pickedFile.exifTime) : null,
    };
  });
}
