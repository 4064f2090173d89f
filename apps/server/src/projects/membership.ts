import { randomUUID } from "node:crypto";

import { computeTimestampAfter, type RecordPayload, type SyncRecord } from "@rodbook/domain";

export interface Assignment {
  projectId: string;
  userId: string;
}

/** Returns the next version of the one `projectMember` record of an assignment. */
export function buildMemberRecord(
  { projectId, userId }: Assignment,
  isAssigned: boolean,
  storedPayload: RecordPayload | undefined,
): SyncRecord {
  return {
    entity: "projectMember",
    payload: {
      id: storedPayload?.id ?? randomUUID(),
      updatedAt: computeTimestampAfter(Date.now(), storedPayload?.updatedAt),
      deleted: !isAssigned,
      projectId,
      userId,
    },
  };
}
