import { Button, IconButton, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { useToday } from "../../state/use-today";
import { TimesheetButton } from "../reports/components/timesheet-button";
import { DaySection } from "./components/day-section";
import { MonthCalendar } from "./components/month-calendar";
import { WeekTotals } from "./components/week-totals";

export function AssignmentsScreen(): ReactNode {
  const today = useToday();
  // Null follows today, so that an app left open overnight does not log to yesterday.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;

  function selectDate(date: string): void {
    setPickedDate(date === today ? null : date);
  }

  function openNewEntry(): void {
    router.navigate(`/time-entries/new?date=${selectedDate}`);
  }

  return (
    <>
      <ScreenHeader title="Assignments">
        {selectedDate !== today && (
          <Button variant="plain" label="Today" isDense onPress={() => selectDate(today)} />
        )}
        <IconButton icon="plus" label="Add entry" onPress={openNewEntry} />
      </ScreenHeader>
      <ScrollScreen>
        <MonthCalendar selectedDate={selectedDate} today={today} onSelectDate={selectDate} />
        <WeekTotals date={selectedDate} today={today} />
        <DaySection date={selectedDate} onAddEntry={openNewEntry} />
        <TimesheetButton date={selectedDate} />
      </ScrollScreen>
    </>
  );
}
