import {
  formatLengthInput,
  MAX_LENGTH_IN,
  type DepthUnit,
  type Restoration,
  type RestorationStatus,
  type SurfaceType,
} from "@rodbook/domain";
import { z } from "zod";

import {
  createChoiceFieldSchema,
  createRequiredLengthFieldSchema,
  notesFieldSchema,
} from "../../forms/field-schemas";
import { INITIAL_PHOTOS_VALUE, photosFieldSchema } from "../photos/photos-field-value";

export const restorationFormSchema = z.object({
  surfaceType: createChoiceFieldSchema<SurfaceType>("Choose the surface type."),
  lengthIn: createRequiredLengthFieldSchema({ label: "Length", minIn: 0, maxIn: MAX_LENGTH_IN }),
  widthIn: createRequiredLengthFieldSchema({ label: "Width", minIn: 0, maxIn: MAX_LENGTH_IN }),
  status: z.custom<RestorationStatus>(),
  photos: photosFieldSchema,
  notes: notesFieldSchema,
});

const sidesSchema = restorationFormSchema.pick({ lengthIn: true, widthIn: true });

/**
 * Returns the sides that a save would leave, or null if one is blank or invalid. A side that still
 * has its displayed value keeps its unrounded one, so that the form's area matches the reports'.
 */
export function resolveSides(
  inputs: z.input<typeof sidesSchema>,
  stored: Restoration | null,
): z.output<typeof sidesSchema> | null {
  const { data: sides = null } = sidesSchema.safeParse(inputs);
  if (!sides || !stored) return sides;
  for (const side of ["lengthIn", "widthIn"] as const) {
    const { unit, primary, inches } = inputs[side];
    const displayed = formatLengthInput(stored[side], unit);
    if (primary === displayed.primary && inches === displayed.inches) sides[side] = stored[side];
  }
  return sides;
}

export function getRestorationFormValues(
  restoration: Restoration | null,
  unit: DepthUnit,
): z.input<typeof restorationFormSchema> {
  return {
    surfaceType: restoration?.surfaceType ?? null,
    lengthIn: formatLengthInput(restoration?.lengthIn ?? null, unit),
    widthIn: formatLengthInput(restoration?.widthIn ?? null, unit),
    status: restoration?.status ?? "pending",
    photos: INITIAL_PHOTOS_VALUE,
    notes: restoration?.notes ?? "",
  };
}
