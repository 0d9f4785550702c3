import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
