import { UserError } from "@/lib/errors";
import type { Services } from "@/lib/services";
import type { StagedFile } from "@/lib/store/repository";
import { deleteRow, getRow, updateRow } from "@/lib/store/rows";
import type { Report } from "@/shared/report";

export function addReport(
  { repository }: Services<"repository">,
  report: Report,
  stagedFiles: StagedFile[],
): Promise<void> {
  const { claimId, reportNumber } = report;
  return repository.updateTables((tables) => {
    if (getRow(tables.claims, claimId).lastReportNumber >= reportNumber) {
      throw new UserError(`Report ${reportNumber} has just been created already.`);
    }
    return {
      ...tables,
      claims: updateRow(tables.claims, claimId, { lastReportNumber: reportNumber }),
      reports: [...tables.reports, report],
    };
  }, stagedFiles);
}

export function deleteReport(
  { repository }: Services<"repository">,
  reportId: string,
): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    reports: deleteRow(tables.reports, reportId),
  }));
}
