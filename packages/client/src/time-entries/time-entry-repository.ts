import {
  addCalendarDays,
  DAY_END_TIME,
  DAY_START_TIME,
  isLeaveType,
  type DateRange,
  type EntityFields,
  type TimeEntry,
} from "@rodbook/domain";

import { Repository } from "../records/repository";

const DATE_SQL = "json_extract(payload, '$.date')";

export type TimeEntryFields = Omit<EntityFields<"timeEntry">, "userId">;

/** The shifts that start on `date`, including the part of a night shift that is on the next date. */
export interface Workday {
  date: string;
  entries: TimeEntry[];
}

/** The project that an entry names. An entry outlives the user's access to its project. */
export interface EntryProject {
  /** Null if this device never received the project. */
  name: string | null;
  /** False if the project is absent, deleted or no longer assigned to the user. */
  isAvailable: boolean;
}

/** Orders by date, then notes last, then start time. */
function getOrderKey(entry: TimeEntry): string {
  return `${entry.date} ${Number(entry.type === "note")} ${entry.start ?? ""} ${entry.id}`;
}

/** Returns whether `entry` is the part after midnight of a shift that one of `entries` starts. */
function isContinuation(entry: TimeEntry, entries: readonly TimeEntry[]): boolean {
  if (entry.start !== DAY_START_TIME || entry.end === DAY_END_TIME) return false;
  const previousDate = addCalendarDays(entry.date, -1);
  return entries.some(({ date, end }) => date === previousDate && end === DAY_END_TIME);
}

/** `entries` must include those of the day before `date`, whose night shift may end on `date`. */
function findWorkday(entries: readonly TimeEntry[], date: string): Workday | null {
  const nextDate = addCalendarDays(date, 1);
  const workEntries = entries.filter((entry) => entry.type === "work");
  const shifts = workEntries.filter(
    (entry) => entry.date === (isContinuation(entry, workEntries) ? nextDate : date),
  );
  return shifts.length > 0 ? { date, entries: shifts } : null;
}

export class TimeEntryRepository extends Repository {
  listEntries({ firstDate, lastDate }: DateRange): TimeEntry[] {
    return this.store.records
      .listRecords("timeEntry", `${DATE_SQL} BETWEEN ? AND ?`, [firstDate, lastDate])
      .sort((left, right) => (getOrderKey(left) < getOrderKey(right) ? -1 : 1));
  }

  getEntry(entryId: string): TimeEntry | null {
    return this.store.records.getLiveRecord("timeEntry", entryId);
  }

  getEntryProject(projectId: string): EntryProject {
    const { records } = this.store;
    const project = records.getRecord("project", projectId);
    return {
      name: project?.name ?? null,
      isAvailable: project !== null && !project.deleted && !records.isUnassigned(projectId),
    };
  }

  createEntry(fields: TimeEntryFields): TimeEntry {
    const { records, userId, generateId } = this.store;
    return records.createRecord("timeEntry", generateId(), { ...fields, userId });
  }

  updateEntry(entryId: string, changes: Partial<TimeEntryFields>): void {
    this.store.records.updateRecord("timeEntry", entryId, changes);
  }

  deleteEntries(entryIds: readonly string[]): void {
    this.store.records.deleteRecords("timeEntry", entryIds);
  }

  restoreEntries(entryIds: readonly string[]): void {
    this.store.records.restoreRecords("timeEntry", entryIds);
  }

  /** Returns the last workday before `date`, or null if `date` already has a shift or leave. */
  findWorkdayToCopy(date: string): Workday | null {
    const lastWorkDate = this.findLastWorkDate(date);
    if (!lastWorkDate) return null;

    const entries = this.listEntries({
      firstDate: addCalendarDays(lastWorkDate, -2),
      lastDate: date,
    });
    const hasLeave = entries.some((entry) => entry.date === date && isLeaveType(entry.type));
    if (hasLeave || findWorkday(entries, date)) return null;
    // `lastWorkDate` may hold only the end of a night shift that started the day before.
    return (
      findWorkday(entries, lastWorkDate) ?? findWorkday(entries, addCalendarDays(lastWorkDate, -1))
    );
  }

  /** Repeats the shifts of `workday` on `date`, without their text or any unavailable project. */
  copyWorkday(workday: Workday, date: string): TimeEntry[] {
    return this.store.database.runInTransaction(() =>
      workday.entries.map(({ date: sourceDate, projectId, allDay, start, end, hours }) =>
        this.createEntry({
          type: "work",
          date: sourceDate === workday.date ? date : addCalendarDays(date, 1),
          projectId: projectId && this.getEntryProject(projectId).isAvailable ? projectId : null,
          allDay,
          start,
          end,
          hours,
        }),
      ),
    );
  }

  private findLastWorkDate(beforeDate: string): string | null {
    const [{ lastDate }] = this.store.database.selectRows<{ lastDate: string | null }>(
      `SELECT max(${DATE_SQL}) AS lastDate FROM records
       WHERE entity = 'timeEntry' AND deleted = 0 AND ${DATE_SQL} < ?
         AND json_extract(payload, '$.type') = 'work'`,
      [beforeDate],
    );
    return lastDate;
  }
}
