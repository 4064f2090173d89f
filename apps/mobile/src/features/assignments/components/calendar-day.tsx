import { formatWeekdayDate, TIME_ENTRY_TYPE_LABELS, type TimeEntryType } from "@rodbook/domain";
import { Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { DateData } from "react-native-calendars";

/** A disc, a diamond, a bar and a ring, so that color is not the only difference. */
const DOT_SHAPE_CLASSES: Record<TimeEntryType, string> = {
  work: "size-1.5 rounded-full",
  pto: "size-1.5 rotate-45",
  sick: "h-1 w-2",
  note: "size-[7px] rounded-full border-[1.5px]",
};

const DOT_COLOR_CLASSES: Record<TimeEntryType, { default: string; selected: string }> = {
  work: { default: "bg-primary", selected: "bg-primary-foreground" },
  pto: { default: "bg-success", selected: "bg-primary-foreground" },
  sick: { default: "bg-destructive", selected: "bg-primary-foreground" },
  note: { default: "border-muted-foreground", selected: "border-primary-foreground" },
};

export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  entryTypes?: readonly TimeEntryType[];
}

/** The props that `Calendar` passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactNode {
  if (!date) return null;
  const { selected: isSelected = false, today: isToday = false, entryTypes = [] } = marking;
  const labelParts = [
    formatWeekdayDate(date.dateString),
    isToday && "today",
    ...entryTypes.map((type) => TIME_ENTRY_TYPE_LABELS[type]),
  ];
  const unselectedClasses = isToday ? "bg-accent" : "";
  const unselectedColor = isToday ? "primary" : "foreground";
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      className="h-12 self-stretch px-1 py-0.5 active:opacity-60"
    >
      <View
        className={`flex-1 items-center justify-center rounded-xl ${isSelected ? "bg-primary" : unselectedClasses}`}
      >
        <Text
          variant={isSelected || isToday ? "strong" : "body"}
          color={isSelected ? "primary-foreground" : unselectedColor}
          isDense
        >
          {date.day}
        </Text>
        <View className="h-2 flex-row items-center gap-[3px]">
          {entryTypes.map((type) => (
            <View
              key={type}
              testID={`${type}-dot`}
              className={`${DOT_SHAPE_CLASSES[type]} ${DOT_COLOR_CLASSES[type][isSelected ? "selected" : "default"]}`}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}
