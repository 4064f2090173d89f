import { formatWeekdayDate, hasTimeOverlap } from "@rodbook/domain";
import { Card, ListRow, RowGroup, Section } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useTimeEntries } from "../use-time-entries";
import { CopyWorkdayRow } from "./copy-workday-row";
import { EntryRow } from "./entry-row";

export function DaySection({
  date,
  onAddEntry,
}: {
  date: string;
  onAddEntry: () => void;
}): ReactNode {
  const entries = useTimeEntries({ firstDate: date, lastDate: date });
  return (
    <Section title={formatWeekdayDate(date)}>
      <CopyWorkdayRow date={date} />
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              hasOverlap={entries.some(
                (other) => other.id !== entry.id && hasTimeOverlap(entry, other),
              )}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <ListRow
            icon="calendar-plus"
            title="Nothing logged"
            description="Add work, PTO, sick time or a note"
            onPress={onAddEntry}
          />
        </Card>
      )}
    </Section>
  );
}
