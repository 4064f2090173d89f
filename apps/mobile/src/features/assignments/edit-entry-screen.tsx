import { TimeEntryRepository } from "@rodbook/client/time-entries";
import { splitAtMidnight, type TimeEntry } from "@rodbook/domain";
import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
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

  function handleDelete(): void {
    if (form.isFinished() || !deleteEntry(entry.id)) return;
    form.discardDraft();
    router.back();
  }

  return (
    <EntryFormScreen form={form} initialDate={entry.date} entryId={entry.id}>
      <Button
        label="Delete entry"
        icon="trash-can-outline"
        variant="destructive"
        className="mt-4"
        onPress={handleDelete}
      />
    </EntryFormScreen>
  );
}

export function EditEntryScreen({ entryId }: { entryId: string }): ReactNode {
  const entry = useTimeEntry(entryId);
  return entry ? <EditEntryForm entry={entry} /> : <MissingRecordScreen noun="entry" />;
}
