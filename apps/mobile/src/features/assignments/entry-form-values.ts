import {
  ALL_DAY_HOURS,
  computeBreakMinutes,
  computeEntryHours,
  computePaidHours,
  formatNumberInput,
  isLeaveType,
  parseNumber,
  type TimeEntry,
  type TimeEntryType,
} from "@rodbook/domain";

const DEFAULT_START_TIME = "07:00";
const DEFAULT_END_TIME = "15:00";

export interface EntryFormValues {
  type: TimeEntryType;
  date: string;
  projectId: string | null;
  allDay: boolean;
  start: string;
  /** `24:00` for midnight. */
  end: string;
  /** Whether the user accepted that an `end` before `start` is on the next day. */
  isSplit: boolean;
  /** Not stored. It keeps the unpaid break while `start` and `end` change. */
  breakMinutes: number;
  hours: string;
  text: string;
}

/** Returns whether the user sets the hours: a note has none, and all-day leave has a fixed count. */
export function hasHoursField({ type, allDay }: EntryFormValues): boolean {
  return type !== "note" && !(allDay && isLeaveType(type));
}

export function hasDefaultTimes({ start, end, breakMinutes }: EntryFormValues): boolean {
  return start === DEFAULT_START_TIME && end === DEFAULT_END_TIME && breakMinutes === 0;
}

/** Returns the text of the hours field that follows from the other values. */
export function deriveHoursText({
  allDay,
  start,
  end,
  breakMinutes,
}: Omit<EntryFormValues, "hours">): string {
  return formatNumberInput(allDay ? ALL_DAY_HOURS : computePaidHours(start, end, breakMinutes));
}

/** Returns the unpaid break that the text of the hours field implies. */
export function deriveBreakMinutes({ allDay, start, end, hours }: EntryFormValues): number {
  const result = parseNumber(hours);
  if (allDay || !result.ok || result.value === null) return 0;
  return Math.max(0, computeBreakMinutes(start, end, result.value));
}

export function getNewEntryValues(date: string): EntryFormValues {
  const values = {
    type: "work" as const,
    date,
    projectId: null,
    allDay: false,
    start: DEFAULT_START_TIME,
    end: DEFAULT_END_TIME,
    isSplit: false,
    breakMinutes: 0,
    text: "",
  };
  return { ...values, hours: deriveHoursText(values) };
}

export function getStoredEntryValues(entry: TimeEntry): EntryFormValues {
  const hasTimes = entry.start !== null && entry.end !== null;
  const values = {
    type: entry.type,
    date: entry.date,
    projectId: entry.projectId,
    // The API accepts hours with no times. Such leave is not shown as all day, which counts 8 hours.
    allDay: entry.allDay || (!hasTimes && !isLeaveType(entry.type)),
    start: entry.start ?? DEFAULT_START_TIME,
    end: entry.end ?? DEFAULT_END_TIME,
    isSplit: false,
    breakMinutes: 0,
    text: entry.text,
  };
  const hours =
    entry.type === "note" ? deriveHoursText(values) : formatNumberInput(computeEntryHours(entry));
  return { ...values, hours, breakMinutes: deriveBreakMinutes({ ...values, hours }) };
}
