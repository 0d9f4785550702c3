import { createHash } from "node:crypto";
import { expect } from "@playwright/test";
import { expectCleanLayout, expectTruePageNumbers, getHeadings } from "./assertions";
import { createFullInput, test } from "./fixtures";

const SECTION_WORDS = {
  Description: ["floorboards"],
  Cause: ["Corroded"],
  Insurance: ["Northgate", "POL-4471", "REF-88213", "1,500.00", "Insurer"],
  Parties: ["Priya", "Jonas", "Injured party"],
  Notes: ["Plumber", "Dryer"],
  Photos: ["Puddle", "Photo 1"],
  Sketches: ["Floorplan", "Sketch 1"],
  Documents: ["Receipt", "survey.pdf", "Document 1"],
};
const ALL_TITLES = [...Object.keys(SECTION_WORDS), "Signature"];

test("a full report has every section in order", async ({ renderReport }) => {
  const pdf = await renderReport(await createFullInput());

  expect(getHeadings(pdf).map((heading) => heading.title)).toEqual(ALL_TITLES);
  for (const word of Object.values(SECTION_WORDS).flat()) expect(pdf.text).toContain(word);
});

for (const [paper, size] of Object.entries({ a4: [595, 842], letter: [612, 792] })) {
  test(`a full report on ${paper} paper has a clean layout and true page numbers`, async ({
    renderReport,
  }) => {
    const pdf = await renderReport(await createFullInput(), { paper });

    for (const page of pdf.pages) expect([page.width, page.height]).toEqual(size);
    expectTruePageNumbers(pdf);
    expectCleanLayout(pdf);
  });
}

test("the cover summarises the claim and shows the first photo", async ({ renderReport }) => {
  const [cover] = (await renderReport(await createFullInput())).pages;

  for (const text of [
    "Damage report Open",
    "Claim number 2025-001 Report 1",
    "Kitchen leak",
    "Damage type Water",
    "Object Real estate",
    "Date of damage 7 Jan 2025, 15:47",
    "Location 14 Harbour Lane",
    "Insurer Northgate",
    "Policy number POL-4471",
    "Insurer's reference REF-88213",
    "Injured party Jonas Berg",
    "Reported by Maya Lindqvist",
  ]) {
    expect(cover.text).toContain(text);
  }
  expect(cover.images).toMatchObject([{ pixelWidth: 800, pixelHeight: 600 }]);
});

test("every page has the disclaimer, and every page after the cover has the header", async ({
  renderReport,
}) => {
  const { pages } = await renderReport(await createFullInput());

  for (const [index, page] of pages.entries()) {
    expect(page.text).toContain("does not replace insurance, expert or legal advice");
    expect(page.text.includes("Damage report 2025-001 Insurer's reference REF-88213")).toBe(
      index > 0,
    );
  }
});

for (const [title, words] of Object.entries(SECTION_WORDS)) {
  test(`unticking ${title} leaves no trace of it`, async ({ renderReport }) => {
    const excludedSections = new Set([title.toLowerCase()]);
    const pdf = await renderReport(await createFullInput(), { excludedSections });

    const everything = JSON.stringify([pdf.text, pdf.info, pdf.bookmarks]);
    for (const word of [title, ...words]) expect(everything).not.toContain(word);
    expect(pdf.pages[0].images).toHaveLength(title === "Photos" ? 0 : 1);
    expectTruePageNumbers(pdf);
  });
}

test("a claim with only a title gives a cover and a signature page", async ({ renderReport }) => {
  const pdf = await renderReport({});

  expect(getHeadings(pdf)).toEqual([{ title: "Signature", pageNumber: 2 }]);
  expectTruePageNumbers(pdf);
});

test("parties are ordered by role and notes oldest first", async ({ renderReport }) => {
  const pdf = await renderReport(await createFullInput());

  expect(pdf.pages[1].text).toMatch(/Injured party Jonas Berg.*Witness Priya Nair.*Plumber.*Dryer/);
});

test("an imported PDF is listed with its category, caption, size and SHA-256", async ({
  renderReport,
}) => {
  const input = await createFullInput();
  const sha256 = createHash("sha256").update(input.attachments[1].bytes).digest("hex");

  const pdf = await renderReport(input);

  expect(pdf.text).toMatch(
    new RegExp(`Document 2 survey.pdf Findings Expert report · \\d kB .*${sha256}`),
  );
});

test("the signature block is whole on the last page", async ({ renderReport }) => {
  const lastPage = (await renderReport(await createFullInput())).pages.at(-1);

  expect(lastPage.text).toMatch(
    /Signature I declare .* Maya Lindqvist Signed \d+ \w{3} \d{4}, \d\d:\d\d/,
  );
  expect(lastPage.images.at(-1)).toMatchObject({ pixelWidth: 600, pixelHeight: 200 });
});

for (const damageAt of ["2025-01-07T15:47", "2025-01-07 15:47:00-08:00", "2025-01-07T15:47:00Z"]) {
  test(`the damage time ${damageAt} prints as its own clock read`, async ({ renderReport }) => {
    expect((await renderReport({ claim: { damageAt } })).text).toContain("7 Jan 2025, 15:47");
  });
}

test("the file has a title, an author and a language", async ({ renderReport }) => {
  const { info } = await renderReport({});

  expect(info).toMatchObject({
    Title: "Damage report 2025-001",
    Author: "Maya Lindqvist",
    Language: "en",
  });
});
