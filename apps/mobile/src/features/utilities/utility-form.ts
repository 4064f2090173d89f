import type { WaypointPosition } from "@rodbook/client/waypoints";
import {
  DEPTH_RANGE,
  formatLengthInput,
  MAX_DIAMETER_IN,
  type DepthUnit,
  type Utility,
  type UtilityAlignment,
  type UtilityType,
} from "@rodbook/domain";
import { z } from "zod";

import {
  createChoiceFieldSchema,
  createLengthFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";
import { createLocationInput, locationFieldSchema } from "../location/location-input";
import { INITIAL_PHOTOS_VALUE, photosFieldSchema } from "../photos/photos-field-value";

export const utilityFormSchema = z.object({
  type: createChoiceFieldSchema<UtilityType>("Choose the type of utility."),
  exists: z.boolean(),
  affected: z.boolean(),
  identified: z.boolean(),
  potholed: z.boolean(),
  location: locationFieldSchema,
  photos: photosFieldSchema,
  depthIn: createLengthFieldSchema(DEPTH_RANGE),
  diameterIn: createLengthFieldSchema({ label: "Size", minIn: 0, maxIn: MAX_DIAMETER_IN }),
  alignment: z.custom<UtilityAlignment>(),
  owner: textFieldSchema,
  notes: notesFieldSchema,
});

export function getUtilityFormValues(
  utility: Utility | null,
  location: WaypointPosition | null,
  unit: DepthUnit,
): z.input<typeof utilityFormSchema> {
  return {
    type: utility?.type ?? null,
    exists: utility?.exists ?? false,
    affected: utility?.affected ?? false,
    identified: utility?.identified ?? false,
    potholed: utility?.potholed ?? false,
    location: createLocationInput(location),
    photos: INITIAL_PHOTOS_VALUE,
    depthIn: formatLengthInput(utility?.depthIn ?? null, unit),
    diameterIn: formatLengthInput(utility?.diameterIn ?? null, unit === "m" ? "m" : "in"),
    alignment: utility?.alignment ?? "unknown",
    owner: utility?.owner ?? "",
    notes: utility?.notes ?? "",
  };
}
