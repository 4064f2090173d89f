import { z } from "zod";

import {
  baseRecordSchema,
  calendarDateSchema,
  idSchema,
  makeOptional,
  notesSchema,
} from "./fields";

export const TIME_ENTRY_TYPES = ["work", "pto", "sick", "note"] as const;
export type TimeEntryType = (typeof TIME_ENTRY_TYPES)[number];

const startTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected a time from 00:00 to 23:59");
const endTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Expected a time from 00:00 to 24:00");

export const timeEntrySchema = baseRecordSchema
  .extend({
    userId: idSchema,
    type: z.enum(TIME_ENTRY_TYPES),
    projectId: makeOptional(idSchema),
    date: calendarDateSchema,
    start: makeOptional(startTimeSchema),
    end: makeOptional(endTimeSchema),
    hours: makeOptional(z.number().min(0).max(24)),
    text: notesSchema,
    allDay: z.boolean().default(false),
  })
  .refine((entry) => !entry.start || !entry.end || entry.end > entry.start, {
    path: ["end"],
    message: "Expected a time after start",
  });
export type TimeEntry = z.output<typeof timeEntrySchema>;
