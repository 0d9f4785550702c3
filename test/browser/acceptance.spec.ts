import { expect } from "@playwright/test";
import { AppDriver } from "@/dev/automation/app-driver";
import { expectTruePageNumbers, getHeadings } from "../report/assertions";
import { inspectSeal } from "../support/seal-verifier";
import { claimTest, createPhotoUploads, createUpload, test } from "./fixtures";
import {
  createReport,
  drawArrowAndLabel,
  expectImageLoaded,
  getComposedMail,
  getSketchPaths,
  openNewSketch,
  readSharedPdf,
  readStoredFiles,
} from "./flows";

// Checks 2, 4, 6 and 8 are functions, because check 12 repeats them offline.

async function checkClaimCreation(app) {
  await app.tapButton("New claim");
  await app.fillFields({ "Claim number": "2025-001", Title: "Kitchen leak" });
  await app.selectOption("Damage type", "Water");
  await app.tapButton("Save");
  await app.getButton("Create Report").waitFor();
  await app.tapButton("Back");

  await expect(app.getButton(/^Water 2025-001 Open Kitchen leak/)).toBeVisible();
}

async function checkPhotoPersistence(app) {
  await app.addFiles("Take photo", await createPhotoUploads(1));
  await expectImageLoaded(app, "Photo 1");

  await app.launchApp();
  await app.openClaim("Kitchen leak");
  await app.openTab("Media");

  await expectImageLoaded(app, "Photo 1");
}

async function checkSketchEditing(app) {
  await openNewSketch(app);
  await drawArrowAndLabel(app);
  await app.tapButton("Save");
  await expectImageLoaded(app, "Sketch 1");

  await app.tapButton("Sketch 1");
  await app.tapButton("Edit sketch");
  await expect(app.getImage("Sketch canvas")).toContainText("Leak here");
  await app.tapRadio("Eraser");
  await app.drawStroke("Sketch canvas", [
    [0.45, 0.35],
    [0.45, 0.6],
  ]);
  await expect(getSketchPaths(app)).toHaveCount(0);
  await app.tapButton("Undo");

  await expect(getSketchPaths(app)).toHaveCount(1);
}

async function checkReport(app) {
  await app.tapButton("Edit claim");
  await app.fillFields({
    Description: "Wet floor",
    Cause: "Burst hose",
    "Insurer name": "Northgate",
  });
  await app.tapButton("Save");
  await app.addFiles("Choose photo", await createPhotoUploads(3));
  await expectImageLoaded(app, "Photo 3");
  await app.addParty("Injured party", { Name: "Jonas Berg" });
  await app.addParty("Witness", { Name: "Priya Nair" });
  await app.addNote("Plumber called");

  await createReport(app);

  const pdf = await readSharedPdf(app);
  expect(getHeadings(pdf).map((heading) => heading.title)).toEqual(
    expect.arrayContaining([
      "Description",
      "Cause",
      "Insurance",
      "Parties",
      "Notes",
      "Photos",
      "Signature",
    ]),
  );
  expect(pdf.text).toMatch(/Kitchen leak.*Jonas Berg.*Priya Nair.*Photo 3.*Maya Lindqvist/);
  expect(pdf.pages[2].images).toMatchObject([{ pixelWidth: 800 }, { pixelWidth: 800 }]);
  expect(pdf.pages.at(-1).images.at(-1).pixelWidth).toBe(1200);
  expectTruePageNumbers(pdf);
}

test("acceptance 1: the disclaimer leads to an empty claim list", async ({ page }) => {
  const app = new AppDriver(page);
  await app.launchApp();
  await expect(app.getText("does not replace insurance, expert or legal advice")).toBeVisible();

  await app.tapButton("Understood");

  await expect(app.getText("No claims yet")).toBeVisible();
});

test("acceptance 2: a new claim appears with the status open", ({ app }) =>
  checkClaimCreation(app));

claimTest("acceptance 3: a duplicate claim number blocks saving", async ({ app }) => {
  await app.tapButton("Back");
  await app.tapButton("New claim");
  await app.fillFields({ "Claim number": "2025-001", Title: "Another" });

  await app.tapButton("Save");

  await expect(app.getField("Claim number")).toBeFocused();
  await expect(app.getText("This claim number is already in use")).toBeVisible();
});

claimTest("acceptance 4: a photo stays after a restart", ({ app }) => checkPhotoPersistence(app));

claimTest(
  "acceptance 5: a denied camera is explained and the gallery still works",
  async ({ app }) => {
    await app.setSimulation({ camera: "denied" });
    await app.openAddMenu();
    await app.tapButton("Take photo");
    await expect(app.getText("does not have permission to use the camera")).toBeVisible();
    await expect(app.getButton("Open settings")).toBeVisible();

    await app.chooseFiles("Choose photo", await createPhotoUploads(1));

    await expectImageLoaded(app, "Photo 1");
  },
);

claimTest("acceptance 6: a saved sketch can be edited and undone", ({ app }) =>
  checkSketchEditing(app),
);

claimTest("acceptance 7: a dictated note is stored with viaVoice", async ({ app }) => {
  await app.setSimulation({ spokenText: "The floor is wet" });
  await app.openTab("Notes");
  await app.tapButton("Add note");

  await app.tapButton("Dictate");
  await expect(app.getField("Note")).toHaveValue("The floor is wet");
  await app.tapButton("Save");

  await expect(app.getText("Dictated")).toBeVisible();
  const notesJson = Object.values(await readStoredFiles(app, /notes\.json$/)).at(-1);
  expect(JSON.parse(notesJson)).toMatchObject([{ text: "The floor is wet", viaVoice: true }]);
});

claimTest("acceptance 8: the report has all sections, the signature and page numbers", ({ app }) =>
  checkReport(app),
);

claimTest("acceptance 9: an empty signature is refused", async ({ app }) => {
  await app.openSignaturePad();

  await app.tapButton("Confirm");

  await expect(app.getText("Please sign")).toBeVisible();
  await expect(app.getImage("Signature pad")).toBeVisible();
});

claimTest("acceptance 10: the mail has the default subject and the report", async ({ app }) => {
  await createReport(app);
  const report = await app.downloadFile("Share");
  await app.tapButton("Back");

  await app.tapButton("Send by Email");
  await app.tapButton("Open mail app");

  await expect(getComposedMail(app)).toContainText("Subject: Damage report 2025-001");
  expect((await app.downloadFile("Damage report 2025-001.pdf")).buffer.equals(report.buffer)).toBe(
    true,
  );
});

claimTest("acceptance 11: two claims and their files return from a backup", async ({ app }) => {
  await createReport(app);
  await app.launchApp();
  await app.createClaim({ Title: "Dented door" });
  await app.addFiles("Choose photo", await createPhotoUploads(2));
  await app.waitForMediaCount(2);
  const expectedMedia = await readStoredFiles(app, /^data\/media/);
  await app.tapButton("Back");
  await app.tapButton("Settings");
  const backup = await app.downloadFile("Create backup");
  await app.tapButton("Delete all data");
  await expect(app.getText("2 claims, 2 attachments and 1 report")).toBeVisible();
  await app.tapButton("Delete everything");
  await app.acceptDisclaimer();
  expect(await readStoredFiles(app, /^(data\/media|cache)/)).toEqual({});

  await app.tapButton("Settings");
  await app.chooseFiles("Restore a backup", createUpload(backup.name, backup.buffer));
  await expect(app.getText("It holds 2 claims")).toBeVisible();
  await app.tapButton("Restore");
  await app.tapButton("OK");
  await app.tapButton("Back");

  await expect(app.getButton(/Dented door.*2 attachments/)).toBeVisible();
  expect(await readStoredFiles(app, /^data\/media/)).toEqual(expectedMedia);
  await app.openClaim("Kitchen leak");
  await app.tapButton(/^Report 1/);
  expect(inspectSeal((await app.downloadFile("Share")).buffer)).toMatchObject({
    hasMatchingDigest: true,
    hasValidSignature: true,
  });
});

test("acceptance 12: checks 2, 4, 6 and 8 succeed offline", async ({ app, page }) => {
  // The page fixture blocks every request but the preview's own; this also reports being offline.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "onLine", { value: false });
    setInterval(() => dispatchEvent(new Event("offline")), 50);
  });
  await app.launchApp();

  await checkClaimCreation(app);
  await app.openClaim("Kitchen leak");
  await checkPhotoPersistence(app);
  await checkSketchEditing(app);
  await app.launchApp();
  await app.openClaim("Kitchen leak");
  await checkReport(app);
});
