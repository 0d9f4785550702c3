import { setClaimStatus, updateClaim } from "@/lib/claims/claim-commands";
import { getClaimFile } from "@/lib/claims/claim-file";
import { getClaimFormValues } from "@/lib/claims/claim-form";
import { deleteAttachment, updateAttachment } from "@/lib/media/attachment-commands";
import { deleteNote } from "@/lib/notes/note-commands";
import { deleteParty } from "@/lib/parties/party-commands";
import { computeContentDigest } from "@/lib/report/content-digest";
import { DEFAULT_SELECTION } from "@/lib/report/content";
import { estimateReportBytes } from "@/lib/report/images/size-model";
import { planReport } from "@/lib/report/layout/plan";
import { getDefaultPaper } from "@/lib/report/layout/paper";
import { PRINT_TIMEOUT_MS, printHtml } from "@/lib/report/pdf/print";
import { addFullClaim, addReport } from "../../support/builders";
import { createMemoryServices } from "../../support/services";

describe("a claim with a report", () => {
  let services;
  let claimFile;

  beforeEach(async () => {
    services = createMemoryServices();
    const claimId = await addFullClaim(services);
    claimFile = getClaimFile(services.repository.getTables(), claimId);
  });

  async function isReportOutdated() {
    const current = getClaimFile(services.repository.getTables(), claimFile.claim.id);
    return (
      (await computeContentDigest(services.crypto, current)) !== claimFile.reports[0].contentDigest
    );
  }

  test.each(
    Object.entries({
      "a claim field": ({ claim }) =>
        updateClaim(services, claim.id, { ...getClaimFormValues(claim), cause: "Frost" }),
      "a caption": ({ attachments }) =>
        updateAttachment(services, attachments[0].id, { caption: "Wet" }),
      "the parties": ({ parties }) => deleteParty(services, parties[0].id),
      "the notes": ({ notes }) => deleteNote(services, notes[0].id),
    }),
  )("a change to %s outdates the report", async (_name, applyChange) => {
    await applyChange(claimFile);

    expect(await isReportOutdated()).toBe(true);
  });

  test("a change of status does not outdate the report", async () => {
    await setClaimStatus(services, claimFile.claim.id, "reported");

    expect(await isReportOutdated()).toBe(false);
  });

  test("a later report does not outdate the report", async () => {
    await addReport(services, claimFile.claim.id);

    expect(await isReportOutdated()).toBe(false);
  });

  test("300 photos are estimated too large to mail at two a page, but not at four", () => {
    const photo = { ...claimFile.attachments[0], width: 2560, height: 1920, sizeBytes: 850_000 };
    const content = { ...claimFile, attachments: Array(300).fill(photo) };
    const estimateBytes = (photosPerPage) =>
      estimateReportBytes(planReport(content, { ...DEFAULT_SELECTION, photosPerPage }, "a4"));

    expect(estimateBytes(2)).toBeGreaterThan(14_000_000);
    expect(estimateBytes(4)).toBeLessThan(14_000_000);
  });

  test("a deleted attachment is absent from the next report", async () => {
    const [deleted, ...remaining] = claimFile.attachments;
    await deleteAttachment(services, deleted.id);

    const report = await addReport(services, claimFile.claim.id);

    expect(report.includedAttachmentIds).toEqual(remaining.map((attachment) => attachment.id));
  });
});

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["DE", "a4"],
  [null, "a4"],
])("the region %p prints on %s", (regionCode, paper) => {
  expect(getDefaultPaper({ regionCode })).toBe(paper);
});

test("a print call that hangs times out with its cause", async () => {
  jest.useFakeTimers();
  const hangingPrinter = { printToPdf: () => new Promise(() => {}) };

  const printing = printHtml(hangingPrinter, "", { width: 1, height: 1 }).catch(
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  jest.useRealTimers();

  expect(await printing).toContain("Printing the pages took too long");
});
