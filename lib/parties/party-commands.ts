import { parseUserInput } from "@/lib/errors";
import type { Services } from "@/lib/services";
import { deleteRow, getRow, updateRow } from "@/lib/store/rows";
import { partyFieldsSchema, type PartyFields } from "@/shared/party";

export const NEW_PARTY_FIELDS: PartyFields = {
  role: "injured",
  name: "",
  company: "",
  phone: "",
  email: "",
  address: "",
  reference: "",
  notes: "",
};

export function addParty(
  { repository, crypto }: Services<"repository" | "crypto">,
  claimId: string,
  fields: PartyFields,
): Promise<void> {
  return repository.updateTables((tables) => {
    const party = {
      id: crypto.createUuid(),
      claimId: getRow(tables.claims, claimId).id,
      ...parseUserInput(partyFieldsSchema, fields),
    };
    return { ...tables, parties: [...tables.parties, party] };
  });
}

export function updateParty(
  { repository }: Services<"repository">,
  partyId: string,
  fields: PartyFields,
): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    parties: updateRow(tables.parties, partyId, parseUserInput(partyFieldsSchema, fields)),
  }));
}

export function deleteParty(
  { repository }: Services<"repository">,
  partyId: string,
): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    parties: deleteRow(tables.parties, partyId),
  }));
}
