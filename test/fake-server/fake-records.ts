import {
  MAX_PULL_RECORD_COUNT,
  type PullResponse,
  type PushResponse,
  type RecordPayload,
  type RecordVersion,
  type SyncRecord,
} from "@rodbook/domain";
import {
  ApiError,
  buildMemberRecord,
  decidePush,
  formatCursor,
  getGrantedRole,
  getRecordScope,
  indexItemStatuses,
  isRecordVisible,
  MAX_RECORD_LIST_BYTES,
  parseCursor,
  parsePushBody,
  RECORD_ENVELOPE_BYTES,
  serializeRecord,
  type Assignment,
  type RecordWrite,
  type ReferenceTarget,
  type Role,
  type SerializedRecord,
  type UserAccess,
} from "@rodbook/server/protocol";

import type { TestUser } from "../support/server/test-user";

interface StoredRecord extends SerializedRecord {
  sequence: number;
  authorId: string;
}

interface StoredVersion extends RecordVersion {
  entity: string;
  userId: string;
  itemId: string;
}

/** A record of an unknown entity that names no project is private to its author. */
function isVisible(access: UserAccess, record: StoredRecord): boolean {
  const { projectId, ownerId } = getRecordScope(record);
  return projectId || ownerId ? isRecordVisible(access, record) : record.authorId === access.userId;
}

/** Records and their history, in memory. The push rules are the real server's. */
export class FakeRecords {
  /** Iterates in sequence order. */
  private readonly recordsById = new Map<string, StoredRecord>();
  private readonly reservationsById = new Map<string, ReferenceTarget>();
  private readonly versions: StoredVersion[] = [];
  private lastSequence = 0;

  findRecord(id: string): SyncRecord | undefined {
    return this.recordsById.get(id);
  }

  isReserved(id: string): boolean {
    return this.reservationsById.has(id);
  }

  /** Returns the records, deleted ones included, that the project's members share. */
  listProjectRecords(projectId: string): StoredRecord[] {
    return [...this.recordsById.values()].filter((record) => {
      const scope = getRecordScope(record);
      return scope.projectId === projectId && !scope.isPrivate;
    });
  }

  findVisibleRecord(userId: string, id: string): SyncRecord | undefined {
    const record = this.recordsById.get(id);
    return record && isVisible(this.getUserAccess(userId), record) ? record : undefined;
  }

  listRecords(entity: string): RecordPayload[] {
    return [...this.recordsById.values()]
      .filter((record) => record.entity === entity)
      .map((record) => record.payload);
  }

  putRecord(authorId: string, { entity, payload }: SyncRecord): void {
    this.lastSequence += 1;
    this.recordsById.delete(payload.id);
    this.recordsById.set(payload.id, {
      ...serializeRecord({ entity, payload }),
      authorId,
      sequence: this.lastSequence,
    });
  }

  setAssignment(assignment: Assignment, isAssigned: boolean): void {
    const membership = this.listRecords("projectMember").find(
      ({ projectId, userId }) => projectId === assignment.projectId && userId === assignment.userId,
    );
    const wasAssigned = membership !== undefined && !membership.deleted;
    if (wasAssigned === isAssigned) return;

    this.putRecord(assignment.userId, buildMemberRecord(assignment, isAssigned, membership));
    if (!isAssigned) return;
    for (const record of this.listProjectRecords(assignment.projectId)) {
      this.putRecord(record.authorId, record);
    }
  }

  pushItems(user: TestUser, body: unknown, since?: string): Omit<PushResponse, "serverTime"> {
    const hasMore = this.pullPage(user.id, { since, limit: 1 }).records.length > 0;
    const state = {
      ...this.getUserAccess(user.id),
      ...indexItemStatuses(this.versions.filter(({ userId }) => userId === user.id)),
      recordsById: new Map<string, SerializedRecord>(this.recordsById),
      reservationsById: new Map(this.reservationsById),
      nowMs: Date.now(),
    };
    const { results, writes, reservations } = decidePush(state, parsePushBody(body));
    this.applyWrites(user, writes);
    for (const target of reservations) this.reservationsById.set(target.id, target);
    if (since === undefined) return { results };
    return { results, position: { cursor: hasMore ? since : this.getHeadCursor(), hasMore } };
  }

  applyWrites(user: TestUser, writes: readonly Required<RecordWrite>[]): void {
    const receivedAt = new Date().toISOString();
    for (const { record, action, version } of writes) {
      if (action !== "none") this.putRecord(user.id, record);
      this.versions.push({ ...record, ...version, userName: user.name, receivedAt });
    }
  }

  pullPage(
    userId: string,
    { since, limit }: { since?: string; limit: number },
  ): Omit<PullResponse, "serverTime"> {
    const access = this.getUserAccess(userId);
    const records: SyncRecord[] = [];
    let cursorSequence = parseCursor(since).sequence;
    let totalBytes = 0;
    for (const record of this.recordsById.values()) {
      if (record.sequence <= cursorSequence || !isVisible(access, record)) continue;
      totalBytes += Buffer.byteLength(record.payloadJson) + RECORD_ENVELOPE_BYTES;
      const isFull =
        records.length === Math.min(limit, MAX_PULL_RECORD_COUNT) ||
        totalBytes > MAX_RECORD_LIST_BYTES;
      if (isFull)
        return {
          records,
          cursor: formatCursor({ sequence: cursorSequence, commitId: "" }),
          hasMore: true,
        };
      records.push({ entity: record.entity, payload: record.payload });
      cursorSequence = record.sequence;
    }
    return { records, cursor: this.getHeadCursor(), hasMore: false };
  }

  listVersions(userId: string, recordId: string): RecordVersion[] {
    const access = this.getUserAccess(userId);
    const versions = this.versions.filter(
      (version) => version.payload.id === recordId && isRecordVisible(access, version),
    );
    if (versions.length === 0 && !this.findVisibleRecord(userId, recordId)) {
      throw new ApiError(404, "not_found", `No record has the id ${recordId}`);
    }
    return versions
      .map(({ payload, userName, receivedAt, status }) => ({
        payload,
        userName,
        receivedAt,
        status,
      }))
      .reverse();
  }

  /** The fake is never restored from a backup, so its cursors name no commit. */
  private getHeadCursor(): string {
    return formatCursor({ sequence: this.lastSequence, commitId: "" });
  }

  private getUserAccess(userId: string): UserAccess {
    const rolesByProjectId = new Map<string, Role>();
    for (const record of this.recordsById.values()) {
      if (record.entity !== "project" && record.entity !== "projectMember") continue;
      const { projectId, ownerId } = getRecordScope(record);
      if (projectId && ownerId === userId) {
        rolesByProjectId.set(projectId, getGrantedRole(record.entity, record.payload.deleted));
      }
    }
    return { userId, rolesByProjectId };
  }
}
