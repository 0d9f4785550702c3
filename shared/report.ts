import { z } from "zod";
import { fileUriSchema, idSchema, sha256Schema, shortTextSchema, timestampSchema } from "./fields";

export const signerNameSchema = shortTextSchema.min(1, "Enter the name of the person who signs.");

export const reportSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  reportNumber: z.int().positive(),
  fileUri: fileUriSchema,
  signatureUri: fileUriSchema,
  signerName: signerNameSchema,
  signedAt: timestampSchema,
  includedAttachmentIds: z.array(idSchema),
  /** The label printed for each included attachment id, such as "Photo 7". */
  attachmentLabels: z.record(idSchema, z.string()),
  pageCount: z.int().positive(),
  sizeBytes: z.int().positive(),
  isSealed: z.boolean(),
  /** Digest of the claim's content at signing; a different digest marks the report outdated. */
  contentDigest: sha256Schema,
  createdAt: timestampSchema,
});

export type Report = z.infer<typeof reportSchema>;
