import { formatDateTime } from "@/lib/time/timestamps";
import { isImageAttachment, type Attachment, type AttachmentKind } from "@/shared/attachment";

export const MEDIA_TYPES = ["photos", "sketches", "documents"] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export interface LabelledAttachment<TAttachment extends Attachment = Attachment> {
  attachment: TAttachment;
  /** Such as "Photo 7". */
  label: string;
}

const labelPrefixes: Record<MediaType, string> = {
  photos: "Photo",
  sketches: "Sketch",
  documents: "Document",
};

export function getAllowedKinds(attachment: Attachment): AttachmentKind[] {
  return isImageAttachment(attachment)
    ? ["photo", "expert_report", "invoice", "other_document", "sketch"]
    : ["pdf_document", "expert_report", "invoice", "other_document"];
}

export function getMediaType(attachment: Attachment): MediaType {
  if (!isImageAttachment(attachment)) return "documents";
  if (attachment.kind === "photo") return "photos";
  return attachment.kind === "sketch" ? "sketches" : "documents";
}

export function formatAttachmentLabel(mediaType: MediaType, ordinal: number): string {
  return `${labelPrefixes[mediaType]} ${ordinal}`;
}

/** Returns the attachments of `mediaType`, numbered in report order: images, then PDFs. */
export function labelAttachments(
  attachments: Attachment[],
  mediaType: MediaType,
): LabelledAttachment[] {
  const matching = attachments.filter((attachment) => getMediaType(attachment) === mediaType);
  const images = matching.filter(isImageAttachment);
  const pdfs = matching.filter((attachment) => !isImageAttachment(attachment));
  return [...images, ...pdfs].map((attachment, index) => ({
    attachment,
    label: formatAttachmentLabel(mediaType, index + 1),
  }));
}

export function labelAllAttachments(attachments: Attachment[]): LabelledAttachment[] {
  return MEDIA_TYPES.flatMap((mediaType) => labelAttachments(attachments, mediaType));
}

/** Says "Taken" only for a time that came from a camera. */
export function formatCaptureTime({ hasCameraTime, capturedAt }: Attachment): string {
  return `${hasCameraTime ? "Taken" : "Added"} ${formatDateTime(capturedAt)}`;
}
