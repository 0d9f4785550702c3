import type { Size } from "@/lib/device/images";
import type { ReportPlan } from "../layout/plan";
import type { Html } from "./html";

/** Everything that the templates print. */
export interface ReportDocument {
  plan: ReportPlan;
  reportNumber: number;
  signerName: string;
  signedAt: string;
  signature: { dataUri: string; size: Size };
  /** Null for an unsealed report. */
  sealFingerprint: string | null;
}

/**
 * Resolves an image key to a data URI. A key is a figure's label, `COVER_PHOTO_KEY`, or the title
 * of a section, whose heading carries an invisible marker image. Resolve only keys that are printed.
 */
export type ImageResolver = (key: string) => string | undefined;

export const COVER_PHOTO_KEY = "Cover photo";

export interface Section {
  title: string;
  /** The first block contains the heading and cannot break across pages. */
  blocks: Html[];
  /** The labels of the section's figures, for nested bookmarks. */
  figureLabels?: string[];
}

/** An entry of the table of contents and of the bookmarks. */
export interface OutlineEntry {
  title: string;
  /** Counted from 1, including the cover. */
  pageNumber: number;
  children: OutlineEntry[];
}
