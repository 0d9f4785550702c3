import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { Printer } from "@/lib/device/printer";
import type { ReportServices } from "@/lib/report/generate-report";
import type { Services } from "@/lib/services";
import { openRepository } from "@/lib/store/open-repository";
import { createNodeDevice } from "./device";

export type NodeServices = ReportServices & Services<"system">;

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

/** Runs `operation` on the production repository in a directory that is deleted afterwards. */
export function withNodeServices<Result>(
  printer: Printer,
  operation: (services: NodeServices) => Promise<Result>,
): Promise<Result> {
  return withSystemTemporaryDirectory(async (directory) => {
    const device = createNodeDevice(directory);
    const { repository } = await openRepository(device);
    return operation({ ...device, printer, repository });
  });
}
