import { z } from "zod";

import { RECORD_SCHEMAS, type Entity } from "./entities";

export interface RecordIssue {
  field: string;
  /** Technical text that starts with the field's path. */
  message: string;
}

/**
 * Ends an array, and the arrays in it, at the first invalid element. Zod builds an issue for every
 * invalid element, which takes seconds for the arrays of one push.
 */
function truncateInvalidArray(schema: z.core.$ZodType, value: unknown): unknown {
  if (!Array.isArray(value) || !(schema instanceof z.ZodArray)) return value;
  const index = value.findIndex((element) => !z.validate(schema.element, element));
  if (index === -1) return value;
  return [...value.slice(0, index), truncateInvalidArray(schema.element, value[index])];
}

function listIssues(entity: Entity, payload: Record<string, unknown>): z.core.$ZodIssue[] {
  const schema = RECORD_SCHEMAS[entity];
  const isValid: boolean = schema.validate(payload);
  if (isValid) return [];
  const entries = Object.entries<z.ZodType>(schema.shape).map(([field, fieldSchema]) => [
    field,
    truncateInvalidArray(fieldSchema, payload[field]),
  ]);
  return schema.safeParse(Object.fromEntries(entries)).error?.issues ?? [];
}

/**
 * Returns the first schema violation in `payload`, or null. An unknown enum value is accepted if
 * `storedPayload` already holds it, so that an older app version can edit a newer one's record.
 */
export function findRecordIssue(
  entity: Entity,
  payload: Record<string, unknown>,
  storedPayload?: Record<string, unknown>,
): RecordIssue | null {
  for (const issue of listIssues(entity, payload)) {
    const field = String(issue.path[0]);
    const isStoredEnumValue =
      issue.code === "invalid_value" &&
      typeof payload[field] === "string" &&
      payload[field] === storedPayload?.[field];
    if (!isStoredEnumValue) {
      return { field, message: `${issue.path.join(".")}: ${issue.message}` };
    }
  }
  return null;
}
