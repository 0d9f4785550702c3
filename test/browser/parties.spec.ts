import { expect } from "@playwright/test";
import { claimTest as test } from "./fixtures";

test.beforeEach(({ app }) => app.addParty("Witness", { Name: "Priya Nair" }));

test("parties are grouped by role", async ({ app, page }) => {
  await app.addParty("Injured party", { Name: "Jonas Berg" });

  await expect(page.getByRole("main")).toContainText(
    /Injured party.*Jonas Berg.*Witness.*Priya Nair/,
  );
});

test("an edited party shows in the list", async ({ app }) => {
  await app.tapButton("Priya Nair");
  await app.selectOption("Role", "Insurer");
  await app.fillFields({ "Policy/reference": "REF-1" });

  await app.tapButton("Save");

  await expect(app.getButton("Priya Nair REF-1")).toBeVisible();
});

test("an invalid email blocks saving", async ({ app }) => {
  await app.tapButton("Priya Nair");
  await app.fillFields({ Email: "priya@" });

  await app.tapButton("Save");

  await expect(app.getText("Enter a valid email address")).toBeVisible();
});

test("a party can be deleted", async ({ app }) => {
  await app.tapButton("Priya Nair");

  await app.tapButton("Delete party");
  await app.tapButton("Delete");

  await expect(app.getText("No parties yet")).toBeVisible();
});
