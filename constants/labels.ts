import type { AttachmentKind } from "@/shared/attachment";
import type { ClaimStatus, DamageType, ObjectCategory } from "@/shared/claim";
import type { PartyRole } from "@/shared/party";

export const APP_NAME = "Claimfolio";

export const DISCLAIMER_TEXT =
  "Claimfolio is for documentation only. It does not replace insurance, expert or legal advice.";

export const DECLARATION_TEXT = "I declare that this report is true to the best of my knowledge.";

export const damageTypeLabels: Record<DamageType, string> = {
  water: "Water",
  mains_water: "Mains water",
  storm: "Storm",
  hail: "Hail",
  fire: "Fire",
  building: "Building",
  vehicle: "Vehicle",
  glass: "Glass",
  contents: "Contents",
  liability: "Liability",
  insurance: "Insurance",
  other: "Other",
};

export const objectCategoryLabels: Record<ObjectCategory, string> = {
  real_estate: "Real estate",
  vehicle: "Vehicle",
  household: "Household",
  inventory: "Inventory",
};

export const claimStatusLabels: Record<ClaimStatus, string> = {
  open: "Open",
  in_progress: "In progress",
  reported: "Reported",
  settled: "Settled",
  closed: "Closed",
};

export const claimFieldLabels = {
  claimNumber: "Claim number",
  title: "Title",
  damageType: "Damage type",
  objectCategory: "Object category",
  cause: "Cause",
  damageAt: "Damage date",
  location: "Location",
  description: "Description",
  status: "Status",
  insurerName: "Insurer name",
  policyNumber: "Policy number",
  insurerClaimRef: "Insurer's claim reference",
  deductible: "Deductible",
  currency: "Currency",
};

export const attachmentKindLabels: Record<AttachmentKind, string> = {
  photo: "Evidence photo",
  expert_report: "Expert report",
  invoice: "Invoice",
  pdf_document: "PDF document",
  other_document: "Other document",
  sketch: "Sketch",
};

export const partyRoleLabels: Record<PartyRole, string> = {
  injured: "Injured party",
  responsible: "Responsible party",
  witness: "Witness",
  insurer: "Insurer",
  appraiser: "Appraiser",
  police: "Police",
};

export const partyFieldLabels = {
  role: "Role",
  name: "Name",
  company: "Company",
  phone: "Phone",
  email: "Email",
  address: "Address",
  reference: "Policy/reference",
  notes: "Notes",
};
