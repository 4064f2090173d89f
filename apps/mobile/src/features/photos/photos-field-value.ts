import type { AccountStore } from "@rodbook/client";
import { photoDraftSchema, type PhotoDraft, type PhotoWithFile } from "@rodbook/client/photos";
import { z } from "zod";

import type { DisplayedPhoto } from "./photo-editor";

/** A save during a capture would drop the photos that are still being compressed. */
export const photosFieldSchema = photoDraftSchema
  .extend({ isCapturing: z.boolean() })
  .refine(
    ({ isCapturing }) => !isCapturing,
    "Photos are still being added. Save again in a moment.",
  );

export type PhotosFieldValue = z.output<typeof photosFieldSchema>;

/** The field holds changes only, so this is the initial value for a stored record as well. */
export const INITIAL_PHOTOS_VALUE: PhotosFieldValue = {
  stagedPhotos: [],
  deletedIds: [],
  captionsById: {},
  isCapturing: false,
};

/** Returns the photos that the record will have once `draft` is saved. */
export function applyPhotoDraft(
  { media }: AccountStore,
  storedPhotos: readonly PhotoWithFile[],
  { stagedPhotos, deletedIds, captionsById }: PhotoDraft,
): DisplayedPhoto[] {
  // A form renders once more after its save, when its staged photos are already stored.
  const unsavedPhotos = stagedPhotos.filter(
    ({ id }) => !storedPhotos.some((photo) => photo.id === id),
  );
  const addedPhotos = unsavedPhotos.map((photo): DisplayedPhoto => ({
    ...photo,
    caption: "",
    file: { state: "staged", uri: media.getUri(photo.id) },
  }));
  return [...storedPhotos, ...addedPhotos]
    .filter((photo) => !deletedIds.includes(photo.id))
    .map((photo) => ({ ...photo, caption: captionsById[photo.id] ?? photo.caption }));
}
