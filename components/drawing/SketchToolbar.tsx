import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { Option } from "@/components/ui/options";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sketchColors } from "@/constants/theme";
import { strokeWidths, type ToolSettings } from "@/lib/drawing/sketch-tools";

const TOOL_OPTIONS: Required<Option<ToolSettings["tool"]>>[] = [
  { value: "pen", label: "Pen", icon: "pencil" },
  { value: "arrow", label: "Arrow", icon: "arrow-forward" },
  { value: "label", label: "Text label", icon: "text" },
  { value: "eraser", label: "Eraser", icon: "backspace-outline" },
];

interface RadioTileProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

function RadioTile({ label, isChecked, ...props }: PropsWithChildren<RadioTileProps>) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      className={clsx(
        "flex-1 items-center justify-center rounded-tab border-2",
        isChecked ? "border-ink bg-inset" : "border-transparent",
      )}
      {...props}
    />
  );
}

interface SketchToolbarProps {
  settings: ToolSettings;
  onChange(settings: ToolSettings): void;
}

/** `children` are the editing buttons, which share a row with the stroke widths. */
export function SketchToolbar({
  settings,
  onChange,
  children,
}: PropsWithChildren<SketchToolbarProps>) {
  return (
    <>
      <View role="radiogroup" aria-label="Tool" className="flex-row">
        {TOOL_OPTIONS.map(({ value: tool, label, icon }) => (
          <RadioTile
            key={tool}
            label={label}
            isChecked={tool === settings.tool}
            onPress={() => onChange({ ...settings, tool })}
          >
            <View className="items-center py-1">
              <Icon name={icon} />
              <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          </RadioTile>
        ))}
      </View>
      <View role="radiogroup" aria-label="Colour" className="flex-row">
        {Object.entries(sketchColors).map(([label, color]) => (
          <RadioTile
            key={label}
            label={label}
            isChecked={color === settings.color}
            onPress={() => onChange({ ...settings, color })}
          >
            <View
              className="h-7 w-7 rounded-full border border-outline"
              style={{ backgroundColor: color }}
            />
          </RadioTile>
        ))}
      </View>
      <View className="flex-row gap-2">
        <View role="radiogroup" aria-label="Stroke width" className="flex-1 flex-row">
          {Object.entries(strokeWidths).map(([label, width]) => (
            <RadioTile
              key={label}
              label={label}
              isChecked={width === settings.width}
              onPress={() => onChange({ ...settings, width })}
            >
              <View className="w-7 rounded-full bg-ink" style={{ height: width / 2 }} />
            </RadioTile>
          ))}
        </View>
        {children}
      </View>
    </>
  );
}
