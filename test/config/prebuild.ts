import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
const AUTOLINKING_CLI_PATH = require.resolve("expo/bin/autolinking");
const CONFIG_INPUTS = [
  "app.config.ts",
  "assets/images",
  "constants",
  "device",
  "package.json",
  "plugins",
];

function runCli(args: string[], cwd: string, appVariant?: string): string {
  return execFileSync(process.execPath, args, {
    cwd,
    env: {
      ...process.env,
      APP_VARIANT: appVariant,
      CI: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
    },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Generates android/ and ios/ in a temporary copy of the project, and returns its directory. */
export function generateNativeProjects(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "claimfolio-prebuild-"));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  runCli([EXPO_CLI_PATH, "prebuild", "--no-install"], outputDirectory);
  return outputDirectory;
}

/** Returns Info.plist as the config plugins generate it. */
export function introspectInfoPlist(appVariant?: string): Record<string, unknown> {
  const output = runCli(
    [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"],
    PROJECT_ROOT,
    appVariant,
  );
  return JSON.parse(output).ios.infoPlist;
}

/** Returns the Gradle project directory of every autolinked Expo and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runCli([AUTOLINKING_CLI_PATH, command, "--platform", "android", "--json"], PROJECT_ROOT),
    );
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking("resolve").modules;
  const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking("react-native-config").dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
