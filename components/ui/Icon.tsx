import Ionicons from "@expo/vector-icons/Ionicons";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "ink" }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
