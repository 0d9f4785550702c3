import { TextInput, View } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <View className="flex-1 flex-row items-center rounded-control border border-outline bg-surface pl-3">
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 rounded-control px-2 font-regular text-[16px] text-ink placeholder:text-secondary"
      />
      {value !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          className="items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="secondary" />
        </Touchable>
      )}
    </View>
  );
}
