import { getLabel, TIME_ENTRY_TYPE_LABELS } from "@rodbook/domain";

import { createTextFile, type ExportFile } from "../files";
import {
  listTimesheetNameParts,
  listTimesheetRows,
  type Timesheet,
  type TimesheetRow,
} from "../timesheet";
import { formatCsv } from "./csv";

/** Formats the rows of any number of timesheets as one table. */
export function formatTimesheetCsv(rows: readonly TimesheetRow[]): string {
  return formatCsv(rows, [
    ["Employee", ({ userName }) => userName],
    ["Email", ({ userEmail }) => userEmail],
    ["Date", ({ date }) => date],
    ["Type", ({ type }) => getLabel(TIME_ENTRY_TYPE_LABELS, type)],
    ["Project", ({ projectName }) => projectName],
    ["Job number", ({ jobNumber }) => jobNumber],
    ["Start", ({ start }) => start],
    ["End", ({ end }) => end],
    ["All day", ({ allDay }) => allDay],
    ["Hours", ({ hours }) => hours],
    ["Notes", ({ text }) => text],
    ["ID", ({ id }) => id],
  ]);
}

export function buildTimesheetCsv(timesheet: Timesheet): ExportFile {
  const text = formatTimesheetCsv(listTimesheetRows(timesheet));
  return createTextFile(listTimesheetNameParts(timesheet), "csv", text);
}
