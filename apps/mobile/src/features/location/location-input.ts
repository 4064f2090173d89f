import type { LocationChange, WaypointPosition } from "@rodbook/client/waypoints";
import type { ParseResult } from "@rodbook/domain";

import { createParsedFieldSchema } from "../../forms/field-schemas";
import {
  coordinatesInputSchema,
  resolveTypedPosition,
  type CoordinatesInput,
} from "./coordinates-input";

/** The form value of a `LocationField`. */
export interface LocationInput {
  position: WaypointPosition | null;
  /** Whether the user captured or removed `position` in this form. */
  isPositionChanged: boolean;
  /** The text that is being typed over `position`, or null while the editor is closed. */
  typedCoordinates: CoordinatesInput | null;
}

export function createLocationInput(storedPosition: WaypointPosition | null): LocationInput {
  return { position: storedPosition, isPositionChanged: false, typedCoordinates: null };
}

function isBlankInput(input: CoordinatesInput): boolean {
  return (input.mode === "pair" ? input.pair : input.lat + input.lng).trim() === "";
}

function parseLocationInput(input: LocationInput): ParseResult<LocationChange> {
  const { position, isPositionChanged, typedCoordinates } = input;
  const positionChange = isPositionChanged ? position : undefined;
  if (!typedCoordinates) return { ok: true, value: positionChange };
  if (isBlankInput(typedCoordinates)) return { ok: true, value: position ? null : positionChange };

  const result = coordinatesInputSchema.safeParse(typedCoordinates);
  if (!result.success) return { ok: false, message: result.error.issues[0].message };
  return { ok: true, value: resolveTypedPosition(result.data, position) ?? positionChange };
}

/** Parses a `LocationField` to the `change` of `WaypointRepository.saveLocation`. */
export const locationFieldSchema = createParsedFieldSchema(parseLocationInput);
