import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
  /** Shown between the box and the label, such as a thumbnail. */
  children?: ReactNode;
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

export function Checkbox({ label, description, isChecked, children, ...props }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      haptic="selection"
      className="flex-row items-center gap-3 px-4 py-2.5"
      {...props}
    >
      <CheckboxIcon isChecked={isChecked} />
      {children}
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
