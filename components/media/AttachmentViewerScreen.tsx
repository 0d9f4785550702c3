import { useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { ClaimScreenProps } from "@/components/claims/claim-route";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useIsSketchBackground } from "@/hooks/drawing";
import { useCaptionDraft } from "@/hooks/caption-draft";
import { useShareFile } from "@/hooks/export";
import { useDeleteAttachment } from "@/hooks/media";
import { goBack, useDiscardGuard, useLastDefined } from "@/hooks/navigation";
import { getAttachmentExportFile } from "@/lib/export/export-files";
import {
  formatCaptureTime,
  labelAllAttachments,
  type LabelledAttachment,
} from "@/lib/media/attachment-kinds";
import { formatFileSize } from "@/lib/text/quantities";
import { isImageAttachment, type Attachment } from "@/shared/attachment";
import { AttachmentActions } from "./AttachmentActions";
import { AttachmentPreview } from "./AttachmentPreview";

// Relative to the form's flex of 1. While typing, both must fit into the half above the keyboard.
const PREVIEW_FLEX = 1.9;
const TYPING_PREVIEW_FLEX = 0.5;

const DELETE_MESSAGE = "It is removed from the claim and from future reports.";
const BACKGROUND_MESSAGE =
  "A sketch is drawn on this photo. The sketch keeps its picture and its strokes.";

interface AttachmentViewerProps {
  item: LabelledAttachment;
  /** In the claim's order, which a change of category does not disturb. */
  attachments: Attachment[];
  onShow(attachmentId: string): void;
}

function AttachmentViewer({ item, attachments, onShow }: AttachmentViewerProps) {
  const { attachment, label } = item;
  const caption = useCaptionDraft(attachment);
  const exitAfterSave = useDiscardGuard(caption.isDirty, caption.trySave);
  const deleteAttachment = useDeleteAttachment(attachment.id);
  const isSketchBackground = useIsSketchBackground(attachment.id);
  const shareFile = useShareFile();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isImage = isImageAttachment(attachment);
  const index = attachments.indexOf(attachment);
  const [previous, next] = [attachments[index - 1], attachments[index + 1]];

  async function saveAndShow(target: Attachment | undefined) {
    if (target && (await caption.trySave())) onShow(target.id);
  }

  function showAdjacentOrExit() {
    const adjacent = next ?? previous;
    if (adjacent) onShow(adjacent.id);
    else exitAfterSave();
  }

  return (
    <Screen
      title={label}
      subtitle={
        isImage
          ? formatCaptureTime(attachment)
          : `${formatFileSize(attachment.sizeBytes)} · ${attachment.originalName}`
      }
      headerActions={
        <>
          <IconButton
            icon="share-outline"
            label="Share"
            onPress={() => shareFile.mutate(getAttachmentExportFile(item))}
          />
          <DeleteButton
            itemName="attachment"
            message={
              isSketchBackground ? `${DELETE_MESSAGE} ${BACKGROUND_MESSAGE}` : DELETE_MESSAGE
            }
            onConfirm={() => deleteAttachment.mutate(undefined, { onSuccess: showAdjacentOrExit })}
          />
        </>
      }
    >
      <View
        className="bg-inset"
        style={{ flex: isKeyboardVisible ? TYPING_PREVIEW_FLEX : PREVIEW_FLEX }}
      >
        <AttachmentPreview {...item} />
      </View>
      {/* The shrinking preview lifts the caption above the keyboard, so this must not scroll too. */}
      <ScrollView
        className="flex-1"
        contentContainerClassName="gap-3 p-3"
        keyboardShouldPersistTaps="handled"
      >
        <TextField
          label="Caption"
          placeholder="What does this show?"
          value={caption.text}
          error={caption.error}
          onChangeText={caption.setText}
          onBlur={caption.trySave}
          enterKeyHint={next ? "next" : "done"}
          submitBehavior={next ? "submit" : "blurAndSubmit"}
          // react-native-web knows only the older prop.
          blurOnSubmit={!next}
          onSubmitEditing={() => saveAndShow(next)}
        />
        <AttachmentActions attachment={attachment} claimAttachments={attachments} />
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            className="grow"
            label="Previous"
            disabled={!previous}
            onPress={() => saveAndShow(previous)}
          />
          <Text variant="meta" color="secondary" className="self-center px-2">
            {index + 1} of {attachments.length}
          </Text>
          <Button
            className="grow-[2]"
            label={next ? "Next" : "Done"}
            onPress={next ? () => saveAndShow(next) : goBack}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

export function AttachmentViewerScreen({ claimFile, itemId }: ClaimScreenProps) {
  // Paging changes state, not the route, so the caption field and its keyboard stay in place.
  const [attachmentId, setAttachmentId] = useState(itemId);
  const items = useMemo(() => labelAllAttachments(claimFile.attachments), [claimFile.attachments]);
  const item = useLastDefined(items.find(({ attachment }) => attachment.id === attachmentId));
  if (!item) return <NotFoundScreen />;
  return (
    <AttachmentViewer item={item} attachments={claimFile.attachments} onShow={setAttachmentId} />
  );
}
