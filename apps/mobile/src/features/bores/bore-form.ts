import type { CrossingAnchor } from "@rodbook/client/bores";
import {
  describeCrossing,
  formatLengthInput,
  formatNumberInput,
  INCHES_PER_FOOT,
  MAX_DIAMETER_IN,
  MAX_STATION_FT,
  parsePitch,
  type BoreAnalysis,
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
import { STATION_ROUNDING_FT } from "../crossings/crossing-form";
import { createDistanceFieldSchema, formatDistanceInput, ROD_LENGTH_RANGE } from "./distance-input";

const boreFormSchema = z.object({
  name: textFieldSchema.min(1, "Enter a bore name."),
  // Not an enum, so that a newer app version's status passes.
  status: z.custom<BoreStatus>(),
  date: z.string(),
  rodLengthFt: createDistanceFieldSchema(ROD_LENGTH_RANGE).pipe(z.number("Enter the rod length.")),
  street: textFieldSchema,
  startStationFt: stationFieldSchema,
  crossingAnchor: z.custom<CrossingAnchor | null>(),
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

export type BoreFormValues = z.input<typeof boreFormSchema>;
export type BoreFormOutput = z.output<typeof boreFormSchema>;

/** Returns whether saving `startStationFt` would change the start of a bore that has crossings. */
export function isCrossingAnchorRequired(
  analysis: BoreAnalysis,
  startStationFt: number | null,
): boolean {
  const shiftFt = Math.abs((startStationFt ?? 0) - analysis.startStationFt);
  return analysis.crossings.length > 0 && shiftFt > STATION_ROUNDING_FT;
}

function findCrossingAnchorError(
  analysis: BoreAnalysis,
  { startStationFt, crossingAnchor }: BoreFormOutput,
): string | null {
  if (!isCrossingAnchorRequired(analysis, startStationFt)) return null;
  if (crossingAnchor === null) return "Choose what the crossings keep.";

  const [firstCrossing] = analysis.crossings;
  const isBeforeEntry = firstCrossing.stationFt < (startStationFt ?? 0) - STATION_ROUNDING_FT;
  if (crossingAnchor === "distance" || !isBeforeEntry) return null;
  return `${describeCrossing(firstCrossing, analysis.unit)} would be before the start. Keep the distances, or move that crossing first.`;
}

export function createBoreFormSchema(
  analysis: BoreAnalysis,
): z.ZodType<BoreFormOutput, BoreFormValues> {
  return boreFormSchema.superRefine((details, context) => {
    const message = findCrossingAnchorError(analysis, details);
    if (message) context.addIssue({ code: "custom", path: ["crossingAnchor"], message });
  });
}

export function getBoreFormValues(boreLog: BoreLog, unit: DepthUnit): BoreFormValues {
  return {
    name: boreLog.name,
    status: boreLog.status ?? "drilling",
    date: boreLog.date,
    rodLengthFt: formatDistanceInput(boreLog.rodLengthFt, unit),
    street: boreLog.street,
    startStationFt: createStationInput(boreLog.startStationFt, unit),
    crossingAnchor: null,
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
