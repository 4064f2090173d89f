import { TimeEntryRepository } from "@rodbook/client/time-entries";
import { splitAtMidnight, type TimeEntry } from "@rodbook/domain";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormDeleteButton } from "../../forms/form-delete-button";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { EntryFormScreen } from "./components/entry-form-screen";
import { completeTimingChanges, entryFormSchema } from "./entry-form-schema";
import { getStoredEntryValues } from "./entry-form-values";
import { useDeleteEntry, useTimeEntry } from "./use-time-entries";

function EditEntryForm({ entry }: { entry: TimeEntry }): ReactNode {
  const repository = useRepository(TimeEntryRepository);
  const deleteEntry = useDeleteEntry();
  const form = useDraftForm({
    draftKey: `timeEntry:${entry.id}`,
    schema: entryFormSchema,
    initialValues: getStoredEntryValues(entry),
    onSave: (output, changes) => {
      const [firstPart, secondPart] = splitAtMidnight(output);
      repository.updateEntry(entry.id, completeTimingChanges(firstPart, changes));
      if (secondPart) repository.createEntry(secondPart);
    },
  });

  return (
    <EntryFormScreen form={form} initialDate={entry.date} entryId={entry.id}>
      <FormDeleteButton label="Delete entry" form={form} onDelete={() => deleteEntry(entry.id)} />
    </EntryFormScreen>
  );
}

export function EditEntryScreen({ entryId }: { entryId: string }): ReactNode {
  const entry = useTimeEntry(entryId);
  return entry ? <EditEntryForm entry={entry} /> : <MissingRecordScreen noun="entry" />;
}
