import { z } from "zod";
import { getErrorMessage } from "@/lib/errors";

/** Runs a command's `main`, and turns a failure into a message and exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error));
    process.exitCode = 1;
  });
}
