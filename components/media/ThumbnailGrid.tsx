import { FlatList, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { LabelledAttachment } from "@/lib/media/attachment-kinds";
import type { Attachment } from "@/shared/attachment";
import { getThumbnailCaption, getThumbnailLabel, Thumbnail } from "./Thumbnail";

interface ThumbnailGridProps {
  items: LabelledAttachment[];
  onSelect(attachment: Attachment): void;
}

export function ThumbnailGrid({ items, onSelect }: ThumbnailGridProps) {
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.attachment.id}
      numColumns={3}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerClassName="p-2"
      renderItem={({ item }) => (
        <View className="w-1/3 p-1">
          <Touchable aria-label={getThumbnailLabel(item)} onPress={() => onSelect(item.attachment)}>
            <Thumbnail {...item} />
            {getThumbnailCaption(item) !== "" && (
              <Text variant="caption" color="secondary" numberOfLines={1} className="mt-1 px-0.5">
                {getThumbnailCaption(item)}
              </Text>
            )}
          </Touchable>
        </View>
      )}
    />
  );
}
