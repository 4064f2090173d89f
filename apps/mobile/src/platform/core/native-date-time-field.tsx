import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  formatCalendarDate,
  formatClockTime,
  parseCalendarDate,
  parseClockTime,
  toCalendarDate,
  toClockTime,
} from "@rodbook/domain";
import { Icon, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";

import type { DateTimeFieldProps } from "./core-services";

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 rounded-2xl bg-card px-4";

export function NativeDateTimeField({
  mode,
  label,
  value,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const isDate = mode === "date";
  const icon = (
    <Icon name={isDate ? "calendar-blank-outline" : "clock-outline"} color="muted-foreground" />
  );
  const pickerProps = {
    mode,
    value: isDate ? parseCalendarDate(value) : parseClockTime(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? toCalendarDate(date) : toClockTime(date)),
  };

  if (Platform.OS === "ios") {
    return (
      <View className={ROW_CLASSES}>
        {icon}
        <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />
      </View>
    );
  }

  const valueText = isDate ? formatCalendarDate(value) : formatClockTime(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      className={`${ROW_CLASSES} active:bg-accent`}
    >
      {icon}
      <Text className="shrink">{valueText}</Text>
    </Pressable>
  );
}
