import { TimeEntryRepository } from "@rodbook/client/time-entries";
import { formatHours, formatWeekdayDate, sumHoursByType } from "@rodbook/domain";
import { Card, ListRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useUndoableWrite } from "../../../state/use-local-write";
import { useWorkdayToCopy } from "../use-time-entries";

/** Renders nothing if `date` already has a shift or leave, or if there is no earlier workday. */
export function CopyWorkdayRow({ date }: { date: string }): ReactNode {
  const repository = useRepository(TimeEntryRepository);
  const runUndoableWrite = useUndoableWrite();
  const workday = useWorkdayToCopy(date);
  if (!workday) return null;

  function copyWorkday(): void {
    // The second press of a double tap arrives before this row is removed.
    const currentWorkday = repository.findWorkdayToCopy(date);
    if (!currentWorkday) return;
    let entryIds: string[] = [];
    runUndoableWrite({
      write: () => {
        entryIds = repository.copyWorkday(currentWorkday, date).map((entry) => entry.id);
      },
      undo: () => repository.deleteEntries(entryIds),
      message: `Copied from ${formatWeekdayDate(currentWorkday.date)}`,
    });
  }

  return (
    <Card>
      <ListRow
        icon="content-copy"
        color="primary"
        title="Same as last workday"
        description={`${formatWeekdayDate(workday.date)} · ${formatHours(sumHoursByType(workday.entries).work)}`}
        hasChevron={false}
        onPress={copyWorkday}
      />
    </Card>
  );
}
