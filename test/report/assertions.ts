import { expect } from "@playwright/test";

const SIDE_MARGIN = 42;
const VERTICAL_MARGIN = 56;
const HEADING_FONT_SIZE = 13;

export function removeWhitespace(text) {
  return text.replace(/\s/g, "");
}

/** The text items between the header and the footer. */
export function getBodyItems(page) {
  return page.textItems.filter(({ y }) => y > VERTICAL_MARGIN && y < page.height - VERTICAL_MARGIN);
}

/** The text after the cover without headers, footers and whitespace, so that it spans pages. */
export function getFlowedText(pdf) {
  return removeWhitespace(
    pdf.pages
      .slice(1)
      .flatMap(getBodyItems)
      .map((item) => item.text)
      .join(""),
  );
}

function isHeading(item) {
  return Math.abs(item.height - HEADING_FONT_SIZE) < 0.3;
}

export function getHeadings(pdf) {
  return pdf.pages.flatMap((page, index) =>
    page.textItems.filter(isHeading).map((item) => ({ title: item.text, pageNumber: index + 1 })),
  );
}

export function expectTruePageNumbers(pdf) {
  for (const [index, page] of pdf.pages.entries()) {
    expect(page.text.match(/Page \d+ of \d+/g)).toEqual([
      `Page ${index + 1} of ${pdf.pages.length}`,
    ]);
  }
  const headings = getHeadings(pdf);
  const contents = headings.map(({ title, pageNumber }) => `${title}${pageNumber}`).join("");
  expect(removeWhitespace(pdf.pages[0].text)).toContain(`Contents${contents}Claimfolio`);
  expect(pdf.bookmarks).toEqual(expect.arrayContaining(headings));
  for (const { title, pageNumber } of pdf.bookmarks.slice(1)) {
    expect(pdf.pages[pageNumber - 1].text).toMatch(new RegExp(`${title}\\b`));
  }
}

function isOverlapping(first, second) {
  const getOverlap = (start, size) =>
    Math.min(first[start] + first[size], second[start] + second[size]) -
    Math.max(first[start], second[start]);
  return getOverlap("x", "width") > 2 && getOverlap("y", "height") > 2;
}

/** No page is blank, ends in a heading, or has content that is shrunk, overlapping or cut off. */
export function expectCleanLayout(pdf) {
  for (const [index, page] of pdf.pages.entries()) {
    const pageName = `page ${index + 1}`;
    const bodyItems = getBodyItems(page);
    const boxes = [...page.textItems, ...page.images];
    const lowestItem = bodyItems.toSorted((first, second) => first.y - second.y)[0];
    const overlapping = boxes.filter((box) =>
      boxes.some((other) => other !== box && isOverlapping(box, other)),
    );
    const isCutOff = ({ x, y, width }) =>
      x < SIDE_MARGIN - 1 || x + width > page.width - SIDE_MARGIN + 4 || y < VERTICAL_MARGIN - 1;

    expect(bodyItems.length, `body text on ${pageName}`).toBeGreaterThan(0);
    expect(isHeading(lowestItem), `heading at the foot of ${pageName}`).toBe(false);
    expect(
      page.textItems.filter((item) => item.height < 7.9),
      `shrunk text on ${pageName}`,
    ).toEqual([]);
    expect(overlapping, `overlaps on ${pageName}`).toEqual([]);
    expect(
      [...bodyItems, ...page.images].filter(isCutOff),
      `cut-off content on ${pageName}`,
    ).toEqual([]);
  }
}
