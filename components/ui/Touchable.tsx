import { clsx } from "clsx";
import { Pressable, type PressableProps } from "react-native";
import { useDevice } from "@/context/DeviceContext";
import type { HapticEffect } from "@/lib/device/system";

interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress(): void;
  haptic?: HapticEffect;
}

/** The base of every control: a role, a minimum touch target and pressed feedback. */
export function Touchable({
  onPress,
  haptic,
  className,
  role = "button",
  ...props
}: TouchableProps) {
  const { system } = useDevice();

  function handlePress() {
    if (haptic) system.playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      className={clsx(
        "min-h-11 min-w-11 active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    />
  );
}
