import type { FilePath, FileSystem } from "@/lib/device/files";

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export async function readJson(files: FileSystem, path: FilePath): Promise<unknown> {
  return JSON.parse(await files.readText(path));
}
