import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  longTextSchema,
  shortTextSchema,
  timestampSchema,
} from "./fields";
import { MAX_CLAIM_NUMBER_LENGTH, MAX_TITLE_LENGTH } from "./limits";

export const DAMAGE_TYPES = [
  "water",
  "mains_water",
  "storm",
  "hail",
  "fire",
  "building",
  "vehicle",
  "glass",
  "contents",
  "liability",
  "insurance",
  "other",
] as const;
export const OBJECT_CATEGORIES = ["real_estate", "vehicle", "household", "inventory"] as const;
export const CLAIM_STATUSES = ["open", "in_progress", "reported", "settled", "closed"] as const;

export const claimSchema = z.object({
  id: idSchema,
  claimNumber: createTextSchema(MAX_CLAIM_NUMBER_LENGTH).min(1, "Enter a claim number."),
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, "Enter a title."),
  damageType: z.enum(DAMAGE_TYPES),
  objectCategory: z.enum(OBJECT_CATEGORIES),
  cause: longTextSchema,
  damageAt: timestampSchema,
  location: shortTextSchema,
  description: longTextSchema,
  status: z.enum(CLAIM_STATUSES),
  insurerName: shortTextSchema,
  policyNumber: shortTextSchema,
  insurerClaimRef: shortTextSchema,
  /** A decimal string such as "1500.00"; binary floating point cannot hold cents exactly. */
  deductible: z
    .string()
    .regex(/^\d+\.\d{2}$/)
    .nullable(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "Use a three-letter code, such as EUR."),
  /** Report numbers are never reused, even after the report is deleted. */
  lastReportNumber: z.int().nonnegative(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const claimFieldsSchema = claimSchema.omit({
  id: true,
  lastReportNumber: true,
  createdAt: true,
  updatedAt: true,
});

export type Claim = z.infer<typeof claimSchema>;
export type DamageType = Claim["damageType"];
export type ObjectCategory = Claim["objectCategory"];
export type ClaimStatus = Claim["status"];
