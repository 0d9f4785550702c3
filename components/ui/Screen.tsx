import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack, useIsScreenSettled } from "@/hooks/navigation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The home screen has no back button. */
  isHome?: boolean;
  headerActions?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isHome,
  headerActions,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="bg-card" style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-2 px-3 py-2">
          {!isHome && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          <View className="flex-1 px-1">
            <Text role="heading" variant={isHome ? "heading" : "header"} numberOfLines={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="meta" color="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}

/** The screen's last child: pinned above the home bar, or above the keyboard while that is open. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  // Footers share one position, so a double tap on "Confirm" could also hit "Generate PDF".
  const pointerEvents = useIsScreenSettled() ? "auto" : "none";
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
        <View className="gap-2 p-3" style={{ pointerEvents }}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
