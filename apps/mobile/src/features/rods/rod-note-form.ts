import type { RodFields } from "@rodbook/client/bores";
import {
  formatLengthInput,
  MAX_LENGTH_IN,
  type DepthUnit,
  type GroundType,
  type Rod,
} from "@rodbook/domain";
import { z } from "zod";

import { createLengthFieldSchema, notesFieldSchema } from "../../forms/field-schemas";
import {
  createDistanceFieldSchema,
  formatDistanceInput,
  ROD_LENGTH_RANGE,
} from "../bores/distance-input";

/** The ground type choice for a rod that has none of its own. */
export const UNCHANGED_GROUND = "unchanged";

export const rodNoteSchema = z
  .object({
    notes: notesFieldSchema,
    groundType: z
      .custom<GroundType | typeof UNCHANGED_GROUND>()
      .transform((choice) => (choice === UNCHANGED_GROUND ? null : choice)),
    offsetMagnitudeIn: createLengthFieldSchema({ label: "Offset", minIn: 0, maxIn: MAX_LENGTH_IN }),
    offsetSide: z.enum(["left", "right"]).nullable(),
    lengthFt: createDistanceFieldSchema(ROD_LENGTH_RANGE),
  })
  .refine(({ offsetMagnitudeIn, offsetSide }) => !offsetMagnitudeIn || offsetSide !== null, {
    path: ["offsetSide"],
    message: "Choose left or right.",
  });

type RodNoteOutput = z.output<typeof rodNoteSchema>;

export function getRodNoteValues(rod: Rod, unit: DepthUnit): z.input<typeof rodNoteSchema> {
  const { offsetIn } = rod;
  const side = offsetIn !== null && offsetIn < 0 ? "left" : "right";
  return {
    notes: rod.notes,
    groundType: rod.groundType ?? UNCHANGED_GROUND,
    offsetMagnitudeIn: formatLengthInput(offsetIn && Math.abs(offsetIn), unit),
    offsetSide: offsetIn ? side : null,
    lengthFt: formatDistanceInput(rod.lengthFt, unit),
  };
}

/** Combines the offset's two fields. Changing only its side keeps the stored magnitude unrounded. */
export function getRodChanges(
  rod: Rod,
  output: RodNoteOutput,
  { offsetMagnitudeIn, offsetSide, ...changes }: Partial<RodNoteOutput>,
): RodFields {
  if (offsetMagnitudeIn === undefined && offsetSide === undefined) return changes;
  const offsetIn = offsetMagnitudeIn === undefined ? rod.offsetIn : offsetMagnitudeIn;
  const sign = output.offsetSide === "left" ? -1 : 1;
  return { ...changes, offsetIn: offsetIn && sign * Math.abs(offsetIn) };
}
