import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size={24}
      color={isChecked ? "ink" : "outline"}
    />
  );
}

export function Checkbox({ label, description, isChecked, onPress }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      haptic="selection"
      className="flex-row items-center gap-3 px-4 py-2.5"
      onPress={onPress}
    >
      <CheckboxIcon isChecked={isChecked} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="meta" color="secondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
