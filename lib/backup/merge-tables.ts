import { getClaimNumberKey } from "@/lib/claims/claim-number";
import { assertReferentialIntegrity, filterClaims } from "@/lib/store/references";
import { collectIds } from "@/lib/store/rows";
import { truncateText } from "@/lib/text/normalization";
import type { Claim } from "@/shared/claim";
import { MAX_CLAIM_NUMBER_LENGTH } from "@/shared/limits";
import type { Tables } from "@/shared/tables";

/** What happened to one claim of the backup. */
export type ClaimOutcome = { claimNumber: string } & (
  { status: "added" | "skipped" } | { status: "renamed"; newClaimNumber: string }
);

function collectNumberKeys(claims: Claim[]): Set<string> {
  return new Set(claims.map((claim) => getClaimNumberKey(claim.claimNumber)));
}

function findUnusedNumber(claimNumber: string, reservedKeys: Set<string>): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const candidate = truncateText(claimNumber, MAX_CLAIM_NUMBER_LENGTH - suffix.length) + suffix;
    if (!reservedKeys.has(getClaimNumberKey(candidate))) return candidate;
  }
}

/** Skips claims whose id exists, and adds a suffix to an incoming number that is taken. */
export function mergeTables(
  current: Tables,
  incoming: Tables,
): { tables: Tables; outcomes: ClaimOutcome[] } {
  const currentIds = collectIds(current.claims);
  const added = filterClaims(incoming, (claimId) => !currentIds.has(claimId));
  const takenKeys = collectNumberKeys(current.claims);
  // A suffixed number must also avoid the incoming claims that have not been added yet.
  const reservedKeys = collectNumberKeys([...current.claims, ...added.claims]);
  const claims = [...current.claims];
  const outcomes: ClaimOutcome[] = [];

  for (const claim of incoming.claims) {
    const { claimNumber } = claim;
    if (currentIds.has(claim.id)) {
      outcomes.push({ status: "skipped", claimNumber });
    } else if (takenKeys.has(getClaimNumberKey(claimNumber))) {
      const newClaimNumber = findUnusedNumber(claimNumber, reservedKeys);
      reservedKeys.add(getClaimNumberKey(newClaimNumber));
      claims.push({ ...claim, claimNumber: newClaimNumber });
      outcomes.push({ status: "renamed", claimNumber, newClaimNumber });
    } else {
      takenKeys.add(getClaimNumberKey(claimNumber));
      claims.push(claim);
      outcomes.push({ status: "added", claimNumber });
    }
  }

  const tables = {
    claims,
    attachments: [...current.attachments, ...added.attachments],
    sketches: [...current.sketches, ...added.sketches],
    parties: [...current.parties, ...added.parties],
    notes: [...current.notes, ...added.notes],
    reports: [...current.reports, ...added.reports],
  };
  assertReferentialIntegrity(tables);
  return { tables, outcomes };
}
