import { z } from "zod";

import { idSchema, timestampSchema } from "../records/fields";

/** The size of a device's log, and so of one upload. */
export const MAX_DEVICE_DIAGNOSTIC_COUNT = 30;
export const MAX_USER_DIAGNOSTIC_COUNT = 200;
export const MAX_STACK_FRAME_COUNT = 8;

/** An open set, so that the server accepts the values of a newer app. */
const identifierSchema = z
  .string()
  .regex(/^[!-~]{1,120}$/, "Expected 1 to 120 printable ASCII characters without spaces");

/** One kind of error on one device. It has no field for free text. */
export const diagnosticSchema = z.object({
  id: idSchema,
  deviceId: identifierSchema,
  appVersion: identifierSchema.optional(),
  platform: identifierSchema.optional(),
  source: identifierSchema,
  /** The pattern of the route, with parameter names in place of their values. */
  route: identifierSchema.optional(),
  errorName: identifierSchema,
  errorCode: identifierSchema.optional(),
  httpStatus: z.int().optional(),
  /** Each is `functionName@line:column`, innermost first. */
  stackFrames: z.array(identifierSchema).max(MAX_STACK_FRAME_COUNT),
  occurrenceCount: z.int32().min(1),
  firstOccurredAt: timestampSchema,
  lastOccurredAt: timestampSchema,
});
export type Diagnostic = z.output<typeof diagnosticSchema>;

export const diagnosticsRequestSchema = z.object({
  entries: z
    .array(diagnosticSchema)
    .min(1)
    .max(MAX_DEVICE_DIAGNOSTIC_COUNT)
    .refine(
      (entries) => new Set(entries.map(({ id }) => id)).size === entries.length,
      "Expected a different id for each entry",
    ),
});
