import { Switch, View } from "react-native";
import { usePalette } from "@/hooks/theme";
import { Text } from "./Text";

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3 border-t border-inset px-4 py-3">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        <Text variant="meta" color="secondary">
          {description}
        </Text>
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.green }}
        thumbColor={palette.white}
      />
    </View>
  );
}
