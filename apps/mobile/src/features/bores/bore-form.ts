import {
  formatLengthInput,
  getDistanceUnit,
  INCHES_PER_FOOT,
  MAX_ROD_LENGTH_FT,
  type BoreLog,
  type DepthUnit,
  type LengthRange,
} from "@rodbook/domain";
import { z } from "zod";

import {
  createRequiredLengthFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";

const ROD_LENGTH_RANGE: LengthRange = {
  label: "Rod length",
  minIn: INCHES_PER_FOOT,
  maxIn: MAX_ROD_LENGTH_FT * INCHES_PER_FOOT,
};

export const boreFormSchema = z.object({
  name: textFieldSchema.min(1, "Enter a bore name."),
  date: z.string(),
  rodLengthFt: createRequiredLengthFieldSchema(ROD_LENGTH_RANGE).transform(
    (lengthIn) => lengthIn / INCHES_PER_FOOT,
  ),
  entryNotes: notesFieldSchema,
  exitNotes: notesFieldSchema,
  notes: notesFieldSchema,
});

export function getBoreFormValues(
  boreLog: BoreLog,
  depthUnit: DepthUnit,
): z.input<typeof boreFormSchema> {
  return {
    name: boreLog.name,
    date: boreLog.date,
    rodLengthFt: formatLengthInput(
      boreLog.rodLengthFt * INCHES_PER_FOOT,
      getDistanceUnit(depthUnit),
    ),
    entryNotes: boreLog.entryNotes,
    exitNotes: boreLog.exitNotes,
    notes: boreLog.notes,
  };
}
