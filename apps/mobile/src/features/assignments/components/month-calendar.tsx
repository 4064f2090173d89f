import {
  addCalendarDays,
  getMonthRange,
  parseCalendarDate,
  TIME_ENTRY_TYPES,
  type TimeEntry,
} from "@rodbook/domain";
import { Card, IconButton, Text } from "@rodbook/ui";
import { format } from "date-fns";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";

import { useTimeEntries } from "../use-time-entries";
import { CalendarDay, type DayMarking } from "./calendar-day";

const WEEKDAY_INITIALS = ["S", "M", "T", "W", "T", "F", "S"];
/** `Calendar` reads its theme once, so it gets no colors: they would miss a change of appearance. */
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface MonthCalendarProps {
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
}

function buildMarkings(
  entries: readonly TimeEntry[],
  selectedDate: string,
  today: string,
): Record<string, DayMarking> {
  const markings: Record<string, DayMarking> = {};
  for (const date of new Set([selectedDate, today, ...entries.map((entry) => entry.date)])) {
    markings[date] = {
      selected: date === selectedDate,
      today: date === today,
      entryTypes: TIME_ENTRY_TYPES.filter((type) =>
        entries.some((entry) => entry.date === date && entry.type === type),
      ),
    };
  }
  return markings;
}

function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden className="flex-row">
      {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
        <Text key={weekdayIndex} color="muted-foreground" isDense className="flex-1 text-center">
          {initial}
        </Text>
      ))}
    </View>
  );
}

/** Shows the month of `selectedDate`. Changing the month selects its first day, or today. */
export function MonthCalendar({
  selectedDate,
  today,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const month = getMonthRange(selectedDate);
  const entries = useTimeEntries(month);

  function selectMonthOf(date: string): void {
    const { firstDate, lastDate } = getMonthRange(date);
    onSelectDate(firstDate <= today && today <= lastDate ? today : firstDate);
  }

  return (
    <Card className="overflow-visible pb-2">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => selectMonthOf(addCalendarDays(month.firstDate, -1))}
        />
        <Text role="heading" variant="heading" isDense className="flex-1 text-center">
          {format(parseCalendarDate(selectedDate), "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => selectMonthOf(addCalendarDays(month.lastDate, 1))}
        />
      </View>
      {/* Seven 48 pt targets need 336 pt, which is 8 pt more than the card on a 360 pt screen. */}
      <View className="w-full min-w-[336px] self-center">
        <Calendar
          initialDate={month.firstDate}
          markedDates={buildMarkings(entries, selectedDate, today)}
          onDayPress={(day) => onSelectDate(day.dateString)}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          hideExtraDays
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </View>
    </Card>
  );
}
