import {
  baseRecordSchema,
  findRecordIssue,
  idSchema,
  isEntity,
  MAX_PUSH_ITEM_COUNT,
  MAX_RECORD_NESTING_DEPTH,
  pushItemSchema,
  type Entity,
  type PushItem,
  type RecordIssue,
  type RecordPayload,
} from "@rodbook/domain";
import { z } from "zod";

import { ApiError, parseInput } from "../api-error";
import { serializeRecord, type SerializedRecord } from "../records/record-write";
import { createFieldError, createForbiddenError, type ItemError } from "./item-errors";
import { cleanJsonValue, isJsonObject, isNestedDeeperThan, mayNeedCleaning } from "./json-values";
import { findSizeError } from "./record-rules";

/** A cleaned record with a valid envelope, within the size and nesting limits. */
export interface Candidate {
  entity: Entity;
  record: SerializedRecord;
  baseUpdatedAt: string | undefined;
  /** The first schema violation, found without the stored record. */
  issue: RecordIssue | null;
}

export interface ParsedItem {
  /** The id as sent, or "" if the item has none. */
  id: string;
  /** `id` with JSON escapes. Cleaning it instead would make two different ids equal. */
  escapedId: string;
  recordId: string | null;
  sentPayload: unknown;
  content: Candidate | { error: ItemError };
}

const batchSchema = z.object({ items: z.custom<unknown[]>(Array.isArray, "Expected an array") });
const envelopeSchema = pushItemSchema.extend({ payload: baseRecordSchema });

const MILLISECOND_TIMESTAMP_LENGTH = "2027-01-08T14:00:00.000Z".length;

function findEnvelopeError(item: unknown): ItemError | null {
  const { data, error } = envelopeSchema.safeParse(item);
  if (error) {
    const [{ path, message }] = error.issues;
    return createFieldError(String(path.at(-1) ?? "item"), message);
  }
  if (data.payload.id !== data.recordId)
    return createFieldError("id", "Expected the item's recordId");
  if (data.op === "delete" && !data.payload.deleted) {
    return createFieldError("deleted", 'Expected true when op is "delete"');
  }
  // ISO 8601 has a year 0, and PostgreSQL does not.
  if (data.payload.updatedAt.startsWith("0000")) {
    return createFieldError("updatedAt", "Expected a year from 0001");
  }
  return null;
}

function normalizeUpdatedAt(payload: RecordPayload): RecordPayload {
  if (payload.updatedAt.length === MILLISECOND_TIMESTAMP_LENGTH) return payload;
  return { ...payload, updatedAt: new Date(payload.updatedAt).toISOString() };
}

function parseContent(item: unknown): ParsedItem["content"] {
  const envelopeError = findEnvelopeError(item);
  if (envelopeError) return { error: envelopeError };

  const { entity, payload, baseUpdatedAt } = item as PushItem;
  if (!isEntity(entity)) return { error: createFieldError("entity", "Expected a known entity") };
  if (entity === "projectMember") {
    return { error: createForbiddenError("Only the server writes projectMember records") };
  }
  if (isNestedDeeperThan(payload, MAX_RECORD_NESTING_DEPTH)) {
    const expectation = `Expected at most ${MAX_RECORD_NESTING_DEPTH} levels of nesting`;
    return { error: createFieldError("payload", expectation) };
  }

  let record = serializeRecord({ entity, payload: normalizeUpdatedAt(payload) });
  const sizeError = findSizeError(record);
  if (sizeError) return { error: sizeError };
  if (mayNeedCleaning(record.payloadJson)) {
    record = serializeRecord({ entity, payload: cleanJsonValue(record.payload) as RecordPayload });
  }
  return { entity, record, baseUpdatedAt, issue: findRecordIssue(entity, record.payload) };
}

function parseItem(item: unknown): ParsedItem {
  const fields = isJsonObject(item) ? item : {};
  const id = typeof fields.id === "string" ? fields.id : "";
  return {
    id,
    escapedId: JSON.stringify(id).slice(1, -1),
    recordId: idSchema.safeParse(fields.recordId).data ?? null,
    sentPayload: fields.payload,
    content: parseContent(item),
  };
}

/** Runs the checks that need no stored data. It throws for a bad batch, never for a bad item. */
export function parsePushBody(body: unknown): ParsedItem[] {
  const { items } = parseInput(batchSchema, body);
  if (items.length > MAX_PUSH_ITEM_COUNT) {
    throw new ApiError(
      413,
      "payload_too_large",
      `items: Expected at most ${MAX_PUSH_ITEM_COUNT}, received ${items.length}`,
    );
  }
  return items.map(parseItem);
}
