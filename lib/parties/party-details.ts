import { partyFieldLabels } from "@/constants/labels";
import { omitEmptyValues, type LabelledValue } from "@/lib/text/labelled-values";
import type { Party } from "@/shared/party";

const DETAIL_FIELD_NAMES = ["phone", "email", "address", "reference", "notes"] as const;

export function getPartyName(party: Party): string {
  return party.name || party.company;
}

/** Returns the filled fields other than the one that `getPartyName` shows. */
export function getPartyDetails(party: Party): LabelledValue[] {
  return omitEmptyValues([
    { label: partyFieldLabels.company, value: party.name === "" ? "" : party.company },
    ...DETAIL_FIELD_NAMES.map((name) => ({ label: partyFieldLabels[name], value: party[name] })),
  ]);
}
