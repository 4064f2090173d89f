import type { TimeEntryType } from "@rodbook/domain";
import { useFormState, useWatch } from "react-hook-form";

import type { EntryForm } from "./entry-form-schema";
import { deriveBreakMinutes, deriveHoursText, type EntryFormValues } from "./entry-form-values";

type TimingChanges = Partial<Pick<EntryFormValues, "allDay" | "start" | "end" | "breakMinutes">>;

interface EntryEditor {
  values: EntryFormValues;
  setType(type: TimeEntryType): void;
  /** Applies `changes`, and makes the hours follow. */
  updateTiming(changes: TimingChanges): void;
  /** Sets the typed hours, and makes the unpaid break follow. */
  setHours(hours: string): void;
  setSplit(isSplit: boolean): void;
}

/** Reads the values of `form` and edits those that depend on each other. */
export function useEntryEditor({ control, getValues, setValue }: EntryForm): EntryEditor {
  const values = useWatch({ control }) as EntryFormValues;
  // After a refused save, each edit also updates the errors of the fields that it affects.
  const { isSubmitted: shouldValidate } = useFormState({ control });
  return {
    values,
    setType(type) {
      setValue("type", type);
      setValue("text", getValues("text"), { shouldValidate });
    },
    updateTiming(changes) {
      const nextValues = { ...getValues(), ...changes };
      setValue("allDay", nextValues.allDay);
      setValue("start", nextValues.start);
      setValue("breakMinutes", nextValues.breakMinutes);
      setValue("end", nextValues.end, { shouldValidate });
      setValue("hours", deriveHoursText(nextValues), { shouldValidate });
    },
    setHours(hours) {
      setValue("hours", hours, { shouldValidate });
      setValue("breakMinutes", deriveBreakMinutes(getValues()));
    },
    setSplit(isSplit) {
      setValue("isSplit", isSplit);
      setValue("end", getValues("end"), { shouldValidate });
    },
  };
}
