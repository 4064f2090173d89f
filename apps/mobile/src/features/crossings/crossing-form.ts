import {
  DEPTH_RANGE,
  formatStationInput,
  roundTo,
  type BoreLog,
  type Crossing,
  type DepthUnit,
  type LengthInput,
  type Utility,
} from "@rodbook/domain";
import { z } from "zod";

import { createLengthFieldSchema } from "../../forms/field-schemas";
import { stationFieldSchema, type StationInput } from "../../forms/station-input";

/** A station is shown to 0.01 m, so the entry's own text can parse to this much before the entry. */
export const STATION_ROUNDING_FT = 0.02;

export interface CrossingFormValues {
  /** Empty until one is chosen. */
  boreLogId: string;
  utilityId: string;
  /** Typed as a station; the schema subtracts the bore's start station. */
  distanceFt: StationInput;
  depthIn: LengthInput;
  potholed: boolean;
}

export type CrossingFormOutput = Pick<Crossing, keyof CrossingFormValues>;

/** The records that the crossing may refer to. */
export interface CrossingParents {
  boreLogs: readonly BoreLog[];
  utilities: readonly Utility[];
}

function createIdSchema(records: readonly { id: string }[], message: string): z.ZodString {
  return z.string().refine((id) => records.some((record) => record.id === id), message);
}

export function createCrossingFormSchema(
  { boreLogs, utilities }: CrossingParents,
  unit: DepthUnit,
): z.ZodType<CrossingFormOutput, CrossingFormValues> {
  return z
    .object({
      boreLogId: createIdSchema(boreLogs, "Choose a bore."),
      utilityId: createIdSchema(utilities, "Choose a utility."),
      distanceFt: stationFieldSchema.pipe(z.number("Enter the station.")),
      depthIn: createLengthFieldSchema(DEPTH_RANGE),
      potholed: z.boolean(),
    })
    .transform(({ distanceFt: stationFt, ...fields }, context) => {
      const startStationFt =
        boreLogs.find(({ id }) => id === fields.boreLogId)?.startStationFt ?? 0;
      if (stationFt < startStationFt - STATION_ROUNDING_FT) {
        const message = `This bore starts at ${formatStationInput(startStationFt, unit)}. Enter a station at or past that.`;
        context.addIssue({ code: "custom", path: ["distanceFt"], message });
      }
      return { ...fields, distanceFt: Math.max(0, roundTo(stationFt - startStationFt, 7)) };
    });
}
