import { addCalendarDays, hasTimeOverlap, splitAtMidnight } from "@rodbook/domain";
import { Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import { describeOverlap } from "../describe-entry";
import type { EntryFormValues } from "../entry-form-values";
import { useTimeEntries } from "../use-time-entries";

interface OverlapMessageProps {
  values: EntryFormValues;
  /** The entry being edited, which is not compared with itself. */
  entryId: string | null;
}

/** Names the stored entries that `values` overlaps. It never blocks a save. */
export function OverlapMessage({ values, entryId }: OverlapMessageProps): ReactNode {
  const storedEntries = useTimeEntries({
    firstDate: values.date,
    lastDate: addCalendarDays(values.date, 1),
  });
  const parts =
    values.isSplit && !values.allDay ? splitAtMidnight({ ...values, hours: null }) : [values];
  const overlappingEntries = storedEntries.filter(
    (entry) =>
      entry.id !== entryId &&
      parts.some((part) => part.date === entry.date && hasTimeOverlap(part, entry)),
  );
  if (overlappingEntries.length === 0) return null;
  return <Message tone="warning" text={overlappingEntries.map(describeOverlap).join(" ")} />;
}
