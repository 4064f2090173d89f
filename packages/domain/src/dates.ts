import { differenceInCalendarDays, format, parseISO } from "date-fns";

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

/** Formats an ISO timestamp in local time as `today, 10:42 AM`, `yesterday` or `Dec 18`. */
export function formatRelativeTimestamp(timestamp: string, nowMs: number = Date.now()): string {
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount === 0) return `today, ${format(timestamp, "h:mm a")}`;
  if (dayCount === 1) return "yesterday";
  return format(timestamp, dayCount < 300 ? "MMM d" : "MMM d, yyyy");
}

/** Formats an ISO timestamp in local time as `Jan 8, 2027, 2:30 PM`. */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, "MMM d, yyyy, h:mm a");
}
