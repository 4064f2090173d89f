import type { NumberedRod, ParseResult } from "@rodbook/domain";
import { z } from "zod";

import { createParsedFieldSchema, nullableTextFieldSchema } from "../../forms/field-schemas";

type NullableTextSchema = z.ZodType<string | null, string>;

/** Parses a typed rod number to that rod's id. Blank is null. */
function parseRodNumber(text: string, rods: readonly NumberedRod[]): ParseResult<string | null> {
  if (text.trim() === "") return { ok: true, value: null };
  const rod = rods.find(({ number }) => number === Number(text));
  if (rod) return { ok: true, value: rod.id };
  const message =
    rods.length === 0
      ? "This bore has no rods yet. Leave the rod blank."
      : `Enter a rod from 1 to ${rods.length}, or leave it blank.`;
  return { ok: false, message };
}

export function createWaypointDetailsSchema(
  rods: readonly NumberedRod[],
): z.ZodObject<{ label: NullableTextSchema; rodId: NullableTextSchema }> {
  return z.object({
    label: nullableTextFieldSchema,
    rodId: createParsedFieldSchema((text: string) => parseRodNumber(text, rods)),
  });
}

/** Returns the initial values of a new waypoint: no label, and the latest rod. */
export function getDefaultWaypointDetails(rods: readonly NumberedRod[]): {
  label: string;
  rodId: string;
} {
  return { label: "", rodId: String(rods.at(-1)?.number ?? "") };
}
