import type { ClaimFile } from "@/lib/claims/claim-file";
import { getInsuranceDetails } from "@/lib/claims/insurance-details";
import { getMediaType, MEDIA_TYPES } from "@/lib/media/attachment-kinds";

export const OPTIONAL_SECTIONS = [
  "description",
  "cause",
  "insurance",
  "parties",
  "notes",
  ...MEDIA_TYPES,
] as const;
export const PHOTOS_PER_PAGE_OPTIONS = [1, 2, 4] as const;
export const LARGE_REPORT_IMAGE_COUNT = 100;

export type OptionalSection = (typeof OPTIONAL_SECTIONS)[number];
export type PhotosPerPage = (typeof PHOTOS_PER_PAGE_OPTIONS)[number];

export const sectionTitles: Record<OptionalSection, string> = {
  description: "Description",
  cause: "Cause",
  insurance: "Insurance",
  parties: "Parties",
  notes: "Notes",
  photos: "Photos",
  sketches: "Sketches",
  documents: "Documents",
};

export interface ReportSelection {
  excludedSections: ReadonlySet<OptionalSection>;
  /** Ids of attachments, parties and notes. */
  excludedIds: ReadonlySet<string>;
  photosPerPage: PhotosPerPage;
  isSealed: boolean;
}

export const DEFAULT_SELECTION: ReportSelection = {
  excludedSections: new Set(),
  excludedIds: new Set(),
  photosPerPage: 2,
  isSealed: true,
};

export type ReportContent = Omit<ClaimFile, "reports">;

const EMPTY_INSURANCE = {
  insurerName: "",
  policyNumber: "",
  insurerClaimRef: "",
  deductible: null,
};

/** Removes everything unticked before any template sees it, so that it cannot leak anywhere. */
export function selectContent(
  { claim, attachments, parties, notes }: ReportContent,
  { excludedSections, excludedIds }: ReportSelection,
): ReportContent {
  const isIncluded = (section: OptionalSection, id: string) =>
    !excludedSections.has(section) && !excludedIds.has(id);
  return {
    claim: {
      ...claim,
      description: excludedSections.has("description") ? "" : claim.description,
      cause: excludedSections.has("cause") ? "" : claim.cause,
      ...(excludedSections.has("insurance") ? EMPTY_INSURANCE : {}),
    },
    attachments: attachments.filter((row) => isIncluded(getMediaType(row), row.id)),
    parties: parties.filter((party) => isIncluded("parties", party.id)),
    notes: notes.filter((note) => isIncluded("notes", note.id)),
  };
}

export function hasSectionContent(content: ReportContent, section: OptionalSection): boolean {
  switch (section) {
    case "description":
    case "cause":
      return content.claim[section] !== "";
    case "insurance":
      return getInsuranceDetails(content.claim).length > 0;
    case "parties":
    case "notes":
      return content[section].length > 0;
    case "photos":
    case "sketches":
    case "documents":
      return content.attachments.some((attachment) => getMediaType(attachment) === section);
  }
}
