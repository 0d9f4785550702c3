import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Keeps the focused field and its error clear of the footer that rides on the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 130;

export function ScrollContent({ children }: PropsWithChildren) {
  // NativeWind's `className` has no effect on `KeyboardAwareScrollView`.
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-3 p-3">{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}
