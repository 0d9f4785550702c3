import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform, Pressable, Text, View } from "react-native";
import type { DateTimePickerProps } from "@/lib/device/views";
import { createTimestamp, formatDateTime } from "@/lib/time/timestamps";

function IosDateTimePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  return (
    <View className="min-h-12 flex-row items-center px-3">
      <NativeDateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="datetime"
        display="compact"
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const formattedValue = formatDateTime(createTimestamp(value));

  // The time dialog has no maximum; the form's validation reports a time after `maximumDate`.
  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      maximumDate,
      onValueChange: (_event, date) => {
        // Reported now, so that dismissing the time dialog keeps the chosen date.
        onChange(date);
        openTimeDialog(date);
      },
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formattedValue }}
      className="min-h-12 justify-center px-3 active:opacity-60"
      onPress={openDateDialog}
    >
      <Text className="font-regular text-input text-ink">{formattedValue}</Text>
    </Pressable>
  );
}

export const DateTimePicker = Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker;
