import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function getFieldFrameClassName(error?: string): string {
  return clsx("min-h-12 rounded-control border bg-inset", error ? "border-red" : "border-outline");
}

/** A label above a control, with the control's error or hint beneath it. */
export function Field({ label, error, hint, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" color="red">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text aria-live="polite" variant="meta" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
