import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { fontSizes } from "@/constants/theme";
import { AppDriver } from "@/dev/automation/app-driver";
import { createPhotoUploads, test } from "./fixtures";
import { drawArrowAndLabel } from "./flows";

const LONG_TEXT =
  "Wasserrohrbruchschadensfolgekostenaufstellung in the ground floor kitchen and the flat below";

/** Scales text as a phone's font setting does, leaving every other length unchanged. */
function createTextScaleCss(scale) {
  const rules = Object.entries(fontSizes).map(
    ([name, [size, lineHeight]]) =>
      `.text-${name} { font-size: calc(${size} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`,
  );
  return rules.join("\n");
}

/** Runs in the page. Lists controls that are under 44 points, and content beyond the window's sides. */
function findLayoutProblems() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement));
  const problems = [];
  const controlSelector = "[role=button], [role=tab], [role=radio], [role=checkbox]";
  for (const element of document.querySelectorAll(
    `main :is(${controlSelector}, input, textarea, [dir=auto])`,
  )) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(controlSelector) && Math.min(width, height) < 43.5)
      problems.push(`too small: ${name}`);
    if ((left < 0 || right > innerWidth + 0.5) && !isInHorizontalScroller(element.parentElement))
      problems.push(`cut off: ${name}`);
  }
  return problems;
}

/** Yields the name of each screen while the app shows it. */
async function* visitScreens(app) {
  await app.getButton("Understood").waitFor();
  yield "disclaimer";
  await app.acceptDisclaimer();
  yield "empty claim list";
  await app.tapButton("New claim");
  await app.tapButton("Save");
  yield "claim editor";
  await app.tapButton(/^Damage type:/);
  yield "option sheet";
  await app.tapRadio("Mains water");
  await app.fillFields({
    "Claim number": "W".repeat(40),
    Title: LONG_TEXT,
    Location: LONG_TEXT,
    Description: LONG_TEXT,
  });
  await app.tapButton("Save");
  await app.getButton("Edit claim").waitFor();
  yield "overview";
  for (const tab of ["Media", "Parties", "Notes"]) {
    await app.openTab(tab);
    yield `empty ${tab}`;
  }
  await app.addNote(LONG_TEXT);
  yield "notes";
  await app.tapButton(/Wasser/);
  yield "note editor";
  await app.tapButton("Back");
  await app.addParty("Responsible party", { Name: LONG_TEXT, Email: "a@example.com" });
  yield "parties";
  await app.tapButton(/Wasser/);
  yield "party editor";
  await app.tapButton("Back");
  await app.addFiles("Choose photo", await createPhotoUploads(4));
  await app.waitForMediaCount(4);
  yield "media";
  await app.tapButton("Photo 2");
  yield "attachment viewer";
  await app.tapButton("Back");
  await app.tapButton("Add");
  await app.tapButton("New sketch");
  await drawArrowAndLabel(app);
  yield "sketch editor";
  await app.tapButton("Save");
  await app.openSignaturePad();
  await app.drawSignature();
  yield "signature pad";
  await app.tapButton("Confirm");
  await app.getButton("Sign again").waitFor();
  yield "report builder";
  await app.generatePdf();
  yield "report preview";
  await app.tapButton("Email");
  yield "email";
  for (let count = 0; count < 3; count += 1) await app.tapButton("Back");
  yield "claim list";
  await app.tapButton("Settings");
  yield "settings";
  await app.tapButton("Delete all data");
  yield "confirmation dialog";
}

for (const { width, height, textScale, colorScheme } of [
  { width: 320, height: 568, textScale: 1, colorScheme: "light" },
  { width: 320, height: 640, textScale: 1.6, colorScheme: "light" },
  { width: 430, height: 932, textScale: 1, colorScheme: "dark" },
]) {
  test(`every screen is accessible at width ${width}, text scale ${textScale}, ${colorScheme}`, async ({
    page,
  }) => {
    test.slow();
    const app = new AppDriver(page);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await app.launchApp();
    await page.addStyleTag({ content: createTextScaleCss(textScale) });

    for await (const screenName of visitScreens(app)) {
      // Disabling animations runs them to their end, so that axe sees the final colours.
      await page.screenshot({
        path: test.info().outputPath(`${screenName}.png`),
        animations: "disabled",
      });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);

      expect
        .soft([...findings, ...(await page.evaluate(findLayoutProblems))], screenName)
        .toEqual([]);
    }
  });
}
