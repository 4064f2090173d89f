import { TimeEntryRepository } from "@rodbook/client/time-entries";
import { calendarDateSchema, splitAtMidnight } from "@rodbook/domain";
import { useState, type ReactNode } from "react";

import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { useToday } from "../../state/use-today";
import { EntryFormScreen } from "./components/entry-form-screen";
import { entryFormSchema } from "./entry-form-schema";
import { getNewEntryValues } from "./entry-form-values";

/** A missing or invalid `requestedDate` means today. */
export function NewEntryScreen({ requestedDate }: { requestedDate?: string }): ReactNode {
  const repository = useRepository(TimeEntryRepository);
  const today = useToday();
  const [date] = useState(() => calendarDateSchema.catch(today).parse(requestedDate));
  const form = useDraftForm({
    draftKey: `timeEntry:new:${date}`,
    schema: entryFormSchema,
    initialValues: getNewEntryValues(date),
    onSave: (output) => {
      for (const part of splitAtMidnight(output)) repository.createEntry(part);
    },
  });
  return <EntryFormScreen form={form} initialDate={date} entryId={null} />;
}
