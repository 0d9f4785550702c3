import type { FilePath, FileSystem } from "@/lib/device/files";
import { encodeJson } from "@/lib/files/json";
import { joinPath } from "@/lib/files/paths";
import { TABLE_NAMES, tablesSchema, type TableName, type Tables } from "@/shared/tables";
import { assertReferentialIntegrity } from "./references";

// Keyed by array identity, so that an unchanged table is not serialised again.
const encodedTables = new WeakMap<object, Uint8Array>();

function encodeTable(rows: Tables[TableName]): Uint8Array {
  const bytes = encodedTables.get(rows) ?? encodeJson(rows);
  encodedTables.set(rows, bytes);
  return bytes;
}

export function measureTableBytes(tables: Tables): number {
  return TABLE_NAMES.reduce((sum, name) => sum + encodeTable(tables[name]).length, 0);
}

export function getTableFileName(name: TableName): string {
  return `${name}.json`;
}

export async function writeTableFiles(
  files: FileSystem,
  directory: FilePath,
  tables: Tables,
): Promise<void> {
  await files.createDirectory(directory);
  for (const name of TABLE_NAMES) {
    await files.writeBytes(joinPath(directory, getTableFileName(name)), encodeTable(tables[name]));
  }
}

/** Rejects unless every table in `directory` exists, matches its schema and has valid references. */
export async function readTableFiles(files: FileSystem, directory: FilePath): Promise<Tables> {
  const documents = await Promise.all(
    TABLE_NAMES.map(async (name) => {
      const text = await files.readText(joinPath(directory, getTableFileName(name)));
      return { name, text };
    }),
  );
  const tables = tablesSchema.parse(
    Object.fromEntries(documents.map(({ name, text }) => [name, JSON.parse(text)])),
  );
  assertReferentialIntegrity(tables);
  for (const { name, text } of documents)
    encodedTables.set(tables[name], new TextEncoder().encode(text));
  return tables;
}
