import type { Tables } from "@/shared/tables";

// A sketch always changes together with its attachment, so `sketches` needs no entry.
export const CLAIM_CHILD_TABLE_NAMES = ["attachments", "parties", "notes", "reports"] as const;

/** Returns the rows, by identity, that are in only one of `before` and `after`. */
function findChangedRows<Row>(before: Row[], after: Row[]): Row[] {
  if (before === after) return [];
  const removedRows = new Set(before);
  const addedRows: Row[] = [];
  for (const row of after) {
    const wasPresent = removedRows.delete(row);
    if (!wasPresent) addedRows.push(row);
  }
  return [...removedRows, ...addedRows];
}

/** Sets `updatedAt` to `timestamp` on each claim whose row or child rows differ from `before`. */
export function refreshUpdatedAt(before: Tables, after: Tables, timestamp: string): Tables {
  const changedClaims = findChangedRows(before.claims, after.claims);
  const changedChildren = CLAIM_CHILD_TABLE_NAMES.flatMap((name) =>
    findChangedRows<{ claimId: string }>(before[name], after[name]),
  );
  const claimIds = new Set([
    ...changedClaims.map((claim) => claim.id),
    ...changedChildren.map((child) => child.claimId),
  ]);
  if (claimIds.size === 0) return after;
  return {
    ...after,
    claims: after.claims.map((claim) =>
      claimIds.has(claim.id) ? { ...claim, updatedAt: timestamp } : claim,
    ),
  };
}
