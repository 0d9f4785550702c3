// Exports the Android and iOS bundles, and fails if either contains a module from dev/ or test/.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { withSystemTemporaryDirectory } from "../node/temporary-directory";
import { runExpoCli } from "../server/expo-cli";
import { runCommand } from "./run-command";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PLATFORMS = ["android", "ios"] as const;

// Source maps name each module by its path from the project root, with a leading slash.
const ENTRY_MODULE = "/index.ts";
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJsonFile(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

function exportBundles(outputDirectory: string): Promise<void> {
  return runExpoCli([
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--output-dir",
    outputDirectory,
    "--source-maps",
    // The Hermes compiler has no Linux Arm build, and bytecode does not change the module list.
    "--no-bytecode",
    PROJECT_ROOT,
  ]);
}

async function checkSourceMap(platform: string, sourceMapPath: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(await readJsonFile(sourceMapPath));
  // Otherwise a change in Metro's path format would let every bundle pass.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}.`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

runCommand(() =>
  withSystemTemporaryDirectory(async (outputDirectory) => {
    await exportBundles(outputDirectory);
    const { fileMetadata } = metadataSchema.parse(
      await readJsonFile(path.join(outputDirectory, "metadata.json")),
    );
    for (const platform of PLATFORMS) {
      const sourceMapPath = path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
      await checkSourceMap(platform, sourceMapPath);
    }
  }),
);
