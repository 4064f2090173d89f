import { format, parseISO } from "date-fns";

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
