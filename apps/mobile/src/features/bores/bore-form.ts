import {
  formatLengthInput,
  formatNumberInput,
  INCHES_PER_FOOT,
  MAX_DIAMETER_IN,
  MAX_STATION_FT,
  parsePitch,
  type BoreLog,
  type BoreStatus,
  type DepthUnit,
} from "@rodbook/domain";
import { z } from "zod";

import {
  createLengthFieldSchema,
  createParsedFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";
import { createStationInput, stationFieldSchema } from "../../forms/station-input";
import { createDistanceFieldSchema, formatDistanceInput, ROD_LENGTH_RANGE } from "./distance-input";

export const boreFormSchema = z.object({
  name: textFieldSchema.min(1, "Enter a bore name."),
  // Not an enum, so that a newer app version's status passes.
  status: z.custom<BoreStatus>(),
  date: z.string(),
  rodLengthFt: createDistanceFieldSchema(ROD_LENGTH_RANGE).pipe(z.number("Enter the rod length.")),
  street: textFieldSchema,
  startStationFt: stationFieldSchema,
  plannedLengthFt: createDistanceFieldSchema({
    label: "Planned length",
    minIn: 0,
    maxIn: MAX_STATION_FT * INCHES_PER_FOOT,
  }),
  entryPitchPct: createParsedFieldSchema(parsePitch),
  offsetReference: textFieldSchema,
  holeDiameterIn: createLengthFieldSchema({
    label: "Hole diameter",
    minIn: 0,
    maxIn: MAX_DIAMETER_IN,
  }),
  product: textFieldSchema,
  rig: textFieldSchema,
  operatorName: textFieldSchema,
  locatorName: textFieldSchema,
  entryNotes: notesFieldSchema,
  exitNotes: notesFieldSchema,
  notes: notesFieldSchema,
});

export function getBoreFormValues(
  boreLog: BoreLog,
  unit: DepthUnit,
): z.input<typeof boreFormSchema> {
  return {
    name: boreLog.name,
    status: boreLog.status ?? "drilling",
    date: boreLog.date,
    rodLengthFt: formatDistanceInput(boreLog.rodLengthFt, unit),
    street: boreLog.street,
    startStationFt: createStationInput(boreLog.startStationFt, unit),
    plannedLengthFt: formatDistanceInput(boreLog.plannedLengthFt, unit),
    entryPitchPct: formatNumberInput(boreLog.entryPitchPct),
    offsetReference: boreLog.offsetReference,
    holeDiameterIn: formatLengthInput(boreLog.holeDiameterIn, unit === "m" ? "m" : "in"),
    product: boreLog.product,
    rig: boreLog.rig,
    operatorName: boreLog.operatorName,
    locatorName: boreLog.locatorName,
    entryNotes: boreLog.entryNotes,
    exitNotes: boreLog.exitNotes,
    notes: boreLog.notes,
  };
}
