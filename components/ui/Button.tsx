import { clsx } from "clsx";
import { ActivityIndicator } from "react-native";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const variants = {
  primary: { className: "border-ink bg-ink", color: "on-ink" },
  secondary: { className: "border-outline", color: "ink" },
  danger: { className: "border-red bg-red", color: "on-ink" },
  dangerOutline: { className: "border-red", color: "red" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isBusy = false,
  disabled,
  className,
  onPress,
}: ButtonProps) {
  const palette = usePalette();
  const { className: variantClassName, color } = variants[variant];
  return (
    <Touchable
      onPress={onPress}
      haptic={variant === "secondary" ? undefined : "action"}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-control border p-3",
        variantClassName,
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
