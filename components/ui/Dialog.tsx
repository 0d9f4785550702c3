import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ButtonRow } from "./ButtonRow";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
});

interface DialogProps {
  title: string;
  message?: string;
  buttons?: ReactNode;
  onClose?(): void;
}

export function Dialog({
  title,
  message,
  buttons,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View className="max-h-[80%] w-[88%] max-w-sm gap-4 self-center rounded-dialog bg-card p-5">
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3"
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
          {buttons && <ButtonRow>{buttons}</ButtonRow>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
