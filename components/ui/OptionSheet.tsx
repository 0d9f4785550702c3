import { clsx } from "clsx";
import { ScrollView } from "react-native";
import { Icon } from "./Icon";
import type { Option } from "./options";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  /** Omitted when the options are actions. */
  selectedValue?: Value;
  onSelect(value: Value): void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const isChoice = selectedValue !== undefined;

  function selectOption(value: Value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerClassName="px-2 pb-4">
        {options.map(({ value, label, icon }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role={isChoice ? "radio" : "button"}
              aria-checked={isChoice ? isSelected : undefined}
              haptic="selection"
              onPress={() => selectOption(value)}
              className={clsx(
                "flex-row items-center gap-3 rounded-control px-3 py-3.5",
                isSelected && "bg-inset",
              )}
            >
              {icon && <Icon name={icon} size={22} />}
              <Text variant="input" className="flex-1">
                {label}
              </Text>
              {isSelected && <Icon name="checkmark" />}
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}
