import { unzipSync } from "fflate";
import { getClaimFile } from "@/lib/claims/claim-file";
import { createSafeFileName } from "@/lib/export/file-names";
import { shareFiles } from "@/lib/export/share-files";
import { composeMail } from "@/lib/mail/compose-mail";
import {
  getDefaultSelectedIds,
  getSelectedFiles,
  labelAsInReport,
} from "@/lib/mail/mail-attachments";
import { mailFormSchema, parseRecipients } from "@/lib/mail/mail-form";
import { addAttachment, addClaim, addFullClaim, addReport } from "../../support/builders";
import { createMemoryServices } from "../../support/services";

const FORM_VALUES = { recipients: "", subject: "Subject", body: "" };

test.each([
  "a@x.org,b@x.org",
  "a@x.org; b@x.org;",
  " a@x.org \n b@x.org ",
  'Ann Lee <a@x.org>, "Berg, Bo" <b@x.org>',
  "mailto:a@x.org b@x.org A@X.org",
])("%p names two recipients", (text) => {
  expect(parseRecipients(text)).toEqual(["a@x.org", "b@x.org"]);
});

test("an invalid recipient is named", () => {
  const { error } = mailFormSchema.safeParse({
    ...FORM_VALUES,
    recipients: "a@x.org, claims.example.com",
  });

  expect(error.issues[0].message).toBe('"claims.example.com" is not a valid email address.');
});

test("a line break in the subject cannot start a header", () => {
  expect(mailFormSchema.parse({ ...FORM_VALUES, subject: "A\r\nBcc: b@x.org" }).subject).toBe(
    "A Bcc: b@x.org",
  );
});

test.each([
  ["Damage report 2027/01 [A]", "Damage report 2027-01 A.pdf"],
  ["Photo 1 - ../x", "Photo 1 - x.pdf"],
  ["Photo 1 - Ku\u0308che | 厨房", "Photo 1 - Küche 厨房.pdf"],
  ['Photo 1 - <>:"?*%#\u202e\n', "Photo 1.pdf"],
  ["𠮷".repeat(300), `${"𠮷".repeat(60)}.pdf`],
])("file name %# is made safe", (title, expected) => {
  expect(createSafeFileName(title, "pdf")).toBe(expected);
});

test("originals are numbered as in the report, and those it omits come after", async () => {
  const services = createMemoryServices();
  const claimId = await addClaim(services);
  const attachments = [
    await addAttachment(services, claimId),
    await addAttachment(services, claimId),
  ];
  const report = await addReport(services, claimId, { excludedIds: new Set([attachments[0].id]) });

  expect(labelAsInReport(attachments, report).map((item) => item.label)).toEqual([
    "Photo 2",
    "Photo 1",
  ]);
});

describe("with the default selection", () => {
  let services;
  let exportFiles;

  beforeEach(async () => {
    services = createMemoryServices();
    const claimId = await addFullClaim(services, { claimNumber: "2027-001" });
    const claimFile = getClaimFile(services.repository.getTables(), claimId);
    const [report] = claimFile.reports;
    exportFiles = getSelectedFiles(
      claimFile,
      report,
      getDefaultSelectedIds(claimFile.attachments, report),
    );
  });

  test("the mail gets the report and its listed PDF under readable names", async () => {
    await composeMail(services, { values: FORM_VALUES, exportFiles });

    const [{ attachmentPaths }] = services.mailer.composeMail.mock.lastCall;
    expect(attachmentPaths.map((path) => path.split("/").at(-1))).toEqual([
      "Damage report 2027-001.pdf",
      "Document 1 - Invoice.pdf",
    ]);
  });

  test("a missing file stops the mail and is named", async () => {
    await services.files.deleteEntry(`data/${exportFiles[1].fileUri}`);

    await expect(composeMail(services, { values: FORM_VALUES, exportFiles })).rejects.toThrow(
      "Document 1 - Invoice.pdf",
    );
  });

  test("the share sheet gets the files as one zip", async () => {
    await shareFiles(services, exportFiles, "Claim file");

    const [archivePath] = services.sharing.shareFile.mock.lastCall;
    const entries = unzipSync(await services.files.readBytes(archivePath));
    expect(Object.keys(entries)).toEqual(exportFiles.map((file) => file.fileName));
  });
});
