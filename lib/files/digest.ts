import { hex } from "@scure/base";
import type { CryptoProvider } from "@/lib/device/crypto";
import type { FilePath } from "@/lib/device/files";
import type { Services } from "@/lib/services";

export interface FileDigest {
  sizeBytes: number;
  sha256: string;
}

export async function computeSha256Hex(crypto: CryptoProvider, bytes: Uint8Array): Promise<string> {
  return hex.encode(await crypto.computeSha256(bytes));
}

export async function computeFileDigest(
  { files, crypto }: Services<"files" | "crypto">,
  path: FilePath,
): Promise<FileDigest> {
  const bytes = await files.readBytes(path);
  return { sizeBytes: bytes.length, sha256: await computeSha256Hex(crypto, bytes) };
}
