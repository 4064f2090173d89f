import { z } from "zod";

import { MAX_ITEM_ID_LENGTH, MAX_PULL_RECORD_COUNT } from "../limits";
import { timestampSchema } from "../records/fields";
import { apiErrorSchema } from "./errors";

/** The envelope of a stored record. Other fields pass through unchecked. */
export const recordPayloadSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
});

export const pushItemSchema = z.object({
  id: z.string().min(1).max(MAX_ITEM_ID_LENGTH),
  entity: z.string(),
  recordId: z.string(),
  op: z.enum(["upsert", "delete"]),
  payload: recordPayloadSchema,
  /** The `updatedAt` of the version that the writer edited. Omitted for a new record. */
  baseUpdatedAt: timestampSchema.optional(),
});
export type PushItem = z.output<typeof pushItemSchema>;

const cursorSchema = z.string().max(200);

const syncPositionSchema = z.object({
  cursor: z.string(),
  /** Whether a pull from `cursor` has records to send. */
  hasMore: z.boolean(),
  /** True if `since` names a commit that a restore from backup lost; the position starts over. */
  isReset: z.boolean().optional(),
});
export type SyncPosition = z.output<typeof syncPositionSchema>;

/** With `since`, which is empty before the first pull, the reply has a `position`. */
export const pushQuerySchema = z.object({ since: cursorSchema.optional() });

export const pushRequestSchema = z.object({ items: z.array(pushItemSchema) });

export const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(["applied", "superseded", "rejected"]),
  /** `field` names the payload field at fault, if there is one. */
  error: apiErrorSchema.extend({ field: z.string().optional() }).optional(),
  record: recordPayloadSchema.optional(),
});
export type PushResult = z.output<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  position: syncPositionSchema.optional(),
  serverTime: timestampSchema,
});
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).default(MAX_PULL_RECORD_COUNT),
});

export const pullResponseSchema = syncPositionSchema.extend({
  records: z.array(z.object({ entity: z.string(), payload: recordPayloadSchema })),
  serverTime: timestampSchema,
});
export type PullResponse = z.output<typeof pullResponseSchema>;

export const recordVersionSchema = z.object({
  payload: recordPayloadSchema,
  userName: z.string(),
  receivedAt: timestampSchema,
  status: pushResultSchema.shape.status,
});
export type RecordVersion = z.output<typeof recordVersionSchema>;

export const recordVersionsQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
});

export const recordVersionsResponseSchema = z.object({
  versions: z.array(recordVersionSchema),
  hasMore: z.boolean(),
});
