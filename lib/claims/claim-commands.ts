import { parseUserInput } from "@/lib/errors";
import type { Services } from "@/lib/services";
import { filterClaims } from "@/lib/store/references";
import { updateRow } from "@/lib/store/rows";
import { createTimestamp } from "@/lib/time/timestamps";
import type { ClaimStatus } from "@/shared/claim";
import { createClaimFormSchema, type ClaimFormValues } from "./claim-form";

// Validation runs inside each update, so that concurrent saves cannot take the same number.

/** Returns the new claim's id. */
export async function createClaim(
  { repository, system, crypto }: Services<"repository" | "system" | "crypto">,
  values: ClaimFormValues,
): Promise<string> {
  const id = crypto.createUuid();
  const createdAt = createTimestamp();
  await repository.updateTables((tables) => {
    const fields = parseUserInput(createClaimFormSchema(tables.claims, system.getLocale()), values);
    const claim = { id, ...fields, lastReportNumber: 0, createdAt, updatedAt: createdAt };
    return { ...tables, claims: [...tables.claims, claim] };
  });
  return id;
}

export function updateClaim(
  { repository, system }: Services<"repository" | "system">,
  claimId: string,
  values: ClaimFormValues,
): Promise<void> {
  return repository.updateTables((tables) => {
    const schema = createClaimFormSchema(tables.claims, system.getLocale(), claimId);
    return { ...tables, claims: updateRow(tables.claims, claimId, parseUserInput(schema, values)) };
  });
}

export function setClaimStatus(
  { repository }: Services<"repository">,
  claimId: string,
  status: ClaimStatus,
): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    claims: updateRow(tables.claims, claimId, { status }),
  }));
}

export function deleteClaim(
  { repository }: Services<"repository">,
  claimId: string,
): Promise<void> {
  return repository.updateTables((tables) => filterClaims(tables, (id) => id !== claimId));
}
