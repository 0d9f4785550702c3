import { z } from "zod";
import { attachmentSchema } from "@/shared/attachment";
import { claimFieldsSchema } from "@/shared/claim";
import { noteFieldsSchema } from "@/shared/note";
import { partySchema } from "@/shared/party";

const dateSchema = z
  .string()
  .transform((text) => text.trim().replace(" ", "T"))
  .pipe(
    z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], {
      error: "Use an ISO date, such as 2027-01-07 or 2027-01-07T15:47:00+01:00.",
    }),
  );

/** A claim as a JSON document. Unknown keys are rejected, so that a typo cannot drop a value. */
export const claimInputSchema = z.strictObject({
  claim: claimFieldsSchema
    .extend({
      damageAt: dateSchema,
      deductible: z.union([z.string(), z.number().multipleOf(0.01), z.null()]),
    })
    .partial()
    .strict(),
  parties: z.array(partySchema.omit({ id: true, claimId: true }).partial().strict()).optional(),
  notes: z.array(noteFieldsSchema.partial({ viaVoice: true }).strict()).optional(),
  attachments: z
    .array(
      attachmentSchema
        .pick({ kind: true, caption: true })
        .partial()
        .extend({ file: z.string() })
        .strict(),
    )
    .optional(),
});

export type ClaimInput = z.infer<typeof claimInputSchema>;
