import { View } from "react-native";
import type { LabelledValue } from "@/lib/text/labelled-values";
import { Text } from "./Text";

export function DetailRows({ rows }: { rows: LabelledValue[] }) {
  return rows.map(({ label, value }) => (
    <View key={label} className="flex-row items-baseline gap-3 border-t border-inset px-4 py-2.5">
      <Text variant="label" color="secondary" className="flex-[2]">
        {label}
      </Text>
      <Text variant="strong" selectable className="flex-[3] text-right">
        {value}
      </Text>
    </View>
  ));
}
