import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-control bg-inset"
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
