import { z } from "zod";
import { getTableFileName } from "@/lib/store/table-files";
import { fileUriSchema, sha256Schema, timestampSchema } from "@/shared/fields";
import { preferencesSchema } from "@/shared/settings";
import { FORMAT_VERSION, TABLE_NAMES } from "@/shared/tables";

export const MANIFEST_FILE_NAME = "manifest.json";
export const TABLES_DIRECTORY_NAME = "tables";
export const TABLE_FILE_PATHS = TABLE_NAMES.map(
  (name) => `${TABLES_DIRECTORY_NAME}/${getTableFileName(name)}`,
);

/** See docs/storage.md. Every path is relative to the manifest. */
export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  claimCount: z.int().nonnegative(),
  /** The row count of each table. */
  tables: z.record(z.enum(TABLE_NAMES), z.int().nonnegative()),
  files: z.array(fileUriSchema),
  /** By path, for each table file and each entry of `files`. */
  sha256: z.record(z.string(), sha256Schema),
  settings: preferencesSchema,
});

export type BackupManifest = z.infer<typeof manifestSchema>;
