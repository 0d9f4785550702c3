import fs from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { getErrorMessage } from "@/lib/errors";
import { PHOTOS_PER_PAGE_OPTIONS } from "@/lib/report/content";
import { formatFileSize } from "@/lib/text/quantities";
import { createReportRequest, generateReportBytes, reportInputSchema } from "../node/report-job";
import { withNodeServices } from "../node/services";
import { ENGINES, withPrinter } from "../print/engines";
import { runCommand } from "./run-command";

const USAGE =
  "Usage: npm run report -- <claim.json> <out.pdf> " +
  "[--engine chromium|webkit] [--paper a4|letter] [--per-page 1|2|4]";

const optionsSchema = z.object({
  engine: z.enum(ENGINES),
  paper: z.enum(["a4", "letter"]),
  "per-page": z.coerce.number().pipe(z.literal(PHOTOS_PER_PAGE_OPTIONS)),
});

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(
      new TextDecoder("utf-8", { fatal: true }).decode(await fs.readFile(filePath)),
    );
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as UTF-8 JSON: ${getErrorMessage(error)}`);
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      engine: { type: "string", default: "chromium" },
      paper: { type: "string", default: "a4" },
      "per-page": { type: "string", default: "2" },
    },
  });
  const [inputPath, outputPath, ...extraArguments] = positionals;
  if (!inputPath || !outputPath || extraArguments.length > 0) throw new Error(USAGE);
  const { engine, paper, "per-page": photosPerPage } = optionsSchema.parse(values);
  const input = reportInputSchema.parse(await readJsonFile(inputPath));

  const bytes = await withPrinter(engine, (printer) =>
    withNodeServices(printer, async (services) => {
      const request = await createReportRequest(services, input, path.dirname(inputPath));
      const selection = { ...request.selection, photosPerPage };
      return generateReportBytes(services, { ...request, paper, selection });
    }),
  );
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await fs.writeFile(outputPath, bytes);
  console.log(`Wrote ${outputPath} (${formatFileSize(bytes.length)})`);
});
