import type { Claim } from "@/shared/claim";

/** Two claim numbers are the same if their keys are equal. */
export function getClaimNumberKey(claimNumber: string): string {
  return claimNumber.trim().normalize("NFKC").toUpperCase();
}

export function isClaimNumberTaken(claimNumber: string, claims: Claim[]): boolean {
  const key = getClaimNumberKey(claimNumber);
  return claims.some((claim) => getClaimNumberKey(claim.claimNumber) === key);
}

/** Returns "YYYY-NNN", where NNN is the highest sequence used in `year`, plus one. */
export function suggestClaimNumber(claims: Claim[], year: number): string {
  const pattern = new RegExp(`^${year}-(\\d{1,15})$`);
  const sequences = claims.map((claim) => Number(pattern.exec(claim.claimNumber)?.[1] ?? 0));
  const nextSequence = Math.max(0, ...sequences) + 1;
  return `${year}-${String(nextSequence).padStart(3, "0")}`;
}
