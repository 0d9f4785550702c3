import { explainFailure, UserError } from "@/lib/errors";

function formatMessage(reason: string): string {
  return `This backup cannot be read. ${reason} Your current data has not been changed.`;
}

export function createUnreadableError(reason: string): UserError {
  return new UserError(formatMessage(reason));
}

/** Runs `operation`, and refuses the backup with `reason` if it throws a technical error. */
export function refuseOnFailure<Result>(
  reason: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return explainFailure(formatMessage(reason), operation);
}
