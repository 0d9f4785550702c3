import { z } from "zod";
import type { Locale } from "@/lib/device/system";
import type { Services } from "@/lib/services";
import { createTimestamp } from "@/lib/time/timestamps";
import {
  claimFieldsSchema,
  type Claim,
  type DamageType,
  type ObjectCategory,
} from "@/shared/claim";
import { parseAmount } from "./amount";
import { isClaimNumberTaken, suggestClaimNumber } from "./claim-number";

const FALLBACK_CURRENCY = "EUR";

/** The rules for the claim `claimId`, or for a new claim. Both the form and the commands use it. */
export function createClaimFormSchema(claims: Claim[], locale: Locale, claimId?: string) {
  const { claimNumber, damageAt } = claimFieldsSchema.shape;
  const otherClaims = claims.filter((claim) => claim.id !== claimId);
  return claimFieldsSchema.extend({
    claimNumber: claimNumber.refine(
      (value) => !isClaimNumberTaken(value, otherClaims),
      "This claim number is already in use. Each claim needs a unique number.",
    ),
    damageAt: damageAt.refine(
      (value) => Date.parse(value) <= Date.now(),
      "The damage date cannot be in the future.",
    ),
    deductible: z.string().transform((value, context) => {
      const result = parseAmount(value, locale.groupingSeparator);
      if ("amount" in result) return result.amount;
      context.addIssue({ code: "custom", message: result.error });
      return z.NEVER;
    }),
  });
}

export type ClaimFormValues = z.input<ReturnType<typeof createClaimFormSchema>>;

export function getDefaultObjectCategory(damageType: DamageType): ObjectCategory {
  if (damageType === "vehicle") return "vehicle";
  if (damageType === "contents") return "household";
  return "real_estate";
}

export function getNewClaimFormValues({
  repository,
  system,
}: Services<"repository" | "system">): ClaimFormValues {
  const now = new Date();
  return {
    claimNumber: suggestClaimNumber(repository.getTables().claims, now.getFullYear()),
    title: "",
    damageType: "water",
    objectCategory: getDefaultObjectCategory("water"),
    cause: "",
    damageAt: createTimestamp(now),
    location: "",
    description: "",
    status: "open",
    insurerName: "",
    policyNumber: "",
    insurerClaimRef: "",
    deductible: "",
    currency: system.getLocale().currencyCode ?? FALLBACK_CURRENCY,
  };
}

export function getClaimFormValues(claim: Claim): ClaimFormValues {
  return { ...claimFieldsSchema.parse(claim), deductible: claim.deductible ?? "" };
}
