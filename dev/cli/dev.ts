import { PREVIEW_PROJECT_ROOT, runExpoCli } from "../server/expo-cli";
import { runCommand } from "./run-command";

runCommand(() =>
  runExpoCli(["start", PREVIEW_PROJECT_ROOT, "--localhost", ...process.argv.slice(2)]),
);
