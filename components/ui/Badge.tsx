import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { Text } from "./Text";

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = usePalette()[`${tone}-tint`];
  return (
    <View className="rounded-dialog px-3 py-1" style={{ backgroundColor }}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}
