import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const PREVIEW_PROJECT_ROOT = path.dirname(__dirname);

/** Runs the Expo CLI offline and without telemetry. Rejects if it exits with an error code. */
export async function runExpoCli(cliArguments: string[]): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
  const stopChild = () => child.kill();
  process.once("SIGTERM", stopChild);
  const [exitCode] = await once(child, "exit");
  process.off("SIGTERM", stopChild);
  if (exitCode) throw new Error(`expo ${cliArguments[0]} exited with code ${exitCode}`);
}
