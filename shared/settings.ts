import { z } from "zod";
import { shortTextSchema, timestampSchema } from "./fields";

/** The settings that the user edits and that a backup carries. */
export const preferencesSchema = z.object({
  reporterName: shortTextSchema,
  defaultEmailMessage: shortTextSchema,
});

export const settingsSchema = preferencesSchema.extend({
  disclaimerAccepted: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  reporterName: "",
  defaultEmailMessage:
    "Hello,\n\nPlease find my damage report attached. Let me know if you need anything else.\n\nKind regards",
  disclaimerAccepted: false,
  lastBackupAt: null,
};
