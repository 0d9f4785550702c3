import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FormTextField, type FormTextFieldProps } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { useDictation } from "@/hooks/dictation";

const hints = {
  denied: "Voice input needs microphone access. Allow it in your device's settings.",
  unavailable: "Voice input unavailable offline on this device",
  listening: "Listening… Tap stop when you are done.",
  failed: "Voice input stopped. Try again, or use the keyboard.",
};

interface DictationFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  onDictated?(): void;
}

/** A multiline form field whose microphone button inserts speech at the cursor. */
export function DictationField<Values extends FieldValues>({
  onDictated,
  ...props
}: DictationFieldProps<Values>) {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  const [isReasonShown, setIsReasonShown] = useState(false);
  const { status, availability, startListening, stopListening, abortListening } = useDictation(
    (text, endIndex) => {
      onChange(text);
      setCursorIndex(endIndex);
      onDictated?.();
    },
  );
  const isBlocked = availability === "denied" || availability === "unavailable";

  function getHint(): string | undefined {
    // The reason appears by itself when it is the answer to a tap on the microphone.
    if (status !== "finished") return hints[status];
    return isBlocked && isReasonShown ? hints[availability] : undefined;
  }

  function renderButton() {
    if (availability === undefined) return null;
    if (isBlocked) {
      return (
        <IconButton
          icon="information-circle-outline"
          color="secondary"
          label="Why is voice input off?"
          onPress={() => setIsReasonShown(!isReasonShown)}
        />
      );
    }
    if (status === "listening")
      return (
        <IconButton icon="stop-circle" color="red" label="Stop dictation" onPress={stopListening} />
      );
    return (
      <IconButton
        icon="mic"
        label="Dictate"
        onPress={() => startListening(value, cursorIndex ?? value.length)}
      />
    );
  }

  return (
    <FormTextField
      {...props}
      multiline
      hint={getHint()}
      onChangeText={abortListening}
      onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
      accessory={renderButton()}
    />
  );
}
