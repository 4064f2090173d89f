import { formatWeekdayDate, TIME_ENTRY_TYPE_LABELS, type TimeEntryType } from "@rodbook/domain";
import { listChoices, SegmentedControl, useShowToast } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { DateField } from "../../../forms/date-field";
import { FormScreen } from "../../../forms/form-screen";
import { TextField } from "../../../forms/text-field";
import type { EntryForm } from "../entry-form-schema";
import { hasDefaultTimes, hasHoursField } from "../entry-form-values";
import { useEntryEditor } from "../use-entry-editor";
import { HoursFields } from "./hours-fields";
import { OverlapMessage } from "./overlap-message";
import { ProjectField } from "./project-field";
import { TimeFields } from "./time-fields";

interface EntryFormScreenProps {
  form: EntryForm;
  /** Null for a new entry. */
  entryId: string | null;
  initialDate: string;
  /** Shown after the fields. */
  children?: ReactNode;
}

export function EntryFormScreen({
  form,
  entryId,
  initialDate,
  children,
}: EntryFormScreenProps): ReactNode {
  const showToast = useShowToast();
  const { values, setType, updateTiming } = useEntryEditor(form);
  const { control } = form;
  const isNew = entryId === null;

  function handleTypeChange(type: TimeEntryType): void {
    if (type === values.type) return;
    setType(type);
    // Leave and notes usually cover the whole day, and work does not.
    if (isNew && hasDefaultTimes(values)) updateTiming({ allDay: type !== "work" });
  }

  function handleSaved(): void {
    const date = form.getValues("date");
    if (date !== initialDate) showToast({ message: `Saved to ${formatWeekdayDate(date)}` });
    router.back();
  }

  return (
    <FormScreen title={isNew ? "New Time Entry" : "Time Entry"} form={form} onSaved={handleSaved}>
      <SegmentedControl
        label="Type"
        choices={listChoices(TIME_ENTRY_TYPE_LABELS)}
        value={values.type}
        onChange={handleTypeChange}
      />
      <DateField control={control} name="date" label="Date" />
      <TimeFields form={form} />
      <OverlapMessage values={values} entryId={entryId} />
      {hasHoursField(values) && <HoursFields form={form} />}
      <ProjectField
        projectId={values.projectId}
        onChange={(projectId) => form.setValue("projectId", projectId)}
      />
      <TextField control={control} name="text" label="Notes" multiline />
      {children}
    </FormScreen>
  );
}
