import { z } from "zod";

import {
  MAX_DEPTH_IN,
  MAX_DIAMETER_IN,
  MAX_LENGTH_IN,
  MAX_MEDIA_BYTES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PITCH_PCT,
  MAX_SORT_KEY_LENGTH,
} from "../limits";

// Lower case only: ids are compared as text on the phone and as `uuid` in PostgreSQL.
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lower-case UUID");

export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date();

export const sortKeySchema = z
  .string()
  .max(MAX_SORT_KEY_LENGTH)
  .regex(/^[0-9A-Za-z]+$/, "Expected a non-empty base-62 string");

export const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.regex(/\S/, "Expected a non-blank string");
export const freeTextSchema = shortTextSchema.default("");
export const notesSchema = z.string().max(MAX_NOTES_LENGTH).default("");

export const depthInSchema = z.number().min(0).max(MAX_DEPTH_IN);
export const pitchPctSchema = z.number().min(-MAX_PITCH_PCT).max(MAX_PITCH_PCT);
export const lengthInSchema = z.number().min(0).max(MAX_LENGTH_IN);
export const diameterInSchema = z.number().min(0).max(MAX_DIAMETER_IN);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const sizeBytesSchema = z.int().min(0).max(MAX_MEDIA_BYTES);

/** Allows `schema`'s field to be null or omitted; an omitted field reads as null. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const projectRecordSchema = baseRecordSchema.extend({ projectId: idSchema });
