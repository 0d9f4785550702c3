import { View } from "react-native";
import { ThumbnailGrid } from "@/components/media/ThumbnailGrid";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { labelAttachments } from "@/lib/media/attachment-kinds";
import { isImageAttachment, type Attachment, type ImageAttachment } from "@/shared/attachment";

interface BackgroundSheetProps {
  attachments: Attachment[];
  onSelect(photo: ImageAttachment | null): void;
  onClose(): void;
}

export function BackgroundSheet({ attachments, onSelect, onClose }: BackgroundSheetProps) {
  const photos = labelAttachments(attachments, "photos");

  function selectPhoto(photo: Attachment | null) {
    onSelect(photo && isImageAttachment(photo) ? photo : null);
    onClose();
  }

  return (
    <Sheet title="Background photo" onClose={onClose}>
      {photos.length > 0 ? (
        <ThumbnailGrid items={photos} onSelect={selectPhoto} />
      ) : (
        <Text color="secondary" className="px-4">
          Add a photo to this claim to draw on top of it.
        </Text>
      )}
      <View className="p-3">
        <Button variant="secondary" label="No background" onPress={() => selectPhoto(null)} />
      </View>
    </Sheet>
  );
}
