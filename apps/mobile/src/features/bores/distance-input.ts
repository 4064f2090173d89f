import {
  formatLengthInput,
  getDistanceUnit,
  INCHES_PER_FOOT,
  MAX_ROD_LENGTH_FT,
  type DepthUnit,
  type LengthInput,
  type LengthRange,
} from "@rodbook/domain";
import type { z } from "zod";

import { createLengthFieldSchema } from "../../forms/field-schemas";

export const ROD_LENGTH_RANGE: LengthRange = {
  label: "Rod length",
  minIn: INCHES_PER_FOOT,
  maxIn: MAX_ROD_LENGTH_FT * INCHES_PER_FOOT,
};

/** Formats a distance along a bore for a `LengthField`, in decimal feet or meters. */
export function formatDistanceInput(distanceFt: number | null, unit: DepthUnit): LengthInput {
  return formatLengthInput(
    distanceFt === null ? null : distanceFt * INCHES_PER_FOOT,
    getDistanceUnit(unit),
  );
}

/** Parses a `LengthField` to feet. Blank is null. */
export function createDistanceFieldSchema(
  range: LengthRange,
): z.ZodType<number | null, LengthInput> {
  return createLengthFieldSchema(range).transform((lengthIn) =>
    lengthIn === null ? null : lengthIn / INCHES_PER_FOOT,
  );
}
