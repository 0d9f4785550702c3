import { createBackupArchive } from "@/lib/backup/create-backup";
import { openBackup } from "@/lib/backup/open-backup";
import { restoreBackup } from "@/lib/backup/restore-backup";
import { createClaim } from "@/lib/claims/claim-commands";
import { getNewClaimFormValues } from "@/lib/claims/claim-form";
import { saveSketch } from "@/lib/drawing/sketch-commands";
import { importFiles } from "@/lib/media/import-files";
import { addNote } from "@/lib/notes/note-commands";
import { addParty, NEW_PARTY_FIELDS } from "@/lib/parties/party-commands";
import { DEFAULT_SELECTION } from "@/lib/report/content";
import { generateReport } from "@/lib/report/generate-report";
import { PrintImageCache } from "@/lib/report/images/print-image-cache";
import { createJpeg, createSignaturePng } from "./images";
import { createPdf } from "./pdf-files";
import { createPickedFile } from "./services";

export const SAMPLE_DRAWING = {
  width: 900,
  height: 675,
  strokes: [
    {
      type: "pen",
      points: [
        [10, 10],
        [200, 90],
      ],
      color: "#111111",
      width: 4,
    },
    { type: "arrow", start: [100, 100], end: [400, 300], color: "#DC2626", width: 9 },
    { type: "label", center: [300, 80], text: "Leak", color: "#DC2626", width: 9 },
  ],
};

export function addClaim(services, values = {}) {
  return createClaim(services, {
    ...getNewClaimFormValues(services),
    title: "Kitchen leak",
    ...values,
  });
}

export async function addAttachment(services, claimId, bytes, name = "IMG_1.jpg") {
  const pickedFiles = [createPickedFile(name, bytes ?? (await createJpeg(80, 60)))];
  const { attachmentIds } = await importFiles(services, {
    claimId,
    source: "gallery",
    pickedFiles,
  });
  return services.repository.getTables().attachments.find((row) => row.id === attachmentIds[0]);
}

export async function addSketch(services, claimId, photo) {
  const background = {
    backgroundAttachmentId: photo?.id ?? null,
    backgroundFileUri: photo?.fileUri ?? null,
  };
  await saveSketch(services, null, {
    claimId,
    sketchId: undefined,
    drawing: SAMPLE_DRAWING,
    background,
  });
  return services.repository.getTables().sketches.at(-1);
}

export async function createReportRequest(services, claimId, selection = {}) {
  await services.files.createDirectory("cache");
  await services.files.writeBytes("cache/signature.png", await createSignaturePng());
  return {
    claimId,
    selection: { ...DEFAULT_SELECTION, ...selection },
    paper: "a4",
    signerName: "Maya Lindqvist",
    signaturePath: "cache/signature.png",
    imageCache: new PrintImageCache(services),
  };
}

export async function addReport(services, claimId, selection) {
  return generateReport(services, await createReportRequest(services, claimId, selection));
}

/** Adds a claim that has a row in every table, and returns its id. */
export async function addFullClaim(services, values) {
  const claimId = await addClaim(services, values);
  await addSketch(services, claimId, await addAttachment(services, claimId));
  await addAttachment(services, claimId, await createPdf(), "Invoice.pdf");
  await addParty(services, claimId, {
    ...NEW_PARTY_FIELDS,
    name: "Jonas Berg",
    email: "jonas@example.com",
  });
  await addNote(services, claimId, { text: "Plumber called", viaVoice: true });
  await addReport(services, claimId);
  return claimId;
}

export async function createBackupBytes(services) {
  return services.files.readBytes(await createBackupArchive(services));
}

export async function restoreFromBytes(services, bytes, mode = "replace") {
  const backup = await openBackup(services, createPickedFile("renamed.bin", bytes));
  return restoreBackup(services, backup, mode);
}
