import { Field, Input, SegmentedControl } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import type { EntryForm } from "../entry-form-schema";
import { useEntryEditor } from "../use-entry-editor";

const BREAK_LABEL = "Unpaid break in minutes";
const BREAK_CHOICES = ["0", "15", "30", "45", "60"].map((minutes) => ({
  value: minutes,
  label: minutes,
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
        <Field label={BREAK_LABEL}>
          <SegmentedControl
            label={BREAK_LABEL}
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
