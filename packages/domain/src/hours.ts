import type { TimeEntry } from "./records/time-entry";
import { roundTo } from "./units/numbers";

export const ALL_DAY_HOURS = 8;
const MINUTES_PER_HOUR = 60;

export type HoursByType = Record<"work" | "pto" | "sick", number>;

function toMinuteOfDay(clockTime: string): number {
  const [hour, minute] = clockTime.split(":").map(Number);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Returns the wall-clock hours between two `HH:mm` times, in any time zone and on any date. */
export function computeSpanHours(start: string, end: string): number {
  return (toMinuteOfDay(end) - toMinuteOfDay(start)) / MINUTES_PER_HOUR;
}

/** Returns the hours that `entry` counts for, to 2 decimals, so that totals equal the sum of the rows shown. */
export function computeEntryHours(
  entry: Pick<TimeEntry, "type" | "allDay" | "start" | "end" | "hours">,
): number {
  if (entry.type === "note") return 0;
  if (entry.allDay && (entry.type === "pto" || entry.type === "sick")) return ALL_DAY_HOURS;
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
