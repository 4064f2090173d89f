import { z } from "zod";

import { sizeBytesSchema } from "../records/fields";

/** The entities whose records have a `remoteKey` and `sizeBytes`, and bytes under that key. */
export const MEDIA_ENTITIES: readonly string[] = ["photo", "fileItem"];

export const mediaUploadResponseSchema = z.object({ key: z.string(), sizeBytes: sizeBytesSchema });
export type MediaUploadResponse = z.output<typeof mediaUploadResponseSchema>;
