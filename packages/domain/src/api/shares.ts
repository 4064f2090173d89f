import { z } from "zod";

import { idSchema, timestampSchema } from "../records/fields";

export const SHARE_TOKEN_LENGTH = 21;
export const SHARE_LIFETIME_DAYS = 7;
export const LINK_INVALID_MESSAGE = "This link is no longer valid.";

// A mail scanner wraps a link in its own URL, which percent-encodes the slashes.
const SHARE_PATH_PATTERN = new RegExp(
  `(?:/|%2F)s(?:/|%2F)([0-9a-z]{${SHARE_TOKEN_LENGTH}})(?![0-9a-z])`,
  "i",
);

/** Returns the token of the first share link in `text`, or null if it has none. */
export function findShareToken(text: string): string | null {
  return SHARE_PATH_PATTERN.exec(text)?.[1] ?? null;
}

export const shareSchema = z.object({ id: idSchema, expiresAt: timestampSchema });
export type Share = z.output<typeof shareSchema>;

/** The server stores a hash of `token`, so no later reply repeats `token` or `url`. */
export const createdShareSchema = shareSchema.extend({
  token: z.string().length(SHARE_TOKEN_LENGTH),
  url: z.string(),
});
export type CreatedShare = z.output<typeof createdShareSchema>;

export const sharesResponseSchema = z.object({ shares: z.array(shareSchema) });

export const sharePreviewSchema = z.object({
  projectName: z.string(),
  /** The number of records that a clone would copy, by entity. */
  counts: z.record(z.string(), z.int().min(0)),
});
export type SharePreview = z.output<typeof sharePreviewSchema>;

/** Both the request and the reply of a clone. `projectId` is the id of the copy. */
export const cloneBodySchema = z.object({ projectId: idSchema });
