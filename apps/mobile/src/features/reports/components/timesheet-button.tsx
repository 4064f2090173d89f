import {
  formatCount,
  formatHours,
  getWeekRange,
  sumHoursByType,
  type DateRange,
} from "@rodbook/domain";
import { formatDateRange } from "@rodbook/reports";
import { Button, ListRow, RowGroup, Sheet } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useTimeEntries } from "../../assignments/use-time-entries";
import { exportTimesheetCsv, exportTimesheetPdf } from "../create-exports";
import { useExporter } from "../use-exporter";
import { ExportStatus } from "./export-status";
import { PdfButtons } from "./pdf-buttons";

function TimesheetSheet({ week, onClose }: { week: DateRange; onClose: () => void }): ReactNode {
  const exporter = useExporter();
  const entries = useTimeEntries(week);
  const { work, pto, sick } = sumHoursByType(entries);
  const description =
    entries.length === 0
      ? "Nothing logged for this week"
      : `${formatHours(work + pto + sick)} in ${formatCount(entries.length, "entry", "entries")}`;
  return (
    <Sheet title="Timesheet" onClose={onClose}>
      <RowGroup>
        <ListRow icon="calendar-week" title={formatDateRange(week)} description={description} />
      </RowGroup>
      <ExportStatus exporter={exporter} />
      <PdfButtons
        exporter={exporter}
        createExport={(context) => exportTimesheetPdf(week, context)}
      />
      <Button
        variant="card"
        icon="table"
        label="Send CSV"
        isDisabled={exporter.progress !== null}
        isDense
        onPress={() =>
          exporter.startExport("share", (context) => exportTimesheetCsv(week, context))
        }
      />
    </Sheet>
  );
}

/** Exports the week that contains `date`. */
export function TimesheetButton({ date }: { date: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="card"
        icon="file-export-outline"
        label="Export timesheet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimesheetSheet week={getWeekRange(date)} onClose={() => setIsOpen(false)} />}
    </>
  );
}
