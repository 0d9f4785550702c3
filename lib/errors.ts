import type { z } from "zod";

/** An error whose `message` is written for the user. */
export class UserError extends Error {}

/** Signals that the user cancelled an operation; never shown. */
export class CancelledError extends Error {}

export function isClassifiedError(error: unknown): boolean {
  return error instanceof UserError || error instanceof CancelledError;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError("signal was aborted");
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  return `Something went wrong. Please try again. (${getErrorMessage(error)})`;
}

/** Runs `operation`, and replaces a technical error with a `UserError` that says `userMessage`. */
export async function explainFailure<Result>(
  userMessage: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isClassifiedError(error) ? error : new UserError(userMessage, { cause: error });
  }
}

/** Parses `input`, or throws the schema's first message as a `UserError`. */
export function parseUserInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
}
