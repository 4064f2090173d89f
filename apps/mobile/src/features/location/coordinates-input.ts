import type { WaypointPosition } from "@rodbook/client/waypoints";
import {
  formatCoordinate,
  formatNumberInput,
  parseCoordinate,
  parseCoordinatePair,
  type CoordinateAxis,
  type Coordinates,
} from "@rodbook/domain";
import { z } from "zod";

import { createParsedFieldSchema } from "../../forms/field-schemas";

/** About 1 mm, which keeps the precision of a survey receiver. */
const MAX_FRACTION_DIGITS = 8;

/** A position as typed: in one field for each axis, or as a pair on one line. */
export type CoordinatesInput =
  { mode: "fields"; lat: string; lng: string } | { mode: "pair"; pair: string };

export const coordinatesInputSchema: z.ZodType<Coordinates, CoordinatesInput> = z
  .discriminatedUnion("mode", [
    z.object({
      mode: z.literal("fields"),
      lat: createParsedFieldSchema((text: string) => parseCoordinate(text, "lat")),
      lng: createParsedFieldSchema((text: string) => parseCoordinate(text, "lng")),
    }),
    z.object({ mode: z.literal("pair"), pair: createParsedFieldSchema(parseCoordinatePair) }),
  ])
  .transform((parsed) =>
    parsed.mode === "pair" ? parsed.pair : { lat: parsed.lat, lng: parsed.lng },
  );

/** Returns the input that shows `position`, or a blank one. */
export function createCoordinatesInput(position: Coordinates | null): CoordinatesInput {
  if (!position) return { mode: "fields", lat: "", lng: "" };
  return {
    mode: "fields",
    lat: formatCoordinate(position.lat),
    lng: formatCoordinate(position.lng),
  };
}

/** Returns `text` as two fields, or null if it is not a valid pair. */
export function splitCoordinatePair(text: string): CoordinatesInput | null {
  const result = parseCoordinatePair(text);
  if (!result.ok) return null;
  return {
    mode: "fields",
    lat: formatNumberInput(result.value.lat, MAX_FRACTION_DIGITS),
    lng: formatNumberInput(result.value.lng, MAX_FRACTION_DIGITS),
  };
}

/** Converts `input` to `mode`. Text that cannot be split is kept in the latitude field. */
export function convertInputMode(
  input: CoordinatesInput,
  mode: CoordinatesInput["mode"],
): CoordinatesInput {
  if (input.mode === mode) return input;
  if (input.mode === "pair") {
    return splitCoordinatePair(input.pair) ?? { mode: "fields", lat: input.pair, lng: "" };
  }
  return { mode: "pair", pair: [input.lat, input.lng].filter(Boolean).join(", ") };
}

/**
 * Returns the position to store after the user typed over `original`, or undefined if they changed
 * nothing. An axis that still has its displayed value keeps its unrounded one.
 */
export function resolveTypedPosition(
  typed: Coordinates,
  original: Coordinates | null,
): WaypointPosition | undefined {
  function resolveAxis(axis: CoordinateAxis): number {
    if (!original) return typed[axis];
    const displayed = parseCoordinate(formatCoordinate(original[axis]), axis);
    return displayed.ok && displayed.value === typed[axis] ? original[axis] : typed[axis];
  }

  const lat = resolveAxis("lat");
  const lng = resolveAxis("lng");
  return lat === original?.lat && lng === original.lng ? undefined : { lat, lng, accuracyM: null };
}
