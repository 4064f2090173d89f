import { formatStationInput, parseStation, type DepthUnit } from "@rodbook/domain";

import { createParsedFieldSchema } from "./field-schemas";

/** A typed station. Like `LengthInput`, it carries the unit that it was typed in. */
export interface StationInput {
  unit: DepthUnit;
  text: string;
}

export function createStationInput(stationFt: number | null, unit: DepthUnit): StationInput {
  return { unit, text: formatStationInput(stationFt, unit) };
}

/** Parses a `StationField` to feet. Blank is null. */
export const stationFieldSchema = createParsedFieldSchema(({ text, unit }: StationInput) =>
  parseStation(text, unit),
);
