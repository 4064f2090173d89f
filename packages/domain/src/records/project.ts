import { z } from "zod";

import { MAX_PITCH_PCT } from "../limits";
import {
  baseRecordSchema,
  calendarDateSchema,
  depthInSchema,
  idSchema,
  makeOptional,
  nameSchema,
  notesSchema,
  projectRecordSchema,
  shortTextSchema,
  timestampSchema,
} from "./fields";

export const DEPTH_UNITS = ["ft_in", "in", "ft", "m"] as const;
export type DepthUnit = (typeof DEPTH_UNITS)[number];
export const DEFAULT_DEPTH_UNIT: DepthUnit = "ft_in";

export const projectSchema = baseRecordSchema.extend({
  ownerId: idSchema,
  name: nameSchema,
  jobNumber: makeOptional(shortTextSchema),
  client: makeOptional(shortTextSchema),
  depthUnit: z.enum(DEPTH_UNITS),
  clonedFromId: makeOptional(idSchema),
  createdAt: timestampSchema,
  permitNumber: makeOptional(shortTextSchema),
  minDepthIn: makeOptional(depthInSchema),
  maxPitchChangePct: makeOptional(
    z
      .number()
      .min(0)
      .max(2 * MAX_PITCH_PCT),
  ),
  minClearanceIn: makeOptional(depthInSchema),
});
export type Project = z.output<typeof projectSchema>;

/** Written by the server only. `deleted` means that the user was unassigned. */
export const projectMemberSchema = projectRecordSchema.extend({ userId: idSchema });

export const locateTicketSchema = projectRecordSchema
  .extend({
    ticketNumber: nameSchema,
    startDate: calendarDateSchema,
    expiryDate: calendarDateSchema,
    notes: notesSchema,
  })
  .refine((ticket) => ticket.expiryDate >= ticket.startDate, {
    path: ["expiryDate"],
    message: "Expected a date on or after startDate",
  });
export type LocateTicket = z.output<typeof locateTicketSchema>;
