import { z } from "zod";
import { idSchema, longTextSchema, timestampSchema } from "./fields";

export const noteSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  text: longTextSchema.min(1, "Write or dictate the note first."),
  viaVoice: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const noteFieldsSchema = noteSchema.pick({ text: true, viaVoice: true });

export type Note = z.infer<typeof noteSchema>;
export type NoteFields = z.infer<typeof noteFieldsSchema>;
