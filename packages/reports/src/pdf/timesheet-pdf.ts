import {
  DEFAULT_DEPTH_UNIT,
  formatClockTime,
  getLabel,
  groupBy,
  parseCalendarDate,
  TIME_ENTRY_TYPE_LABELS,
} from "@rodbook/domain";
import { format } from "date-fns";

import { sumBy } from "../collections";
import { formatDateRange } from "../date-range";
import {
  listTimesheetNameParts,
  listTimesheetRows,
  type Timesheet,
  type TimesheetRow,
} from "../timesheet";
import {
  buildPdfDocument,
  createFieldGrid,
  createTable,
  getPageFormat,
  type Field,
  type PdfDocument,
  type Section,
  type TableColumn,
} from "./layout";
import { createBlankSignatureSection } from "./signatures";
import { createLetterhead } from "./title-block";

function formatTotalHours(rows: readonly TimesheetRow[]): string {
  return sumBy(rows, ({ hours }) => hours).toFixed(2);
}

function describeTime({ allDay, start, end }: TimesheetRow): string {
  if (allDay) return "All day";
  return [start, end].flatMap((time) => (time ? formatClockTime(time) : [])).join(" to ");
}

function listTotals(rows: readonly TimesheetRow[]): Field[] {
  const typeTotals = (["work", "pto", "sick"] as const).map((type): Field => [
    TIME_ENTRY_TYPE_LABELS[type],
    formatTotalHours(rows.filter((row) => row.type === type)),
  ]);
  return [["Total", formatTotalHours(rows)], ...typeTotals];
}

function createEntrySection(rows: readonly TimesheetRow[], widthPx: number): Section {
  const columns: TableColumn<TimesheetRow>[] = [
    {
      heading: "Date",
      getText: ({ date }) => format(parseCalendarDate(date), "EEE, MMM d"),
      total: "Total",
    },
    { heading: "Type", getText: ({ type }) => getLabel(TIME_ENTRY_TYPE_LABELS, type) },
    { heading: "Project", getText: ({ projectName }) => projectName },
    { heading: "Time", getText: describeTime },
    {
      heading: "Hours",
      isNumeric: true,
      getText: (row) => (row.type === "note" ? null : formatTotalHours([row])),
      total: formatTotalHours(rows),
    },
    { heading: "Notes", getText: ({ text }) => text },
  ];
  return { title: "Entries", ...createTable({ rows, columns }, widthPx) };
}

function createProjectSection(rows: readonly TimesheetRow[], widthPx: number): Section {
  const workRows = rows.filter(({ type }) => type === "work");
  if (workRows.every(({ projectId }) => projectId === null)) return { blocks: [] };

  const groups = [...groupBy(workRows, ({ projectId }) => projectId).values()];
  const columns: TableColumn<TimesheetRow[]>[] = [
    { heading: "Project", getText: ([row]) => row.projectName ?? "No project", total: "Total" },
    { heading: "Job number", getText: ([row]) => row.jobNumber },
    {
      heading: "Hours",
      isNumeric: true,
      getText: formatTotalHours,
      total: formatTotalHours(workRows),
    },
  ];
  return { title: "Work by project", ...createTable({ rows: groups, columns }, widthPx) };
}

/** The page is A4 if all of `timesheet.projects` are metric, and otherwise Letter. */
export function buildTimesheetPdf(timesheet: Timesheet): PdfDocument {
  const { user, dateRange, projects } = timesheet;
  const isMetric = projects.length > 0 && projects.every(({ depthUnit }) => depthUnit === "m");
  const pageFormat = getPageFormat(isMetric ? "m" : DEFAULT_DEPTH_UNIT);
  const widthPx = pageFormat.contentWidthPx;
  const rows = listTimesheetRows(timesheet);
  const dateText = formatDateRange(dateRange);
  const letterhead = {
    companyName: user.companyName,
    documentName: "Timesheet",
    subject: user.name,
    dateText,
  };

  const sections = [
    { blocks: [createLetterhead(letterhead, widthPx)] },
    { title: "Hours", blocks: createFieldGrid(listTotals(rows), widthPx, "total") },
    createEntrySection(rows, widthPx),
    createProjectSection(rows, widthPx),
    createBlankSignatureSection(["Employee", "Supervisor"], widthPx),
  ];
  const chapter = { footerText: `${user.name} · ${dateText}`, sections };
  return buildPdfDocument(listTimesheetNameParts(timesheet), [chapter], pageFormat);
}
