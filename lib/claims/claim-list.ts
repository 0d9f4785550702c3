import type { Attachment } from "@/shared/attachment";
import type { Claim } from "@/shared/claim";

export type ClaimSortKey = "updatedAt" | "damageAt";

// Characters that Unicode decomposition leaves unchanged, but that people type without the mark.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "’": "'",
};

function foldCaseAndAccents(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ς/g, "σ")
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

// Keyed by row identity, so that each description is folded once and not on every keystroke.
const searchTexts = new WeakMap<Claim, string>();

function getSearchText(claim: Claim): string {
  const text =
    searchTexts.get(claim) ??
    foldCaseAndAccents([claim.claimNumber, claim.title, claim.description].join("\n"));
  searchTexts.set(claim, text);
  return text;
}

/** Returns the claims whose number, title or description contain every word of `query`. */
export function searchClaims(claims: Claim[], query: string): Claim[] {
  const terms = foldCaseAndAccents(query).split(/\s+/).filter(Boolean);
  return claims.filter((claim) => terms.every((term) => getSearchText(claim).includes(term)));
}

/** Sorts newest first. */
export function sortClaims(claims: Claim[], sortKey: ClaimSortKey): Claim[] {
  return claims
    .map((claim) => ({ claim, time: Date.parse(claim[sortKey]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ claim }) => claim);
}

export function countAttachmentsByClaim(attachments: Attachment[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { claimId } of attachments) counts.set(claimId, (counts.get(claimId) ?? 0) + 1);
  return counts;
}
