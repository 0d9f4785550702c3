import type { Size } from "@/lib/device/images";
import type { Locale } from "@/lib/device/system";

// Every length in the report's layout is in points.

export const paperSizes = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type Paper = keyof typeof paperSizes;

export const HORIZONTAL_MARGIN = 42;
export const VERTICAL_MARGIN = 56;

const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getDefaultPaper({ regionCode }: Locale): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? "letter" : "a4";
}

/** The platforms treat print margins differently, so the engine prints only this area. */
export function getContentSize(paper: Paper): Size {
  const { width, height } = paperSizes[paper];
  return { width: width - 2 * HORIZONTAL_MARGIN, height: height - 2 * VERTICAL_MARGIN };
}
