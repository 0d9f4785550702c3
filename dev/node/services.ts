import type { Printer } from "@/lib/device/printer";
import type { ReportServices } from "@/lib/report/generate-report";
import type { Services } from "@/lib/services";
import { openRepository } from "@/lib/store/open-repository";
import { createNodeDevice } from "./device";
import { withSystemTemporaryDirectory } from "./temporary-directory";

export type NodeServices = ReportServices & Services<"system">;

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
