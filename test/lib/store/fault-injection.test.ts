import { deleteClaim } from "@/lib/claims/claim-commands";
import { importFiles } from "@/lib/media/import-files";
import { addNote } from "@/lib/notes/note-commands";
import { generateReport } from "@/lib/report/generate-report";
import { collectFileUris } from "@/lib/store/references";
import {
  addFullClaim,
  addSketch,
  createBackupBytes,
  createReportRequest,
  restoreFromBytes,
} from "../../support/builders";
import { createJpeg } from "../../support/images";
import {
  cloneDevice,
  createPickedFile,
  openFileServices,
  readFileTree,
} from "../../support/services";

const WRITING_METHODS = ["createDirectory", "writeBytes", "copyFile", "copyPickedFile"];
const MUTATING_METHODS = [...WRITING_METHODS, "moveEntry", "deleteEntry"];

// After a crash nothing runs, cleanup included. On a full disk, renaming and deleting still work.
const FAILING_METHODS = { "a crash": MUTATING_METHODS, "a full disk": WRITING_METHODS };

/** Makes call number `failureIndex`, and each later one, fail. A failing write stores half its bytes. */
function injectFault(files, methods, failureIndex) {
  const original = { ...files };
  let callCount = 0;
  for (const method of methods) {
    files[method] = async (path, data) => {
      callCount += 1;
      if (callCount <= failureIndex) return original[method](path, data);
      const isFirstFailure = callCount === failureIndex + 1;
      if (isFirstFailure && method === "writeBytes")
        await original.writeBytes(path, data.subarray(0, data.length / 2));
      throw new Error(`injected failure in ${method}`);
    };
  }
  const hasFailed = () => callCount > failureIndex;
  files.getFreeBytes = async () => (hasFailed() ? 0 : original.getFreeBytes());
  return { hasFailed, removeFault: () => Object.assign(files, original) };
}

/** Ids and times differ between runs, so states are compared by titles and row counts. */
function summarizeTables(tables) {
  return {
    titles: tables.claims.map((claim) => claim.title),
    rowCounts: Object.values(tables).map((rows) => rows.length),
  };
}

let template;
let claimId;
let backupBytes;
let pickedFiles;

beforeAll(async () => {
  template = await openFileServices();
  claimId = await addFullClaim(template, { title: "Current" });
  const otherDevice = await openFileServices();
  await addFullClaim(otherDevice, { title: "From backup" });
  backupBytes = await createBackupBytes(otherDevice);
  pickedFiles = [
    createPickedFile("a.jpg", await createJpeg(80, 60)),
    createPickedFile("b.jpg", await createJpeg(60, 80)),
  ];
});

const OPERATIONS = {
  "a save": (services) => addNote(services, claimId, { text: "New", viaVoice: false }),
  "an import": (services) => importFiles(services, { claimId, source: "gallery", pickedFiles }),
  "a sketch": (services) => addSketch(services, claimId),
  "a cascade delete": (services) => deleteClaim(services, claimId),
  "a report": (services, reportRequest) => generateReport(services, reportRequest),
  "a restore": (services) => restoreFromBytes(services, backupBytes, "replace"),
  "a merge": (services) => restoreFromBytes(services, backupBytes, "merge"),
};

async function runWithFault(operation, methods, failureIndex) {
  const services = await openFileServices(cloneDevice(template.rootDirectory));
  const reportRequest = await createReportRequest(services, claimId);
  const { hasFailed, removeFault } = injectFault(services.files, methods, failureIndex);
  const error = await operation(services, reportRequest).then(
    () => null,
    (reason) => reason,
  );
  removeFault();
  const restarted = await openFileServices(services);
  await restarted.repository.deleteOrphanedFiles();
  return {
    restarted,
    error,
    hasFailed: hasFailed(),
    tablesInMemory: services.repository.getTables(),
  };
}

describe.each(Object.entries(OPERATIONS))("%s", (_operationName, operation) => {
  describe.each(Object.entries(FAILING_METHODS))(
    "stopped by %s at each file operation",
    (faultName, methods) => {
      const runs = [];

      beforeAll(async () => {
        do runs.push(await runWithFault(operation, methods, runs.length));
        while (runs.at(-1).hasFailed);
      });

      test("leaves wholly the old or wholly the new tables", () => {
        const oldTables = template.repository.getTables();
        const newSummary = summarizeTables(runs.at(-1).tablesInMemory);
        expect(runs.length).toBeGreaterThan(5);
        expect(newSummary).not.toEqual(summarizeTables(oldTables));

        for (const { restarted, tablesInMemory } of runs) {
          const tables = restarted.repository.getTables();
          expect(restarted.status).toBe("intact");
          expect(tables).toEqual(tablesInMemory);
          expect([summarizeTables(oldTables), newSummary]).toContainEqual(summarizeTables(tables));
        }
      });

      test("leaves exactly the files that the rows reference, each complete", () => {
        for (const { restarted } of runs) {
          const tables = restarted.repository.getTables();
          const files = readFileTree(restarted, "data/media");
          expect(new Set(Object.keys(files).map((name) => `media/${name}`))).toEqual(
            collectFileUris(tables),
          );
          for (const { fileUri, sizeBytes } of [...tables.attachments, ...tables.reports]) {
            expect(files[fileUri.replace("media/", "")]).toHaveLength(sizeBytes);
          }
        }
      });

      if (faultName === "a full disk") {
        test("reports that the storage is full", () => {
          const messages = new Set(runs.filter((run) => run.error).map((run) => run.error.message));

          expect([...messages]).toEqual([
            "Your device's storage is full. Free some space and try again.",
          ]);
        });
      }
    },
  );
});
