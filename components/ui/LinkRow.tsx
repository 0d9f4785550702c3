import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function LinkRow({ onPress, children }: PropsWithChildren<{ onPress(): void }>) {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 border-t border-inset px-4 py-3"
    >
      <View className="flex-1 gap-0.5">{children}</View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
