import dayjs from "dayjs";
import { fontFamilies } from "@/constants/theme";
import type { DateTimePickerProps } from "@/lib/device/views";

const INPUT_FORMAT = "YYYY-MM-DDTHH:mm";
const INPUT_STYLE = {
  minWidth: 0,
  padding: 12,
  borderRadius: 12,
  background: "none",
  color: "var(--ink)",
  colorScheme: "light dark",
  font: `16px ${fontFamilies.regular}`,
};

export function DateTimePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const formattedValue = dayjs(value).format(INPUT_FORMAT);
  // The input is uncontrolled because its value is empty while a date is half typed.
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      style={INPUT_STYLE}
      defaultValue={formattedValue}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      onBlur={({ target }) => (target.value = formattedValue)}
    />
  );
}
