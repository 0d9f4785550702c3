import { FlatList, View } from "react-native";
import { CheckboxIcon } from "@/components/ui/Checkbox";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { LabelledAttachment } from "@/lib/media/attachment-kinds";
import { getThumbnailLabel, Thumbnail } from "./Thumbnail";

interface ThumbnailSelectorProps {
  /** Names the items for screen readers, such as "photos". */
  groupName: string;
  items: LabelledAttachment[];
  isSelected(attachmentId: string): boolean;
  onChange(attachmentIds: string[], isSelected: boolean): void;
}

function TextButton({ text, label, onPress }: { text: string; label: string; onPress(): void }) {
  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      onPress={onPress}
      className="items-center justify-center px-2"
    >
      <Text variant="label" className="underline">
        {text}
      </Text>
    </Touchable>
  );
}

/** A virtualised row of thumbnails with checkboxes, and shortcuts for all and none. */
export function ThumbnailSelector({
  groupName,
  items,
  isSelected,
  onChange,
}: ThumbnailSelectorProps) {
  const ids = items.map((item) => item.attachment.id);
  return (
    <View className="pb-4">
      <View className="flex-row items-center pl-4 pr-2">
        <Text variant="meta" color="secondary" className="flex-1">
          {ids.filter(isSelected).length} of {ids.length} selected
        </Text>
        <TextButton text="All" label={`All ${groupName}`} onPress={() => onChange(ids, true)} />
        <TextButton
          text="None"
          label={`None of the ${groupName}`}
          onPress={() => onChange(ids, false)}
        />
      </View>
      <FlatList
        horizontal
        data={items}
        keyExtractor={(item) => item.attachment.id}
        initialNumToRender={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
        renderItem={({ item }) => {
          const isChecked = isSelected(item.attachment.id);
          return (
            <Touchable
              role="checkbox"
              aria-checked={isChecked}
              aria-label={getThumbnailLabel(item)}
              haptic="selection"
              onPress={() => onChange([item.attachment.id], !isChecked)}
              className="w-24"
            >
              <Thumbnail {...item}>
                {!isChecked && <View className="absolute inset-0 bg-card opacity-50" />}
                <View className="absolute right-1 top-1 h-7 w-7 items-center justify-center rounded-badge bg-card">
                  <CheckboxIcon isChecked={isChecked} />
                </View>
              </Thumbnail>
            </Touchable>
          );
        }}
      />
    </View>
  );
}
