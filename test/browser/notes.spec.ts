import { expect } from "@playwright/test";
import { claimTest as test } from "./fixtures";

const NOTE_CARD = /\d\d:\d\d The floor$/;

test.beforeEach(({ app }) => app.addNote("The floor"));

test("an edited note shows in the list", async ({ app }) => {
  await app.tapButton(NOTE_CARD);
  await app.fillFields({ Note: "The ceiling" });

  await app.tapButton("Save");

  await expect(app.getButton(/\d\d:\d\d/)).toHaveText([/The ceiling/]);
});

test("a note can be deleted", async ({ app }) => {
  await app.tapButton(NOTE_CARD);

  await app.tapButton("Delete note");
  await app.tapButton("Delete");

  await expect(app.getText("No notes yet")).toBeVisible();
});

test("dictated text lands at the cursor", async ({ app }) => {
  await app.setSimulation({ spokenText: "wet oak" });
  await app.tapButton(NOTE_CARD);
  for (const key of ["Home", "ArrowRight", "ArrowRight", "ArrowRight"])
    await app.getField("Note").press(key);

  await app.tapButton("Dictate");

  await expect(app.getField("Note")).toHaveValue("The wet oak floor");
});

for (const [microphone, reason] of [
  ["denied", "Voice input needs microphone access"],
  ["unavailable", "Voice input unavailable offline on this device"],
]) {
  test(`with the microphone ${microphone}, an info button replaces it`, async ({ app }) => {
    await app.setSimulation({ microphone });
    await app.tapButton(NOTE_CARD);

    await app.tapButton("Why is voice input off?");

    await expect(app.getText(reason)).toBeVisible();
    await expect(app.getButton("Dictate")).toBeHidden();
  });
}
