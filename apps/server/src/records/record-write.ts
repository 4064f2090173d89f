import type { PushResult, SyncRecord } from "@rodbook/domain";

/** A record with its payload as JSON, so that the size check and the write share one string. */
export interface SerializedRecord extends SyncRecord {
  payloadJson: string;
}

export interface RecordWrite {
  record: SerializedRecord;
  /** The change to the `records` table. */
  action: "insert" | "update" | "none";
  /** If present, the payload is also added to the record's history. */
  version?: { userId: string; itemId: string; status: PushResult["status"] };
}

export function serializeRecord({ entity, payload }: SyncRecord): SerializedRecord {
  return { entity, payload, payloadJson: JSON.stringify(payload) };
}
