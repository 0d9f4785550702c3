import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "@/context/ServicesContext";
import { createClaim, deleteClaim, setClaimStatus, updateClaim } from "@/lib/claims/claim-commands";
import { getClaimFile, type ClaimFile } from "@/lib/claims/claim-file";
import type { ClaimFormValues } from "@/lib/claims/claim-form";
import {
  countAttachmentsByClaim,
  searchClaims,
  sortClaims,
  type ClaimSortKey,
} from "@/lib/claims/claim-list";
import type { ClaimStatus } from "@/shared/claim";
import { useTables } from "./store";
import { useExclusiveMutation } from "./tasks";

export function useClaimList(query: string, sortKey: ClaimSortKey) {
  const { claims, attachments } = useTables();
  const sortedClaims = useMemo(() => sortClaims(claims, sortKey), [claims, sortKey]);
  return {
    matchingClaims: useMemo(() => searchClaims(sortedClaims, query), [sortedClaims, query]),
    attachmentCounts: useMemo(() => countAttachmentsByClaim(attachments), [attachments]),
  };
}

export function useClaimFile(claimId: string): ClaimFile | undefined {
  const tables = useTables();
  return useMemo(() => {
    const hasClaim = tables.claims.some((claim) => claim.id === claimId);
    return hasClaim ? getClaimFile(tables, claimId) : undefined;
  }, [tables, claimId]);
}

/** Updates the claim `claimId`, or creates one. Resolves to the claim's id. */
export function useSaveClaim(claimId: string | undefined) {
  const services = useServices();
  return useExclusiveMutation({
    async mutationFn(values: ClaimFormValues) {
      if (claimId === undefined) return createClaim(services, values);
      await updateClaim(services, claimId, values);
      return claimId;
    },
  });
}

export function useSetClaimStatus(claimId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (status: ClaimStatus) => setClaimStatus(services, claimId, status),
  });
}

export function useDeleteClaim(claimId: string) {
  const services = useServices();
  return useMutation({ mutationFn: () => deleteClaim(services, claimId) });
}
