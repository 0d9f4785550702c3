import { expect } from "@playwright/test";
import { claimTest as test, createUpload } from "./fixtures";

test.beforeEach(async ({ app }) => {
  await app.tapButton("Back");
  await app.tapButton("Settings");
});

test("Settings shows when the last backup was created", async ({ app }) => {
  await app.downloadFile("Save to folder");

  await expect(app.getText(/Last backup created \d+ \w{3} \d{4}/)).toBeVisible();
});

test("merging lists the claims that were skipped", async ({ app, page }) => {
  const { name, buffer } = await app.downloadFile("Create backup");
  await app.chooseFiles("Restore a backup", createUpload(name, buffer));

  await app.tapButton("Merge");

  await expect(page.getByRole("dialog", { name: "Backup restored" })).toContainText(
    /Skipped.*2025-001/,
  );
});

test("a truncated archive is refused", async ({ app }) => {
  const { name, buffer } = await app.downloadFile("Create backup");

  await app.chooseFiles("Restore a backup", createUpload(name, buffer.subarray(0, 400)));

  await expect(app.getText("This backup cannot be read")).toBeVisible();
});

test("replacing removes a claim that is not in the backup", async ({ app }) => {
  const { name, buffer } = await app.downloadFile("Create backup");
  await app.tapButton("Back");
  await app.createClaim({ Title: "Later claim" });
  await app.tapButton("Back");
  await app.tapButton("Settings");
  await app.chooseFiles("Restore a backup", createUpload(name, buffer));

  await app.tapButton("Replace");
  await app.tapButton("OK");
  await app.tapButton("Back");

  await expect(app.getButton(/attachments$/)).toHaveText([/Kitchen leak/]);
});
