import { attachmentKindLabels } from "@/constants/labels";
import { getClaimFile } from "@/lib/claims/claim-file";
import { parseUserInput, UserError } from "@/lib/errors";
import type { Services } from "@/lib/services";
import { deleteRow, getRow, updateRow } from "@/lib/store/rows";
import {
  attachmentFieldsSchema,
  isImageAttachment,
  type Attachment,
  type AttachmentFields,
} from "@/shared/attachment";
import { getAllowedKinds, getMediaType } from "./attachment-kinds";

export type MoveDirection = "earlier" | "later";

export function updateAttachment(
  { repository }: Services<"repository">,
  attachmentId: string,
  fields: Partial<AttachmentFields>,
): Promise<void> {
  return repository.updateTables((tables) => {
    const changes = parseUserInput(attachmentFieldsSchema.partial(), fields);
    const attachment = getRow(tables.attachments, attachmentId);
    if (changes.kind && !getAllowedKinds(attachment).includes(changes.kind)) {
      const category = attachmentKindLabels[changes.kind];
      throw new UserError(`${attachment.originalName} cannot have the category "${category}".`);
    }
    return { ...tables, attachments: updateRow(tables.attachments, attachmentId, changes) };
  });
}

/** Returns the attachment that a move would swap with: the adjacent one in the same report list. */
export function findSwapTarget(
  claimAttachments: Attachment[],
  attachment: Attachment,
  direction: MoveDirection,
): Attachment | undefined {
  const siblings = claimAttachments.filter(
    (other) =>
      getMediaType(other) === getMediaType(attachment) &&
      isImageAttachment(other) === isImageAttachment(attachment),
  );
  const index = siblings.findIndex((sibling) => sibling.id === attachment.id);
  return siblings[direction === "earlier" ? index - 1 : index + 1];
}

export function moveAttachment(
  { repository }: Services<"repository">,
  attachmentId: string,
  direction: MoveDirection,
): Promise<void> {
  return repository.updateTables((tables) => {
    const attachment = getRow(tables.attachments, attachmentId);
    const claimAttachments = getClaimFile(tables, attachment.claimId).attachments;
    const target = findSwapTarget(claimAttachments, attachment, direction);
    if (!target) return tables;
    const moved = updateRow(tables.attachments, attachment.id, { position: target.position });
    return {
      ...tables,
      attachments: updateRow(moved, target.id, { position: attachment.position }),
    };
  });
}

/** A sketch drawn over the attachment keeps its background through `backgroundFileUri`. */
export function deleteAttachment(
  { repository }: Services<"repository">,
  attachmentId: string,
): Promise<void> {
  return repository.updateTables((tables) => ({
    ...tables,
    attachments: deleteRow(tables.attachments, attachmentId),
    sketches: tables.sketches
      .filter((sketch) => sketch.attachmentId !== attachmentId)
      .map((sketch) =>
        sketch.backgroundAttachmentId === attachmentId
          ? { ...sketch, backgroundAttachmentId: null }
          : sketch,
      ),
  }));
}
