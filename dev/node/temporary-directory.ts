import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

export async function withSystemTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "claimfolio-"));
  try {
    return await operation(directory);
  } finally {
    await fs.rm(directory, { recursive: true, force: true });
  }
}
