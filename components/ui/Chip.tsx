import { clsx } from "clsx";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress(): void;
}

export function Chip({ label, isChecked, ...props }: ChipProps) {
  return (
    <Touchable
      aria-checked={isChecked}
      haptic="selection"
      className={clsx(
        "max-w-full items-center justify-center rounded-full border px-3.5 py-2",
        isChecked ? "border-ink bg-ink" : "border-outline",
      )}
      {...props}
    >
      <Text variant="label" color={isChecked ? "on-ink" : "ink"} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
