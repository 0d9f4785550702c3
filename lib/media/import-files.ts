import type { FilePath } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/pickers";
import { UserError } from "@/lib/errors";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import { getItemProgress, type TaskOptions } from "@/lib/progress";
import type { Services } from "@/lib/services";
import { createTimestamp } from "@/lib/time/timestamps";
import type { AttachmentKind } from "@/shared/attachment";
import { MAX_IMPORT_BYTES } from "@/shared/limits";
import {
  appendAttachments,
  ATTACHMENT_LIMIT_MESSAGE,
  getRemainingCapacity,
  type NewAttachment,
} from "./attachment-rows";
import { stagePickedFile, type StagedAttachmentFile } from "./stage-file";

export type ImportServices = Services<"repository" | "files" | "images" | "crypto">;
export const IMPORT_SOURCES = ["camera", "gallery", "documents"] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

interface ImportRequest {
  claimId: string;
  source: ImportSource;
  pickedFiles: PickedFile[];
}

export interface ImportFailure {
  fileName: string;
  reason: string;
}

export interface ImportResult {
  attachmentIds: string[];
  failures: ImportFailure[];
}

const UNREADABLE_MESSAGE = "The file is damaged, or this device cannot read its format.";

/** From the file picker, an image without a camera time is most likely a scan or a screenshot. */
function getInitialKind(source: ImportSource, file: StagedAttachmentFile): AttachmentKind {
  if (file.mimeType === "application/pdf") return "pdf_document";
  return source === "documents" && file.captureTime === null ? "other_document" : "photo";
}

function createAttachment(
  id: string,
  source: ImportSource,
  file: StagedAttachmentFile,
): NewAttachment {
  const { stagedPath, captureTime, ...fileFields } = file;
  return {
    id,
    ...fileFields,
    kind: getInitialKind(source, file),
    caption: "",
    capturedAt: captureTime ?? createTimestamp(),
    hasCameraTime: captureTime !== null || source === "camera",
  };
}

/** Works serially, because decoding one full-size photo can take hundreds of megabytes. */
async function stageFiles(
  services: ImportServices,
  { claimId, source, pickedFiles }: ImportRequest,
  directory: FilePath,
  { signal, onProgress }: TaskOptions,
) {
  const capacity = getRemainingCapacity(services.repository.getTables(), claimId);
  // A camera shot exists nowhere else, so it is never refused for its size.
  const maxBytes = source === "camera" ? Infinity : MAX_IMPORT_BYTES;
  const stagedFiles: StagedAttachmentFile[] = [];
  const failures: ImportFailure[] = [];

  for (const [index, pickedFile] of pickedFiles.entries()) {
    if (signal?.aborted) break;
    onProgress?.(getItemProgress("Adding", index, pickedFiles.length));
    try {
      if (stagedFiles.length >= capacity) throw new UserError(ATTACHMENT_LIMIT_MESSAGE);
      stagedFiles.push(await stagePickedFile(services, pickedFile, directory, maxBytes));
    } catch (error) {
      const reason = error instanceof UserError ? error.message : UNREADABLE_MESSAGE;
      failures.push({ fileName: pickedFile.name, reason });
    }
  }
  return { stagedFiles, failures };
}

/** Adds every valid file in one update. Aborting `options.signal` keeps the files done so far. */
export function importFiles(
  services: ImportServices,
  request: ImportRequest,
  options: TaskOptions = {},
): Promise<ImportResult> {
  return withTemporaryDirectory(services, async (directory) => {
    const { stagedFiles, failures } = await stageFiles(services, request, directory, options);
    const attachments = stagedFiles.map((file) =>
      createAttachment(services.crypto.createUuid(), request.source, file),
    );
    await services.repository.updateTables(
      (tables) => appendAttachments(tables, request.claimId, attachments),
      stagedFiles,
    );
    return { attachmentIds: attachments.map((attachment) => attachment.id), failures };
  });
}

export function formatImportFailure({ fileName, reason }: ImportFailure): string {
  return `${fileName}: ${reason}`;
}
