import { claimFieldLabels } from "@/constants/labels";
import { omitEmptyValues, type LabelledValue } from "@/lib/text/labelled-values";
import type { Claim } from "@/shared/claim";
import { formatDeductible } from "./amount";

export function getInsuranceDetails(claim: Claim): LabelledValue[] {
  return omitEmptyValues([
    { label: claimFieldLabels.insurerName, value: claim.insurerName },
    { label: claimFieldLabels.policyNumber, value: claim.policyNumber },
    { label: claimFieldLabels.insurerClaimRef, value: claim.insurerClaimRef },
    { label: claimFieldLabels.deductible, value: formatDeductible(claim) },
  ]);
}
