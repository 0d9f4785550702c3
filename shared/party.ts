import { z } from "zod";
import { idSchema, isEmailAddress, shortTextSchema } from "./fields";

export const PARTY_ROLES = [
  "injured",
  "responsible",
  "witness",
  "insurer",
  "appraiser",
  "police",
] as const;

export const partySchema = z.object({
  id: idSchema,
  claimId: idSchema,
  role: z.enum(PARTY_ROLES),
  name: shortTextSchema,
  company: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema.refine(
    (email) => email === "" || isEmailAddress(email),
    "Enter a valid email address, such as name@example.com.",
  ),
  address: shortTextSchema,
  reference: shortTextSchema,
  notes: shortTextSchema,
});

export const partyFieldsSchema = partySchema
  .omit({ id: true, claimId: true })
  .refine((party) => party.name !== "" || party.company !== "", {
    path: ["name"],
    error: "Enter a name or a company.",
  });

export type Party = z.infer<typeof partySchema>;
export type PartyFields = z.infer<typeof partyFieldsSchema>;
export type PartyRole = Party["role"];
