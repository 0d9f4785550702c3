import { expect } from "@playwright/test";
import { createJpeg } from "../support/images";
import {
  expectCleanLayout,
  expectTruePageNumbers,
  getBodyItems,
  getFlowedText,
  getHeadings,
  removeWhitespace,
} from "./assertions";
import { test } from "./fixtures";

/** Numbered words, so that a lost or repeated line changes the text. */
function createWords(prefix, length) {
  const words = Array.from({ length }, (_, index) => `${prefix}${index}`);
  return words.join(" ").slice(0, length).trim();
}

/** Fills every field to its limit with `createText(prefix, length)`. */
async function createLimitInput(createText, longTextLength) {
  const createFields = (names) =>
    Object.fromEntries(names.map((name) => [name, createText(name, 500)]));
  const sizes = [
    [800, 600],
    [600, 800],
    [700, 700],
    [600, 800],
  ];
  return {
    claim: {
      claimNumber: createText("N", 40),
      title: createText("T", 120),
      description: createText("D", longTextLength),
      cause: createText("C", longTextLength),
      ...createFields(["location", "insurerName", "policyNumber", "insurerClaimRef"]),
    },
    parties: [
      {
        role: "injured",
        ...createFields(["name", "company", "phone", "address", "reference", "notes"]),
      },
    ],
    notes: [{ text: createText("M", longTextLength) }],
    attachments: await Promise.all(
      sizes.map(async (size, index) => ({
        bytes: await createJpeg(...size),
        caption: createText(`P${index}x`, 300),
      })),
    ),
    signerName: createText("S", 500),
  };
}

function expectEveryValuePrinted(pdf, input) {
  const { claimNumber, title, ...details } = input.claim;
  const { role, ...party } = input.parties[0];
  const captions = input.attachments.map((attachment) => attachment.caption);
  const values = [
    ...Object.values({ ...details, ...party }),
    ...captions,
    input.notes[0].text,
    input.signerName,
  ];
  const flowedText = getFlowedText(pdf);

  expect(
    values
      .filter((value) => !flowedText.includes(removeWhitespace(value)))
      .map((value) => value.slice(0, 20)),
  ).toEqual([]);
  expect(removeWhitespace(pdf.pages[0].text)).toContain(removeWhitespace(claimNumber));
  expect(removeWhitespace(pdf.pages[0].text)).toContain(removeWhitespace(title));
}

const LIMIT_CASES = [
  { name: "words", createText: createWords, longTextLength: 50_000 },
  {
    name: "one unbroken wide word",
    createText: (prefix, length) => prefix.padEnd(length, "W"),
    longTextLength: 2000,
  },
  {
    name: "full-width characters @system",
    createText: (prefix, length) => prefix.padEnd(length, "漏"),
    longTextLength: 2000,
  },
];

for (const { name, createText, longTextLength } of LIMIT_CASES) {
  for (const options of [
    { paper: "a4", photosPerPage: 2 },
    { paper: "letter", photosPerPage: 4 },
  ]) {
    test(`every field at its limit prints whole on ${options.paper}: ${name}`, async ({
      renderReport,
    }) => {
      const input = await createLimitInput(createText, longTextLength);

      const pdf = await renderReport(input, options);

      expectEveryValuePrinted(pdf, input);
      expect(getHeadings(pdf)[0].pageNumber).toBe(2);
      expect(
        getBodyItems(pdf.pages[0])
          .map((item) => item.text)
          .join(" "),
      ).toContain("Reported by");
      expect(new Set(pdf.figures.map((figure) => figure.page)).size).toBe(
        4 / options.photosPerPage,
      );
      expectTruePageNumbers(pdf);
      expectCleanLayout(pdf);
    });
  }
}

test("many parties and notes flow over pages without loss", async ({ renderReport }) => {
  const parties = Array.from({ length: 40 }, (_, index) => ({
    role: "witness",
    name: `Person${index}x`,
    address: "High Street\nTown",
  }));
  const notes = Array.from({ length: 60 }, (_, index) => ({
    text: createWords(`n${index}w`, 20 + index * 17),
  }));

  const pdf = await renderReport({ parties, notes });

  const flowedText = getFlowedText(pdf);
  for (const { name } of parties) expect(flowedText).toContain(name);
  for (const { text } of notes) expect(flowedText).toContain(removeWhitespace(text));
  expectTruePageNumbers(pdf);
  expectCleanLayout(pdf);
});

for (const lineCount of [39, 41, 43, 45, 46]) {
  test(`a heading after ${lineCount} lines stays with its text`, async ({ renderReport }) => {
    const description = Array(lineCount).fill("line").join("\n");

    const pdf = await renderReport({ claim: { description, cause: createWords("c", 600) } });

    const { pageNumber } = getHeadings(pdf).find((heading) => heading.title === "Cause");
    expect(pdf.pages[pageNumber - 1].text).toContain("c0 c1");
    expectTruePageNumbers(pdf);
  });
}

test("line breaks are kept", async ({ renderReport }) => {
  const pdf = await renderReport({ claim: { description: "one\r\ntwo\n\nthree" } });

  const [one, two, three] = ["one", "two", "three"].map(
    (text) => pdf.pages[1].textItems.find((item) => item.text === text).y,
  );
  expect([Math.round(one - two), Math.round(two - three)]).toEqual([15, 30]);
});

test("a long run of blank lines leaves no blank page", async ({ renderReport }) => {
  const pdf = await renderReport({ claim: { description: `start${"\n".repeat(300)}end` } });

  expect(pdf.pages).toHaveLength(2);
});

test("markup and replacement patterns print as typed", async ({ renderReport }) => {
  const text = `<b>&amp; $& </style> "\${x}" <img src=x>`;
  const input = {
    claim: { claimNumber: text, description: text },
    attachments: [{ bytes: await createJpeg(), caption: text }],
  };

  const { pages } = await renderReport(input);

  expect(pages[0].text).toContain(`Claim number ${text}`);
  expect(pages[1].text).toContain(`Description ${text}`);
  expect(pages[2].text.split(text)).toHaveLength(3);
});

const SCRIPT_SAMPLES = {
  "accented Latin": "Łódź-Größe-Ñandú",
  Cyrillic: "Затопило",
  Arabic: "تسرب",
  Hebrew: "נזילה",
  Chinese: "厨房漏",
  emoji: "🚗💧",
};

for (const [script, text] of Object.entries(SCRIPT_SAMPLES)) {
  test(`${script} text is selectable in the claim number and the body @system`, async ({
    renderReport,
  }) => {
    const pdf = await renderReport({ claim: { claimNumber: text, description: text } });

    // pdf.js returns some right-to-left runs in visual order.
    const pattern = new RegExp(`${text}|${[...text].reverse().join("")}`);
    expect(removeWhitespace(pdf.pages[0].text.normalize("NFKC"))).toMatch(pattern);
    expect(getFlowedText(pdf).normalize("NFKC")).toMatch(pattern);
  });
}

test("a right-to-left line starts at the right margin @system", async ({ renderReport }) => {
  const page = (await renderReport({ claim: { description: "נזילה במטבח" } })).pages[1];

  const rightEdges = page.textItems
    .filter((item) => /[א-ת]/.test(item.text))
    .map((item) => item.x + item.width);
  expect(Math.max(...rightEdges)).toBeCloseTo(page.width - 42, -1);
});
