import { getRow } from "@/lib/store/rows";
import { compareTimestamps } from "@/lib/time/timestamps";
import type { Attachment } from "@/shared/attachment";
import type { Claim } from "@/shared/claim";
import type { Note } from "@/shared/note";
import { PARTY_ROLES, type Party } from "@/shared/party";
import type { Report } from "@/shared/report";
import type { Tables } from "@/shared/tables";

/** A claim with its child rows, each list in the order in which a report prints it. */
export interface ClaimFile {
  claim: Claim;
  attachments: Attachment[];
  parties: Party[];
  /** Oldest first. */
  notes: Note[];
  /** Newest first. */
  reports: Report[];
}

export function getClaimFile(tables: Tables, claimId: string): ClaimFile {
  const belongsToClaim = (row: { claimId: string }) => row.claimId === claimId;
  return {
    claim: getRow(tables.claims, claimId),
    attachments: tables.attachments
      .filter(belongsToClaim)
      .sort((first, second) => first.position - second.position),
    parties: tables.parties
      .filter(belongsToClaim)
      .sort((first, second) => PARTY_ROLES.indexOf(first.role) - PARTY_ROLES.indexOf(second.role)),
    notes: tables.notes
      .filter(belongsToClaim)
      .sort((first, second) => compareTimestamps(first.createdAt, second.createdAt)),
    reports: tables.reports
      .filter(belongsToClaim)
      .sort((first, second) => second.reportNumber - first.reportNumber),
  };
}
