import type Ionicons from "@expo/vector-icons/Ionicons";
import type { DamageType } from "@/shared/claim";
import type { PartyRole } from "@/shared/party";

export type IconName = keyof typeof Ionicons.glyphMap;

export const damageTypeIcons: Record<DamageType, IconName> = {
  water: "water-outline",
  mains_water: "construct-outline",
  storm: "thunderstorm-outline",
  hail: "snow-outline",
  fire: "flame-outline",
  building: "business-outline",
  vehicle: "car-outline",
  glass: "grid-outline",
  contents: "bed-outline",
  liability: "people-outline",
  insurance: "shield-outline",
  other: "ellipsis-horizontal-circle-outline",
};

export const partyRoleIcons: Record<PartyRole, IconName> = {
  injured: "person-outline",
  responsible: "alert-circle-outline",
  witness: "eye-outline",
  insurer: "umbrella-outline",
  appraiser: "clipboard-outline",
  police: "shield-outline",
};
