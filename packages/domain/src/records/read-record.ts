import { z } from "zod";

import {
  ENTITIES,
  RECORD_SCHEMAS,
  type Entity,
  type EntityRecord,
  type RecordPayload,
} from "./entities";
import { DEFAULT_DEPTH_UNIT, projectSchema } from "./project";

function listFieldDefaults(entity: Entity): [field: string, value: unknown][] {
  return Object.entries<z.ZodType>(RECORD_SCHEMAS[entity].shape)
    .filter(([, fieldSchema]) => fieldSchema instanceof z.ZodDefault)
    .map(([field, fieldSchema]) => [field, fieldSchema.parse(undefined)]);
}

const FIELD_DEFAULTS = new Map(
  ENTITIES.map((entity) => [entity, Object.fromEntries(listFieldDefaults(entity))]),
);

const displayUnitSchema = projectSchema.shape.depthUnit.catch(DEFAULT_DEPTH_UNIT);

/**
 * Returns a copy of `payload` with defaults for its omitted fields. It does not validate, so a
 * record with a newer app version's fields or enum values stays readable.
 */
export function readRecord<E extends Entity>(entity: E, payload: RecordPayload): EntityRecord<E> {
  const record: Record<string, unknown> = Object.assign({}, FIELD_DEFAULTS.get(entity), payload);
  if (entity === "project") {
    record.depthUnit = displayUnitSchema.parse(record.depthUnit);
  }
  return record as EntityRecord<E>;
}
