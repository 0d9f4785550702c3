import { getClaimFile } from "@/lib/claims/claim-file";
import { UserError } from "@/lib/errors";
import type { Attachment } from "@/shared/attachment";
import { MAX_ATTACHMENT_COUNT } from "@/shared/limits";
import type { Tables } from "@/shared/tables";

export const ATTACHMENT_LIMIT_MESSAGE = `A claim can hold at most ${MAX_ATTACHMENT_COUNT} attachments.`;

export type NewAttachment = Omit<Attachment, "claimId" | "position">;

export function getRemainingCapacity(tables: Tables, claimId: string): number {
  return MAX_ATTACHMENT_COUNT - getClaimFile(tables, claimId).attachments.length;
}

export function appendAttachments(
  tables: Tables,
  claimId: string,
  newAttachments: NewAttachment[],
): Tables {
  if (newAttachments.length === 0) return tables;
  if (newAttachments.length > getRemainingCapacity(tables, claimId)) {
    throw new UserError(ATTACHMENT_LIMIT_MESSAGE);
  }
  const lastPosition = getClaimFile(tables, claimId).attachments.at(-1)?.position ?? -1;
  const rows = newAttachments.map((attachment, index) => ({
    ...attachment,
    claimId,
    position: lastPosition + 1 + index,
  }));
  return { ...tables, attachments: [...tables.attachments, ...rows] };
}
