import { clsx } from "clsx";
import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Field, getFieldFrameClassName, type FieldProps } from "./Field";

// `maxLength` is excluded because it silently cuts pasted text.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "maxLength"> {
  ref?: Ref<TextInput>;
  /** A control inside the frame, at the top right. */
  accessory?: ReactNode;
}

export function TextField({ label, error, hint, accessory, className, ...props }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <View className={clsx("flex-row", getFieldFrameClassName(error))}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={clsx(
            "min-w-0 flex-1 rounded-control p-3 font-regular text-ink placeholder:text-secondary",
            // A line height misaligns a single-line input on iOS.
            props.multiline ? "max-h-56 min-h-24 text-input" : "text-[16px]",
            accessory && "pr-12",
            className,
          )}
          {...props}
        />
        {accessory && <View className="absolute right-0.5 top-0.5">{accessory}</View>}
      </View>
    </Field>
  );
}
