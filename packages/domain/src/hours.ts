import { addCalendarDays } from "./dates";
import type { TimeEntry, TimeEntryType } from "./records/time-entry";
import { formatNumber, roundTo } from "./units/numbers";

export const ALL_DAY_HOURS = 8;
export const HOURS_PER_DAY = 24;
export const DAY_START_TIME = "00:00";
/** Midnight as the `end` of an entry. */
export const DAY_END_TIME = "24:00";
const MINUTES_PER_HOUR = 60;

/** The fields that say when an entry takes place and what it counts for. */
export type EntryTiming = Pick<TimeEntry, "type" | "allDay" | "start" | "end" | "hours">;

export type HoursByType = Record<"work" | "pto" | "sick", number>;

function toMinuteOfDay(clockTime: string): number {
  const [hour, minute] = clockTime.split(":").map(Number);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Returns the wall-clock hours between two `HH:mm` times, in any time zone and on any date. */
export function computeSpanHours(start: string, end: string): number {
  return (toMinuteOfDay(end) - toMinuteOfDay(start)) / MINUTES_PER_HOUR;
}

/** Like `computeSpanHours`, but an `end` before `start` is on the next day. */
export function computeShiftHours(start: string, end: string): number {
  return computeSpanHours(start, end) + (end < start ? HOURS_PER_DAY : 0);
}

/** Returns the whole minutes of a shift that `paidHours` omits; negative if it exceeds the shift. */
export function computeBreakMinutes(start: string, end: string, paidHours: number): number {
  return roundTo((computeShiftHours(start, end) - paidHours) * MINUTES_PER_HOUR, 0);
}

export function computePaidHours(start: string, end: string, breakMinutes: number): number {
  return roundTo(Math.max(0, computeShiftHours(start, end) - breakMinutes / MINUTES_PER_HOUR), 2);
}

export function isLeaveType(type: TimeEntryType): boolean {
  return type === "pto" || type === "sick";
}

/** Returns the hours that `entry` counts for, to 2 decimals, so that totals equal the sum of the rows shown. */
export function computeEntryHours(entry: EntryTiming): number {
  if (entry.type === "note") return 0;
  if (entry.allDay && isLeaveType(entry.type)) return ALL_DAY_HOURS;
  const spanHours = entry.start && entry.end ? computeSpanHours(entry.start, entry.end) : 0;
  return roundTo(entry.hours ?? spanHours, 2);
}

export function sumHoursByType(entries: readonly TimeEntry[]): HoursByType {
  function sumHours(type: keyof HoursByType): number {
    const hours = entries.filter((entry) => entry.type === type).map(computeEntryHours);
    return roundTo(
      hours.reduce((total, entryHours) => total + entryHours, 0),
      2,
    );
  }
  return { work: sumHours("work"), pto: sumHours("pto"), sick: sumHours("sick") };
}

/** Formats 8.5 as `8.5 h`. */
export function formatHours(hours: number): string {
  return `${formatNumber(hours)} h`;
}

/** Returns whether two entries of one date count the same time twice. A note overlaps nothing. */
export function hasTimeOverlap(
  first: Omit<EntryTiming, "hours">,
  second: Omit<EntryTiming, "hours">,
): boolean {
  if (first.type === "note" || second.type === "note") return false;
  if (first.allDay || second.allDay) return true;
  if (!first.start || !first.end || !second.start || !second.end) return false;
  return first.start < second.end && second.start < first.end;
}

/**
 * Returns `entry` alone or, if its `end` is before its `start`, its parts before and after midnight.
 * The parts' hours add up to `entry.hours`; an unpaid break is deducted from the longer part first.
 */
export function splitAtMidnight<Entry extends EntryTiming & { date: string }>(
  entry: Entry,
): [Entry] | [Entry, Entry] {
  const { start, end, hours } = entry;
  if (!start || !end || end >= start) return [entry];

  const evening = { ...entry, end: DAY_END_TIME };
  const morning = { ...entry, date: addCalendarDays(entry.date, 1), start: DAY_START_TIME };
  if (hours === null) return [evening, morning];

  const eveningSpanHours = computeSpanHours(start, DAY_END_TIME);
  const morningSpanHours = computeSpanHours(DAY_START_TIME, end);
  const shorterHours = roundTo(Math.min(eveningSpanHours, morningSpanHours, hours), 2);
  const longerHours = roundTo(hours - shorterHours, 2);
  const isEveningLonger = eveningSpanHours > morningSpanHours;
  return [
    { ...evening, hours: isEveningLonger ? longerHours : shorterHours },
    { ...morning, hours: isEveningLonger ? shorterHours : longerHours },
  ];
}
