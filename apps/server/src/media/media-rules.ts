import { idSchema, MAX_MEDIA_BYTES, MEDIA_ENTITIES, type SyncRecord } from "@rodbook/domain";

import { ApiError } from "../api-error";

/** The bytes that a media key names. */
export interface MediaTarget {
  key: string;
  sizeBytes: number;
  /** The id of the record under which the bytes are stored. */
  storageId: string;
  /** Whether the key refers to another record's bytes. */
  isReadOnly: boolean;
}

function createUnknownKeyError(): ApiError {
  return new ApiError(404, "not_found", "No photo or fileItem record has this remoteKey");
}

/** Returns the record id in `key`, or throws a 404 if it has none. */
export function parseMediaKey(key: string): string {
  const recordId = idSchema.safeParse(key.split("/")[1]).data;
  if (!recordId) throw createUnknownKeyError();
  return recordId;
}

/** Throws a 404 unless `visibleRecord` is a media record whose `remoteKey` is `key`. */
export function resolveMediaTarget(
  key: string,
  visibleRecord: SyncRecord | undefined,
  sourceRecordId?: string,
): MediaTarget {
  if (visibleRecord?.payload.remoteKey !== key || !MEDIA_ENTITIES.includes(visibleRecord.entity)) {
    throw createUnknownKeyError();
  }
  return {
    key,
    sizeBytes: visibleRecord.payload.sizeBytes as number,
    storageId: sourceRecordId ?? visibleRecord.payload.id,
    isReadOnly: sourceRecordId !== undefined,
  };
}

function assertBodySize(receivedBytes: number, { sizeBytes }: MediaTarget): void {
  if (receivedBytes > MAX_MEDIA_BYTES) {
    throw new ApiError(413, "payload_too_large", `Request body exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  if (receivedBytes !== sizeBytes) {
    const message = `Expected the record's sizeBytes, ${sizeBytes}; received ${receivedBytes} bytes`;
    throw new ApiError(400, "size_mismatch", message);
  }
}

/** Checks an upload before its body is read. A chunked request has no `contentLength`. */
export function assertUploadAllowed(target: MediaTarget, contentLength: string | undefined): void {
  if (target.isReadOnly) {
    throw new ApiError(409, "conflict", `Key ${target.key} belongs to a clone and is read-only`);
  }
  if (contentLength !== undefined) assertBodySize(Number(contentLength), target);
}

/** Yields at most `target.sizeBytes` of `body`, and throws unless that was all of it. */
export async function* readSizedBody(
  body: AsyncIterable<Uint8Array>,
  target: MediaTarget,
): AsyncGenerator<Uint8Array> {
  let receivedBytes = 0;
  for await (const chunk of body) {
    receivedBytes += chunk.length;
    if (receivedBytes > MAX_MEDIA_BYTES) break;
    if (receivedBytes <= target.sizeBytes) yield chunk;
  }
  assertBodySize(receivedBytes, target);
}
