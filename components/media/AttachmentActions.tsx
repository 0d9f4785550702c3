import { openClaimScreen } from "@/components/claims/claim-route";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { createOptions } from "@/components/ui/options";
import { SelectField } from "@/components/ui/SelectField";
import { attachmentKindLabels } from "@/constants/labels";
import { useSketch } from "@/hooks/drawing";
import { useMoveAttachment, useUpdateAttachment } from "@/hooks/media";
import { findSwapTarget } from "@/lib/media/attachment-commands";
import { getAllowedKinds } from "@/lib/media/attachment-kinds";
import type { Attachment } from "@/shared/attachment";

interface AttachmentActionsProps {
  attachment: Attachment;
  claimAttachments: Attachment[];
}

export function AttachmentActions({ attachment, claimAttachments }: AttachmentActionsProps) {
  const { id, claimId } = attachment;
  const sketch = useSketch(id);
  const updateAttachment = useUpdateAttachment();
  const moveAttachment = useMoveAttachment(id);
  return (
    <>
      <SelectField
        label="Category"
        options={createOptions(getAllowedKinds(attachment), attachmentKindLabels)}
        value={attachment.kind}
        onChange={(kind) => updateAttachment.mutate({ id, kind })}
      />
      <ButtonRow>
        {sketch && (
          <Button
            variant="secondary"
            className="grow"
            label="Edit sketch"
            onPress={() => openClaimScreen(claimId, "sketch", id)}
          />
        )}
        {(["earlier", "later"] as const).map((direction) => (
          <Button
            key={direction}
            variant="secondary"
            className="grow"
            label={`Move ${direction}`}
            disabled={!findSwapTarget(claimAttachments, attachment, direction)}
            onPress={() => moveAttachment.mutate(direction)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
