import { useState } from "react";
import { attachmentSchema, type Attachment } from "@/shared/attachment";
import { useUpdateAttachment } from "./media";

/** The caption being typed for `attachment`. The draft is dropped when the attachment changes. */
export function useCaptionDraft({ id, caption }: Attachment) {
  const [draft, setDraft] = useState<{ id: string; text: string } | null>(null);
  const updateAttachment = useUpdateAttachment();
  const text = draft?.id === id ? draft.text : caption;
  const error = attachmentSchema.shape.caption.safeParse(text).error?.issues[0]?.message;
  const isDirty = text.trim() !== caption;

  /** Resolves to whether the caption is stored. The query client reports a failure. */
  async function trySave(): Promise<boolean> {
    if (!isDirty) return true;
    if (error) return false;
    return updateAttachment.mutateAsync({ id, caption: text }).then(
      () => true,
      () => false,
    );
  }

  return {
    text,
    error,
    isDirty,
    trySave,
    setText: (value: string) => setDraft({ id, text: value }),
  };
}
