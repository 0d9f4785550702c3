import { ScrollView, View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import type { ChoiceProps, Option } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TabOption<Value> extends Option<Value> {
  count?: number;
  /** The fill while selected. */
  color?: ColorName;
}

interface TabsProps<Value> extends ChoiceProps<Value> {
  options: TabOption<Value>[];
  /** Puts each count under its label, which fits more tabs into a row. */
  isStacked?: boolean;
}

/** Equal tiles that scroll sideways when a narrow screen or large text needs it. */
export function Tabs<Value>({ label, options, value, onChange, isStacked }: TabsProps<Value>) {
  const palette = usePalette();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-3"
      >
        <View role="tablist" aria-label={label} className="grow flex-row gap-1.5">
          {options.map(({ color = "ink", ...option }) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="tab"
                aria-selected={isSelected}
                haptic="selection"
                onPress={() => onChange(option.value)}
                className="grow items-center justify-center gap-1 rounded-tab p-1.5"
                style={{
                  backgroundColor: palette[isSelected ? color : "inset"],
                  flexDirection: isStacked ? "column" : "row",
                }}
              >
                <Text
                  variant={isStacked ? "caption" : "label"}
                  color={isSelected ? "on-ink" : "secondary"}
                >
                  {option.label}
                </Text>
                {option.count !== undefined && (
                  <View
                    className="rounded-full px-1.5"
                    style={{ backgroundColor: palette[isSelected ? "on-ink" : "raised"] }}
                  >
                    <Text variant="badge" color={isSelected ? color : "secondary"}>
                      {option.count}
                    </Text>
                  </View>
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
