import { randomUUID } from "node:crypto";

import type { RecordPayload, SyncRecord } from "@rodbook/domain";

import { computeNextUpdatedAt } from "../records/timestamps";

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
      updatedAt: computeNextUpdatedAt(Date.now(), storedPayload),
      deleted: !isAssigned,
      projectId,
      userId,
    },
  };
}
