import { collapseWhitespace } from "@/lib/text/normalization";
import type { Claim } from "@/shared/claim";

/** The PDF's title, the stem of its file name and the default mail subject. */
export function getReportTitle(claim: Claim): string {
  return `Damage report ${collapseWhitespace(claim.claimNumber)}`;
}
