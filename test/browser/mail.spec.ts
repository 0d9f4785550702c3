import { expect } from "@playwright/test";
import { unzipSync } from "fflate";
import { createLargePdf } from "../support/pdf-files";
import { claimTest as test, createPhotoUploads, createUpload } from "./fixtures";
import { createReport, getComposedMail } from "./flows";

async function selectCompleteFile({ page }) {
  await page.getByRole("switch", { name: "Complete claim file" }).check();
}

test("without a report, the sheet offers to create one", async ({ app }) => {
  await app.tapButton("Send by Email");
  await expect(app.getText("This claim has no report yet.")).toBeVisible();

  await app.tapButton("Create Report");

  await expect(app.getField("Reporter name")).toBeVisible();
});

test("an outdated report is pointed out", async ({ app }) => {
  await createReport(app);
  await app.tapButton("Back");
  await app.addNote("More damage found");

  await app.tapButton("Send by Email");

  await expect(app.getText("Report 1 is outdated")).toBeVisible();
});

test("a party's chip adds its address to the typed recipients", async ({ app }) => {
  await app.addParty("Insurer", { Company: "Northgate", Email: "claims@example.com" });
  await app.tapButton("Send by Email");
  await app.fillFields({ Recipients: "a@example.com; b@example.com" });

  await app.getCheckbox(/Northgate/).click();
  await app.tapButton("Open mail app");

  await expect(getComposedMail(app)).toContainText(
    "To: a@example.com, b@example.com, claims@example.com",
  );
});

test("the message defaults to the one in Settings", async ({ app }) => {
  await app.tapButton("Back");
  await app.tapButton("Settings");
  await app.fillFields({ "Default email message": "Dear team" });
  await app.tapButton("Save");
  await app.getText("Settings saved.").waitFor();
  await app.launchApp();
  await app.openClaim("Kitchen leak");

  await app.tapButton("Send by Email");

  await expect(app.getField("Message")).toHaveValue("Dear team");
});

test("more than 20 MB of attachments gives a warning", async ({ app }) => {
  await app.addFiles("Import file", createUpload("scan.pdf", await createLargePdf(21_000_000)));
  await app.waitForMediaCount(1);
  await app.tapButton("Send by Email");

  await selectCompleteFile(app);

  await expect(app.getText(/exceed 20 MB.*leaving out the originals/)).toBeVisible();
});

test("without a mail account, the complete file is shared as one zip", async ({ app }) => {
  await app.setSimulation({ mailAccount: "missing" });
  await app.addFiles("Choose photo", await createPhotoUploads(2));
  await app.waitForMediaCount(2);
  await createReport(app);
  await app.tapButton("Email");
  await selectCompleteFile(app);
  await app.tapButton("Open mail app");

  const { buffer } = await app.downloadFile("Share instead");

  expect(Object.keys(unzipSync(buffer))).toEqual([
    "Damage report 2025-001.pdf",
    "Photo 1.jpg",
    "Photo 2.jpg",
  ]);
});
