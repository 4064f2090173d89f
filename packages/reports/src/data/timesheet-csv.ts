import { getLabel, TIME_ENTRY_TYPE_LABELS } from "@rodbook/domain";

import { createExportFile, type ExportFile } from "../files";
import {
  listTimesheetNameParts,
  listTimesheetRows,
  type Timesheet,
  type TimesheetRow,
} from "../timesheet";
import { encodeCsv } from "./csv";

/** Encodes the rows of any number of timesheets as one table. */
export function encodeTimesheetCsv(rows: readonly TimesheetRow[]): Uint8Array {
  return encodeCsv(rows, [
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
  const bytes = encodeTimesheetCsv(listTimesheetRows(timesheet));
  return createExportFile(listTimesheetNameParts(timesheet), "csv", bytes);
}
