import type { WaypointPosition } from "@rodbook/client/waypoints";
import { formatLengthInput, MAX_LENGTH_IN, type DepthUnit, type TieIn } from "@rodbook/domain";
import { z } from "zod";

import {
  createChoiceFieldSchema,
  createRequiredLengthFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";
import { createLocationInput, locationFieldSchema } from "../location/location-input";
import { INITIAL_PHOTOS_VALUE, photosFieldSchema } from "../photos/photos-field-value";

export const tieInFormSchema = z.object({
  label: textFieldSchema,
  location: locationFieldSchema,
  lengthIn: createRequiredLengthFieldSchema({ label: "Length", minIn: 0, maxIn: MAX_LENGTH_IN }),
  color: createChoiceFieldSchema("Choose a color."),
  photos: photosFieldSchema,
  notes: notesFieldSchema,
});

export function getTieInFormValues(
  tieIn: TieIn | null,
  location: WaypointPosition | null,
  unit: DepthUnit,
): z.input<typeof tieInFormSchema> {
  return {
    label: tieIn?.label ?? "",
    location: createLocationInput(location),
    lengthIn: formatLengthInput(tieIn?.lengthIn ?? null, unit),
    color: tieIn?.color.toUpperCase() ?? null,
    photos: INITIAL_PHOTOS_VALUE,
    notes: tieIn?.notes ?? "",
  };
}
