import { collapseWhitespace } from "@/lib/text/normalization";

// Scripts are disabled while printing, so text cannot be measured. These are upper bounds.

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

export const textStyles = {
  title: { fontSize: 19, lineHeight: 25 },
  body: { fontSize: 10, lineHeight: 15 },
  caption: { fontSize: 9, lineHeight: 12.75 },
  small: { fontSize: 8, lineHeight: 12 },
} satisfies Record<string, TextStyle>;

const NARROW_CHARACTER = /[ .,:;'!()filjrt]/;
const REGULAR_CHARACTER = /[a-ln-vx-z0-9"/-]/;
/** Latin, Greek, Cyrillic, Armenian, Hebrew and Arabic end here; Han and emoji lie beyond. */
const LAST_ALPHABETIC_CHARACTER = "\u06ff";

function getMaxWidthInEm(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.45;
  if (REGULAR_CHARACTER.test(character)) return 0.67;
  return character <= LAST_ALPHABETIC_CHARACTER ? 1.02 : 1.3;
}

/** Simulates greedy word wrapping with `overflow-wrap: anywhere`. */
function estimateLineCount(text: string, width: number, style: TextStyle): number {
  const getWidth = (character: string) => getMaxWidthInEm(character) * style.fontSize;
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of collapseWhitespace(text).split(" ")) {
    const characterWidths = Array.from(word, getWidth);
    const wordWidth = characterWidths.reduce((sum, characterWidth) => sum + characterWidth, 0);
    if (wordWidth > remainingWidth) remainingWidth = 0;
    for (const characterWidth of characterWidths) {
      if (characterWidth > remainingWidth) {
        lineCount += 1;
        remainingWidth = width;
      }
      remainingWidth -= characterWidth;
    }
    remainingWidth -= getWidth(" ");
  }
  return lineCount;
}

/** The height of `text` as one paragraph, with its line breaks collapsed. */
export function estimateTextHeight(text: string, width: number, style: TextStyle): number {
  return estimateLineCount(text, width, style) * style.lineHeight;
}

/** Returns `text` as one paragraph, shortened with an ellipsis to at most `maxLineCount` lines. */
export function truncateToLineCount(
  text: string,
  width: number,
  style: TextStyle,
  maxLineCount: number,
): string {
  let result = collapseWhitespace(text);
  const maxCharacterCount = (maxLineCount * width) / (getMaxWidthInEm(" ") * style.fontSize);
  const characters = Array.from(result).slice(0, maxCharacterCount);
  while (estimateLineCount(result, width, style) > maxLineCount) {
    characters.pop();
    result = `${characters.join("").trimEnd()}…`;
  }
  return result;
}
