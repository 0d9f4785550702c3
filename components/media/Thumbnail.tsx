import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { resolveFileUri } from "@/lib/files/paths";
import type { LabelledAttachment } from "@/lib/media/attachment-kinds";
import { isImageAttachment } from "@/shared/attachment";
import { StoredImage } from "./StoredImage";

/** The caption, or a PDF's file name; "" for an image without a caption. */
export function getThumbnailCaption({ attachment }: LabelledAttachment): string {
  return attachment.caption || (isImageAttachment(attachment) ? "" : attachment.originalName);
}

export function getThumbnailLabel(item: LabelledAttachment): string {
  return [item.label, getThumbnailCaption(item)].filter(Boolean).join(", ");
}

/** A numbered square as wide as its parent. `children` are drawn on top. */
export function Thumbnail({ attachment, label, children }: PropsWithChildren<LabelledAttachment>) {
  return (
    <View className="aspect-square w-full items-center justify-center overflow-hidden rounded-control border border-line bg-white">
      {isImageAttachment(attachment) ? (
        <StoredImage
          path={resolveFileUri(attachment.fileUri)}
          label={label}
          contentFit={attachment.kind === "sketch" ? "contain" : "cover"}
        />
      ) : (
        <Icon name="document-text-outline" size={32} color="black" />
      )}
      <View className="absolute bottom-1 left-1 max-w-[92%] rounded-badge bg-black px-1.5 py-0.5">
        <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}
