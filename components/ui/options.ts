import type { IconName } from "@/constants/icons";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  icons?: Record<Value, IconName>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value], icon: icons?.[value] }));
}
