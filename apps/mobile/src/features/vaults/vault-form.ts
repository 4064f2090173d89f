import type { WaypointPosition } from "@rodbook/client/waypoints";
import type { VaultCondition, VaultInspection } from "@rodbook/domain";
import { z } from "zod";

import {
  createChoiceFieldSchema,
  notesFieldSchema,
  textFieldSchema,
} from "../../forms/field-schemas";
import { createLocationInput, locationFieldSchema } from "../location/location-input";
import { INITIAL_PHOTOS_VALUE, photosFieldSchema } from "../photos/photos-field-value";

export const vaultFormSchema = z.object({
  vaultId: textFieldSchema,
  condition: createChoiceFieldSchema<VaultCondition>("Choose the vault's condition."),
  size: textFieldSchema,
  lidType: textFieldSchema,
  location: locationFieldSchema,
  photos: photosFieldSchema,
  notes: notesFieldSchema,
});

export function getVaultFormValues(
  vault: VaultInspection | null,
  location: WaypointPosition | null,
): z.input<typeof vaultFormSchema> {
  return {
    vaultId: vault?.vaultId ?? "",
    condition: vault?.condition ?? null,
    size: vault?.size ?? "",
    lidType: vault?.lidType ?? "",
    location: createLocationInput(location),
    photos: INITIAL_PHOTOS_VALUE,
    notes: vault?.notes ?? "",
  };
}
