import { z } from "zod";

import { idSchema, sizeBytesSchema } from "../records/fields";

/** The entities whose records have a `remoteKey` and `sizeBytes`, and bytes under that key. */
export const MEDIA_ENTITIES: readonly string[] = ["photo", "fileItem"];

export const mediaUploadResponseSchema = z.object({ key: z.string(), sizeBytes: sizeBytesSchema });
export type MediaUploadResponse = z.output<typeof mediaUploadResponseSchema>;

export const MAX_MEDIA_CHECK_COUNT = 200;

/** The request and the reply of `POST /sync/missing-media`. */
export const mediaIdListSchema = z.object({
  recordIds: z.array(idSchema).max(MAX_MEDIA_CHECK_COUNT),
});
