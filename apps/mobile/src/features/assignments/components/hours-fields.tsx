import { Field, Input, SegmentedControl } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import type { EntryForm } from "../entry-form-schema";
import { useEntryEditor } from "../use-entry-editor";

const BREAK_CHOICES = [0, 15, 30, 60].map((minutes) => ({
  value: String(minutes),
  label: minutes === 0 ? "None" : `${minutes} min`,
}));

export function HoursFields({ form }: { form: EntryForm }): ReactNode {
  const { values, updateTiming, setHours } = useEntryEditor(form);
  const {
    field: { ref },
    fieldState,
  } = useController({ control: form.control, name: "hours" });
  const { type, allDay, breakMinutes, hours } = values;
  const hint =
    !allDay && breakMinutes > 0 ? `Start to end, less ${breakMinutes} min unpaid.` : undefined;
  return (
    <>
      {type === "work" && !allDay && (
        <Field label="Unpaid break">
          <SegmentedControl
            label="Unpaid break"
            choices={BREAK_CHOICES}
            value={String(breakMinutes)}
            onChange={(minutes) => updateTiming({ breakMinutes: Number(minutes) })}
          />
        </Field>
      )}
      <Field label="Hours" hint={hint} errorMessage={fieldState.error?.message}>
        <Input
          ref={ref}
          label="Hours"
          suffix="h"
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={hours}
          onChangeText={setHours}
          isInvalid={fieldState.invalid}
        />
      </Field>
    </>
  );
}
