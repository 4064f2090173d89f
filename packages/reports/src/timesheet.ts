import {
  computeEntryHours,
  type DateRange,
  type Project,
  type TimeEntry,
  type User,
} from "@rodbook/domain";

import { sortBy } from "./collections";
import { formatIsoDateRange, isDateInRange } from "./date-range";

/** One user's time over a range of dates. */
export interface Timesheet {
  user: Pick<User, "name" | "email" | "companyName">;
  dateRange: DateRange;
  /** The user's live entries, in any order; those outside `dateRange` are ignored. */
  entries: readonly TimeEntry[];
  /** The projects that `entries` may name. */
  projects: readonly Pick<Project, "id" | "name" | "jobNumber" | "depthUnit">[];
}

export type TimesheetRow = Pick<
  TimeEntry,
  "id" | "date" | "type" | "projectId" | "start" | "end" | "allDay" | "text"
> & {
  userName: string;
  userEmail: string;
  projectName: string | null;
  jobNumber: string | null;
  hours: number;
};

/** Returns the entries within the date range by date and start time, with the hours that each counts for. */
export function listTimesheetRows({
  user,
  dateRange,
  entries,
  projects,
}: Timesheet): TimesheetRow[] {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const sortedEntries = sortBy(
    entries.filter(({ date }) => isDateInRange(date, dateRange)),
    ({ date, start, id }) => `${date} ${start ?? "24:00"} ${id}`,
  );
  return sortedEntries.map((entry) => {
    const project = entry.projectId ? projectsById.get(entry.projectId) : undefined;
    return {
      id: entry.id,
      userName: user.name,
      userEmail: user.email,
      date: entry.date,
      type: entry.type,
      projectId: entry.projectId,
      projectName: entry.projectId && (project?.name ?? "Unavailable project"),
      jobNumber: project?.jobNumber ?? null,
      start: entry.start,
      end: entry.end,
      allDay: entry.allDay,
      hours: computeEntryHours(entry),
      text: entry.text,
    };
  });
}

export function listTimesheetNameParts({ user, dateRange }: Timesheet): string[] {
  return [user.name, "Timesheet", formatIsoDateRange(dateRange)];
}
