export interface LabelledValue {
  label: string;
  value: string;
}

export function omitEmptyValues(entries: LabelledValue[]): LabelledValue[] {
  return entries.filter((entry) => entry.value !== "");
}
