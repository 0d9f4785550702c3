import { z } from "zod";
import { createTextSchema, fileUriSchema, idSchema, sha256Schema, timestampSchema } from "./fields";
import { MAX_CAPTION_LENGTH } from "./limits";

export const fileExtensions = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
} as const;

export const attachmentSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  kind: z.enum(["photo", "expert_report", "invoice", "pdf_document", "other_document", "sketch"]),
  fileUri: fileUriSchema,
  originalName: z.string(),
  mimeType: z.enum(["image/jpeg", "image/png", "application/pdf"]),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  capturedAt: timestampSchema,
  /** False when `capturedAt` is only the time of import. */
  hasCameraTime: z.boolean(),
  width: z.int().positive().nullable(),
  height: z.int().positive().nullable(),
  /** Sort key within the claim; gaps are allowed. */
  position: z.int().nonnegative(),
});

export const attachmentFieldsSchema = attachmentSchema.pick({ caption: true, kind: true });

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentFields = z.infer<typeof attachmentFieldsSchema>;
export type AttachmentKind = Attachment["kind"];
export type StoredMimeType = Attachment["mimeType"];
export type ImageMimeType = Exclude<StoredMimeType, "application/pdf">;
export type ImageAttachment = Attachment & {
  mimeType: ImageMimeType;
  width: number;
  height: number;
};

export function isImageAttachment(attachment: Attachment): attachment is ImageAttachment {
  return (
    attachment.mimeType !== "application/pdf" &&
    attachment.width !== null &&
    attachment.height !== null
  );
}
