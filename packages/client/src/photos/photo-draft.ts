import { photoSchema } from "@rodbook/domain";
import { z } from "zod";

const stagedPhotoSchema = photoSchema
  .pick({ id: true, sizeBytes: true, width: true, height: true, takenAt: true })
  .extend({ lat: z.number().nullable(), lng: z.number().nullable() });

/** A compressed photo in the media directory that has no record yet. */
export type StagedPhoto = z.output<typeof stagedPhotoSchema>;

export const photoDraftSchema = z.object({
  stagedPhotos: z.array(stagedPhotoSchema),
  /** Ids of stored or staged photos. A deleted staged photo stays listed, for Undo. */
  deletedIds: z.array(z.string()),
  captionsById: z.record(z.string(), z.string()),
});

/** A form's unsaved changes to its record's photos. It holds no copy of the stored ones. */
export type PhotoDraft = z.output<typeof photoDraftSchema>;
