import { expect } from "@playwright/test";
import { claimTest as test, createPhotoUploads } from "./fixtures";
import { corruptClaimsTable, readStoredFiles } from "./flows";

function getCards(app) {
  return app.getButton(/\d attachments?$/);
}

test.describe("with a second, older claim", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.tapButton("Back");
    await app.tapButton("New claim");
    await app.fillFields({ Title: "Hail", Description: "Café awning" });
    await page.getByLabel("Damage date and time").fill("2020-05-01T10:30");
    await app.tapButton("Save");
    await app.getButton("Create Report").waitFor();
    await app.selectOption("Status", "Settled");
    await app.tapButton("Back");
  });

  test("search finds words in the description", async ({ app }) => {
    await app.fillFields({ "Search claims": "cafe" });

    await expect(getCards(app)).toHaveText([/Hail.*1 May 2020/]);
  });

  test("a search without matches offers to show all claims", async ({ app }) => {
    await app.fillFields({ "Search claims": "zebra" });

    await app.tapButton("Show all claims");

    await expect(getCards(app)).toHaveCount(2);
  });

  test("the status filter shows the claims it counts", async ({ app }) => {
    await app.openTab("Settled 1");

    await expect(getCards(app)).toHaveText([/Hail/]);
  });

  test("the list sorts by last change or by damage date", async ({ app }) => {
    await expect(getCards(app)).toHaveText([/Hail/, /Kitchen leak/]);

    await app.tapButton("Sort");
    await app.tapRadio("Damage date");

    await expect(getCards(app)).toHaveText([/Kitchen leak/, /Hail/]);
  });
});

test.describe("in the Claim Editor", () => {
  test.beforeEach(({ app }) => app.tapButton("Edit claim"));

  test("the damage type preselects the object category", async ({ app }) => {
    await app.selectOption("Damage type", "Vehicle");

    await expect(app.getButton("Object category: Vehicle")).toBeVisible();
  });

  test("a future date shows an error", async ({ app, page }) => {
    await page.getByLabel("Damage date and time").fill("2099-01-01T10:00");

    await expect(app.getText("The damage date cannot be in the future.")).toBeVisible();
  });

  test("an overlong title shows the limit and is not cut", async ({ app }) => {
    await app.fillFields({ Title: "x".repeat(121) });

    await expect(app.getText("Use at most 120 characters.")).toBeVisible();
    await expect(app.getField("Title")).toHaveValue("x".repeat(121));
  });

  test("the deductible is saved in the region's currency", async ({ app }) => {
    await app.fillFields({ Deductible: "1.500,5" });

    await app.tapButton("Save");

    await expect(app.getText("GBP 1,500.50")).toBeVisible();
  });

  test("declining to discard keeps the edit", async ({ app }) => {
    await app.fillFields({ Title: "Edited" });

    await app.tapButton("Cancel");
    await app.tapButton("Keep editing");

    await expect(app.getField("Title")).toHaveValue("Edited");
  });

  test("discarding leaves the claim unchanged", async ({ app, page }) => {
    await app.fillFields({ Title: "Edited" });

    await app.tapButton("Back");
    await app.tapButton("Discard");

    await expect(page.getByRole("heading", { name: "Kitchen leak" })).toBeVisible();
  });

  test("a full disk is reported and the edit stays on screen", async ({ app }) => {
    await app.fillFields({ Title: "Edited" });
    await app.setSimulation({ storage: "full" });

    await app.tapButton("Save");

    await expect(app.getText("storage is full")).toBeVisible();
    await expect(app.getField("Title")).toHaveValue("Edited");
  });
});

test("deleting a claim removes it with its files", async ({ app }) => {
  await app.addFiles("Choose photo", await createPhotoUploads(1));
  await app.waitForMediaCount(1);

  await app.tapButton("Delete claim");
  await app.tapButton("Delete");

  await expect(app.getText("No claims yet")).toBeVisible();
  expect(await readStoredFiles(app, /^(data\/media|cache)/)).toEqual({});
});

test("corrupt data gives an error toast and the last good copy", async ({ app }) => {
  await corruptClaimsTable(app, 1);

  await app.launchApp();

  await expect(app.getText("the last good copy was opened")).toBeVisible();
  await expect(getCards(app)).toHaveText([/Kitchen leak/]);
});

test("unreadable data is set aside only after the user agrees", async ({ app }) => {
  await corruptClaimsTable(app, 2);
  await app.launchApp();

  await app.tapButton("Start with no claims");
  await app.tapButton("Start empty");

  await expect(app.getText("No claims yet")).toBeVisible();
  expect(Object.keys(await readStoredFiles(app, /^data\/corrupt.*claims/))).toHaveLength(2);
});

test("the dev panel loads the sample claims", async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });

  await app.tapButton("Load sample claims");

  await expect(app.getButton(/Burst pipe.*4 attachments/)).toBeVisible();
});
