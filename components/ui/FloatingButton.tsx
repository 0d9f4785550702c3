import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const BOTTOM_OFFSET = 28;
/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 100;

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }) {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      haptic="action"
      onPress={onPress}
      className="absolute right-5 h-14 w-14 items-center justify-center rounded-full bg-ink"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Icon name="add" size={28} color="on-ink" />
    </Touchable>
  );
}
