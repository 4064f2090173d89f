import { randomUUID } from "node:crypto";

import {
  buildRemoteKey,
  MEDIA_ENTITIES,
  selectVisibleRecords,
  type SharePreview,
  type SyncRecord,
} from "@rodbook/domain";

import { serializeRecord, type RecordWrite } from "../records/record-write";
import { listReferenceFields } from "../sync/references";

/** The id of the new project, and the user who will own it. */
export interface CloneTarget {
  projectId: string;
  userId: string;
}

/** Returns `record` with only the fields that decide whether a clone copies it. */
export function toRecordOutline({ entity, payload }: SyncRecord): SyncRecord {
  const { id, updatedAt, deleted } = payload;
  const outline: SyncRecord = { entity, payload: { id, updatedAt, deleted } };
  for (const field of listReferenceFields(entity)) outline.payload[field] = payload[field];
  if (entity === "waypoint") outline.payload.isAutomatic = payload.isAutomatic;
  return outline;
}

/** A sign-off attests to the original bore only, so it is not part of the contents. */
function selectContents(projectRecords: readonly SyncRecord[]): SyncRecord[] {
  return selectVisibleRecords(projectRecords).filter(
    ({ entity }) => entity !== "project" && entity !== "signOff",
  );
}

export function buildSharePreview(
  project: SyncRecord,
  outlines: readonly SyncRecord[],
): SharePreview {
  const counts: SharePreview["counts"] = {};
  for (const { entity } of selectContents(outlines)) counts[entity] = (counts[entity] ?? 0) + 1;
  return { projectName: project.payload.name as string, counts };
}

/**
 * Assigns the ids of one clone and builds its writes, with no I/O. Store the folder, the contents
 * and the project in that order: a client that has pulled the project then holds the whole copy.
 */
export class ClonePlan {
  private readonly contents: SyncRecord[];
  private readonly idsBySourceId: Map<unknown, string>;
  private readonly folderId = randomUUID();
  private readonly clonedAt = new Date().toISOString();

  constructor(
    private readonly sourceProject: SyncRecord,
    outlines: readonly SyncRecord[],
    private readonly target: CloneTarget,
  ) {
    this.contents = selectContents(outlines);
    this.idsBySourceId = new Map(this.contents.map(({ payload }) => [payload.id, randomUUID()]));
  }

  /** Returns the write of the folder for the project's files, or none if it has no files. */
  buildFolderWrites(): Required<RecordWrite>[] {
    if (!this.contents.some(({ entity }) => entity === "fileItem")) return [];
    const payload = {
      id: this.folderId,
      updatedAt: this.clonedAt,
      deleted: false,
      userId: this.target.userId,
      parentId: null,
      name: this.sourceProject.payload.name,
    };
    return [this.toWrite({ entity: "folder", payload })];
  }

  /** `sourceRecords` is any batch of the project's whole records. */
  buildContentWrites(sourceRecords: readonly SyncRecord[]): Required<RecordWrite>[] {
    return sourceRecords.flatMap((record) => {
      const id = this.idsBySourceId.get(record.payload.id);
      return id ? [this.toWrite(this.copyRecord(record, id))] : [];
    });
  }

  buildProjectWrite(): Required<RecordWrite> {
    const payload = {
      ...this.sourceProject.payload,
      id: this.target.projectId,
      ownerId: this.target.userId,
      clonedFromId: this.sourceProject.payload.id,
      createdAt: this.clonedAt,
      updatedAt: this.clonedAt,
    };
    return this.toWrite({ entity: "project", payload });
  }

  listMediaReferences(): { recordId: string; sourceRecordId: string }[] {
    return this.contents
      .filter(({ entity }) => MEDIA_ENTITIES.includes(entity))
      .map(({ payload }) => ({
        recordId: this.idsBySourceId.get(payload.id) as string,
        sourceRecordId: payload.id,
      }));
  }

  /** Keeps `updatedAt`, by which reports date a record that has no `createdAt`. */
  private copyRecord({ entity, payload }: SyncRecord, id: string): SyncRecord {
    const { projectId, userId } = this.target;
    const copy: SyncRecord = { entity, payload: { ...payload, id, projectId } };
    for (const field of listReferenceFields(entity)) {
      if (payload[field]) copy.payload[field] = this.idsBySourceId.get(payload[field]) ?? null;
    }
    if (MEDIA_ENTITIES.includes(entity)) copy.payload.remoteKey = buildRemoteKey(projectId, id);
    if (entity === "fileItem") Object.assign(copy.payload, { userId, folderId: this.folderId });
    return copy;
  }

  /** The copied values start the record's history, so that an edit of them can be undone. */
  private toWrite(record: SyncRecord): Required<RecordWrite> {
    return {
      record: serializeRecord(record),
      action: "insert",
      version: {
        userId: this.target.userId,
        itemId: `clone:${record.payload.id}`,
        status: "applied",
      },
    };
  }
}
