import type { EntryProject } from "@rodbook/client/time-entries";
import {
  computeBreakMinutes,
  DAY_END_TIME,
  formatClockTime,
  getLabel,
  TIME_ENTRY_TYPE_LABELS,
  type EntryTiming,
} from "@rodbook/domain";

export function describeProject(project: EntryProject): string {
  return project.name ?? "Former project";
}

/** Returns text such as `10:00 PM to midnight`. */
export function describeTimeRange(start: string, end: string): string {
  return `${formatClockTime(start)} to ${end === DAY_END_TIME ? "midnight" : formatClockTime(end)}`;
}

/** Returns null for an entry that has hours only, and for a note with no times. */
export function describeEntryTime({ type, allDay, start, end }: EntryTiming): string | null {
  if (allDay) return type === "note" ? null : "All day";
  return start && end && describeTimeRange(start, end);
}

/** Returns null for an entry with no unpaid break. */
export function describeBreak({ type, allDay, start, end, hours }: EntryTiming): string | null {
  if (type === "note" || allDay || !start || !end || hours === null) return null;
  const breakMinutes = computeBreakMinutes(start, end, hours);
  return breakMinutes > 0 ? `${breakMinutes} min unpaid break` : null;
}

/** Returns a sentence such as `Overlaps Work, 6:00 AM to 2:30 PM.` */
export function describeOverlap(entry: EntryTiming): string {
  const timeText = entry.allDay ? "all day" : describeEntryTime(entry);
  return `Overlaps ${getLabel(TIME_ENTRY_TYPE_LABELS, entry.type)}, ${timeText}.`;
}
