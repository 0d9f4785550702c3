import { TABLE_NAMES, type Tables } from "@/shared/tables";
import { collectIds, filterRows } from "./rows";
import { CLAIM_CHILD_TABLE_NAMES } from "./updated-at";

/** The tables whose rows reference files. */
export const FILE_TABLE_NAMES = ["attachments", "sketches", "reports"] as const;

export function collectFileUris({ attachments, sketches, reports }: Tables): Set<string> {
  return new Set([
    ...attachments.map((attachment) => attachment.fileUri),
    ...sketches.flatMap((sketch) => sketch.backgroundFileUri ?? []),
    ...reports.flatMap((report) => [report.fileUri, report.signatureUri]),
  ]);
}

export function mapFileUris(tables: Tables, mapFileUri: (fileUri: string) => string): Tables {
  return {
    ...tables,
    attachments: tables.attachments.map((row) => ({ ...row, fileUri: mapFileUri(row.fileUri) })),
    sketches: tables.sketches.map((row) => ({
      ...row,
      backgroundFileUri: row.backgroundFileUri && mapFileUri(row.backgroundFileUri),
    })),
    reports: tables.reports.map((row) => ({
      ...row,
      fileUri: mapFileUri(row.fileUri),
      signatureUri: mapFileUri(row.signatureUri),
    })),
  };
}

/** Keeps the claims that `shouldKeep` accepts, each with all of its descendant rows. */
export function filterClaims(tables: Tables, shouldKeep: (claimId: string) => boolean): Tables {
  const hasKeptClaim = (row: { claimId: string }) => shouldKeep(row.claimId);
  const attachments = filterRows(tables.attachments, hasKeptClaim);
  const attachmentIds = collectIds(attachments);
  return {
    claims: filterRows(tables.claims, (claim) => shouldKeep(claim.id)),
    attachments,
    sketches: filterRows(tables.sketches, (sketch) => attachmentIds.has(sketch.attachmentId)),
    parties: filterRows(tables.parties, hasKeptClaim),
    notes: filterRows(tables.notes, hasKeptClaim),
    reports: filterRows(tables.reports, hasKeptClaim),
  };
}

/** Throws if an id is duplicated or a foreign key has no target row. */
export function assertReferentialIntegrity(tables: Tables): void {
  for (const name of TABLE_NAMES) {
    if (collectIds(tables[name]).size !== tables[name].length) {
      throw new Error(`table "${name}" contains a duplicate id`);
    }
  }
  const claimIds = collectIds(tables.claims);
  for (const name of CLAIM_CHILD_TABLE_NAMES) {
    const orphan = tables[name].find((row) => !claimIds.has(row.claimId));
    if (orphan) throw new Error(`table "${name}" references unknown claimId ${orphan.claimId}`);
  }
  const attachmentIds = collectIds(tables.attachments);
  const unknownId = tables.sketches
    .flatMap((sketch) => [sketch.attachmentId, sketch.backgroundAttachmentId])
    .find((id) => id !== null && !attachmentIds.has(id));
  if (unknownId) throw new Error(`table "sketches" references unknown attachment id ${unknownId}`);
}
