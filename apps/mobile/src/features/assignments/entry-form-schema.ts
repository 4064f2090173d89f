import {
  ALL_DAY_HOURS,
  computeBreakMinutes,
  computePaidHours,
  formatNumber,
  HOURS_PER_DAY,
  parseNumber,
  roundTo,
  type EntryTiming,
  type ParseResult,
  type TimeEntry,
} from "@rodbook/domain";
import { z } from "zod";

import { notesFieldSchema } from "../../forms/field-schemas";
import type { DraftForm } from "../../forms/use-draft-form";
import { hasHoursField, type EntryFormValues } from "./entry-form-values";

/** For a night shift, `end` is before `start`; `splitAtMidnight` makes it storable. */
type EntryFormOutput = EntryTiming & Pick<TimeEntry, "date" | "projectId" | "text">;

export type EntryForm = DraftForm<EntryFormValues, EntryFormOutput>;

function checkAllDayHours(hours: number | null): ParseResult<number> {
  if (hours === null || hours < 0 || hours > HOURS_PER_DAY) {
    return { ok: false, message: `Enter 0 to ${HOURS_PER_DAY} hours.` };
  }
  return { ok: true, value: roundTo(hours, 2) };
}

/** Null `hours` count the whole shift. */
function checkShiftHours(hours: number | null, start: string, end: string): ParseResult<number> {
  const shiftHours = computePaidHours(start, end, 0);
  const paidHours = roundTo(hours ?? shiftHours, 2);
  if (paidHours < 0 || computeBreakMinutes(start, end, paidHours) < 0) {
    return {
      ok: false,
      message: `Enter 0 to ${formatNumber(shiftHours)} hours, the time from start to end.`,
    };
  }
  return { ok: true, value: paidHours };
}

function parseHours(values: EntryFormValues): ParseResult<number | null> {
  if (!hasHoursField(values))
    return { ok: true, value: values.type === "note" ? null : ALL_DAY_HOURS };
  const result = parseNumber(values.hours);
  if (!result.ok) return result;
  return values.allDay
    ? checkAllDayHours(result.value)
    : checkShiftHours(result.value, values.start, values.end);
}

function parseEnd({ allDay, start, end, isSplit }: EntryFormValues): ParseResult<string | null> {
  if (allDay) return { ok: true, value: null };
  if (end > start || (end < start && isSplit)) return { ok: true, value: end };
  return { ok: false, message: "End must be after start." };
}

function parseText({ type, text }: EntryFormValues): ParseResult<string> {
  const result = notesFieldSchema.safeParse(text);
  if (!result.success) return { ok: false, message: result.error.issues[0].message };
  if (type === "note" && result.data === "") return { ok: false, message: "Write the note." };
  return { ok: true, value: result.data };
}

/** The rules for `end`, `hours` and `text` each depend on other fields. */
export const entryFormSchema = z
  .custom<EntryFormValues>()
  .transform((values, context): EntryFormOutput => {
    const end = parseEnd(values);
    const hours = parseHours(values);
    const text = parseText(values);
    for (const [field, result] of Object.entries({ end, hours, text })) {
      if (!result.ok) context.addIssue({ code: "custom", path: [field], message: result.message });
    }
    if (!end.ok || !hours.ok || !text.ok) return z.NEVER;

    return {
      type: values.type,
      date: values.date,
      projectId: values.projectId,
      allDay: values.allDay,
      start: values.allDay ? null : values.start,
      end: end.value,
      hours: hours.value,
      text: text.value,
    };
  });

/** Adds every timing field of `output` to `changes` if one changed: they are valid only together. */
export function completeTimingChanges(
  output: EntryFormOutput,
  changes: Partial<EntryFormOutput>,
): Partial<EntryFormOutput> {
  const { type, allDay, start, end, hours } = output;
  const timing = { type, allDay, start, end, hours };
  const hasTimingChange = Object.keys(timing).some((field) => field in changes);
  return hasTimingChange ? { ...changes, ...timing } : changes;
}
