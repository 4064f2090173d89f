import {
  addCalendarDays,
  ALL_DAY_HOURS,
  DAY_END_TIME,
  DAY_START_TIME,
  formatWeekdayDate,
  isLeaveType,
} from "@rodbook/domain";
import { Card, Field, Message, SwitchRow } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { useServices } from "../../../state/app-context";
import { describeTimeRange } from "../describe-entry";
import type { EntryForm } from "../entry-form-schema";
import type { EntryFormValues } from "../entry-form-values";
import { useEntryEditor } from "../use-entry-editor";

function describeSplit({ date, start, end }: EntryFormValues): string {
  const eveningText = describeTimeRange(start, DAY_END_TIME);
  const morningText = describeTimeRange(DAY_START_TIME, end);
  return `Night shift? Save it as ${eveningText}, then ${morningText} on ${formatWeekdayDate(addCalendarDays(date, 1))}.`;
}

export function TimeFields({ form }: { form: EntryForm }): ReactNode {
  const { DateTimeField } = useServices();
  const { values, updateTiming, setSplit } = useEntryEditor(form);
  const { fieldState: endState } = useController({ control: form.control, name: "end" });
  const { type, allDay, start, end, isSplit } = values;
  return (
    <>
      <Card>
        <SwitchRow
          title="All day"
          description={isLeaveType(type) ? `Counts ${ALL_DAY_HOURS} hours` : undefined}
          value={allDay}
          onChange={(isOn) => updateTiming({ allDay: isOn })}
        />
      </Card>
      {!allDay && (
        <View className="flex-row flex-wrap gap-3">
          <View className="min-w-36 grow">
            <Field label="Start">
              <DateTimeField
                mode="time"
                label="Start"
                value={start}
                onChange={(time) => updateTiming({ start: time })}
              />
            </Field>
          </View>
          <View className="min-w-36 grow">
            <Field label="End">
              {/* A picker has no 24:00, so its 12:00 AM stands for the end of the day. */}
              <DateTimeField
                mode="time"
                label="End"
                value={end === DAY_END_TIME ? DAY_START_TIME : end}
                onChange={(time) =>
                  updateTiming({ end: time === DAY_START_TIME ? DAY_END_TIME : time })
                }
              />
            </Field>
          </View>
        </View>
      )}
      {endState.error?.message ? <Message tone="error" text={endState.error.message} /> : null}
      {!allDay && end < start && (
        <Card>
          <SwitchRow
            title="Split at midnight"
            description={describeSplit(values)}
            value={isSplit}
            onChange={setSplit}
          />
        </Card>
      )}
    </>
  );
}
