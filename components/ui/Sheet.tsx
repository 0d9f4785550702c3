import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const ENTERING_ANIMATION = FadeInDown.duration(160);
const POSITION_STYLE = {
  position: "absolute",
  left: 0,
  right: 0,
  bottom: 0,
  maxHeight: "90%",
} as const;

export interface SheetProps {
  title: string;
  onClose(): void;
}

export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <Animated.View entering={ENTERING_ANIMATION} style={POSITION_STYLE}>
        <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
          <View className="flex-row items-center gap-3 px-4 py-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </Animated.View>
    </Overlay>
  );
}
