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
});
export type PushItem = z.output<typeof pushItemSchema>;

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
  serverTime: timestampSchema,
});
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).default(MAX_PULL_RECORD_COUNT),
});

export const pullResponseSchema = z.object({
  records: z.array(z.object({ entity: z.string(), payload: recordPayloadSchema })),
  cursor: z.string(),
  hasMore: z.boolean(),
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

export const recordVersionsResponseSchema = z.object({ versions: z.array(recordVersionSchema) });
