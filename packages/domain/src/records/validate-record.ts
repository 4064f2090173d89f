import { RECORD_SCHEMAS, type Entity } from "./entities";

export interface RecordIssue {
  field: string;
  /** Technical text that starts with the field's path. */
  message: string;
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
  const issues = RECORD_SCHEMAS[entity].safeParse(payload).error?.issues ?? [];
  for (const issue of issues) {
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
