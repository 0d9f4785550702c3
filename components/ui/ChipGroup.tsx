import { View } from "react-native";
import { Chip } from "./Chip";
import { Field } from "./Field";
import type { ChoiceProps } from "./options";

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
