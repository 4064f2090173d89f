import {
  addDays,
  differenceInCalendarDays,
  endOfMonth,
  format,
  parseISO,
  startOfMonth,
  startOfWeek,
} from "date-fns";

/** An inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date | number): string {
  return format(instant, "yyyy-MM-dd");
}

/** Returns local midnight of a `YYYY-MM-DD` date. `new Date(calendarDate)` would parse it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Formats `2027-01-08` as `Jan 8, 2027`. */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), "MMM d, yyyy");
}

/** Formats `2027-01-08` as `Friday, January 8`. */
export function formatWeekdayDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), "EEEE, MMMM d");
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Returns the week, from Sunday to Saturday, that contains `calendarDate`. */
export function getWeekRange(calendarDate: string): DateRange {
  const firstDate = toCalendarDate(
    startOfWeek(parseCalendarDate(calendarDate), { weekStartsOn: 0 }),
  );
  return { firstDate, lastDate: addCalendarDays(firstDate, 6) };
}

export function getMonthRange(calendarDate: string): DateRange {
  const date = parseCalendarDate(calendarDate);
  return {
    firstDate: toCalendarDate(startOfMonth(date)),
    lastDate: toCalendarDate(endOfMonth(date)),
  };
}

/** Returns the local wall-clock time of `instant` as `HH:mm`. */
export function toClockTime(instant: Date | number): string {
  return format(instant, "HH:mm");
}

/** Returns an `HH:mm` time on a local date that has no daylight saving transition. */
export function parseClockTime(clockTime: string): Date {
  return parseISO(`2025-01-15T${clockTime}`);
}

/** Formats `14:30` as `2:30 PM`. */
export function formatClockTime(clockTime: string): string {
  return format(parseClockTime(clockTime), "h:mm a");
}

/**
 * Formats an ISO timestamp in local time as `today, 10:42 AM`, `yesterday` or `Dec 18`. `today` is
 * a `YYYY-MM-DD` parameter because the React Compiler caches a call by its arguments.
 */
export function formatRelativeTimestamp(timestamp: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseCalendarDate(today), timestamp);
  if (dayCount === 0) return `today, ${format(timestamp, "h:mm a")}`;
  if (dayCount === 1) return "yesterday";
  return format(timestamp, dayCount < 300 ? "MMM d" : "MMM d, yyyy");
}

/** Formats an ISO timestamp in local time as `Jan 8, 2027, 2:30 PM`. */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, "MMM d, yyyy, h:mm a");
}
