import { clsx } from "clsx";
import { useState } from "react";
import { Field, getFieldFrameClassName } from "./Field";
import { Icon } from "./Icon";
import type { ChoiceProps } from "./options";
import { OptionSheet } from "./OptionSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SelectField<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${selected?.label}`}
        onPress={() => setIsOpen(true)}
        className={clsx("flex-row items-center gap-2 p-3", getFieldFrameClassName())}
      >
        {selected?.icon && <Icon name={selected.icon} />}
        <Text variant="input" className="flex-1">
          {selected?.label}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
