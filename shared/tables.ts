import { z } from "zod";
import { attachmentSchema } from "./attachment";
import { claimSchema } from "./claim";
import { noteSchema } from "./note";
import { partySchema } from "./party";
import { reportSchema } from "./report";
import { sketchSchema } from "./sketch";

/** The version of both the data directory and the backup archive. See docs/storage.md. */
export const FORMAT_VERSION = 1;

export const formatHeaderSchema = z.object({ formatVersion: z.int() });

export const tablesSchema = z.object({
  claims: z.array(claimSchema),
  attachments: z.array(attachmentSchema),
  sketches: z.array(sketchSchema),
  parties: z.array(partySchema),
  notes: z.array(noteSchema),
  reports: z.array(reportSchema),
});

export const TABLE_NAMES = tablesSchema.keyof().options;

/** Tables and rows are immutable: change detection and memoisation compare them by identity. */
export type Tables = z.infer<typeof tablesSchema>;
export type TableName = keyof Tables;

export const EMPTY_TABLES: Tables = {
  claims: [],
  attachments: [],
  sketches: [],
  parties: [],
  notes: [],
  reports: [],
};
