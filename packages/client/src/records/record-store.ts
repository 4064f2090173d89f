import {
  cleanText,
  findRecordIssue,
  readRecord,
  type Entity,
  type EntityFields,
  type EntityRecord,
  type RecordPayload,
} from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
import type { SqlValue } from "../storage/sql-connection";
import type { Outbox } from "../sync/outbox";
import type { OwnEdits } from "../sync/own-edits";
import type { ServerClock } from "../sync/server-clock";
import { markOwnWork } from "./own-work-markers";
import { InvalidRecordError, WriteForbiddenError } from "./record-errors";
import type { RecordTable } from "./record-table";

export type RecordChanges<E extends Entity> = Partial<EntityFields<E>>;

/** Drops undefined values and cleans strings as the server would. */
function cleanFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, typeof value === "string" ? cleanText(value) : value]),
  );
}

/** Typed reads and writes of synced records. A write commits the record with its outbox item. */
export class RecordStore {
  constructor(
    private readonly database: LocalDatabase,
    private readonly recordTable: RecordTable,
    private readonly outbox: Outbox,
    private readonly ownEdits: OwnEdits,
    private readonly clock: ServerClock,
    private readonly userId: string,
  ) {}

  /** Returns the record, even if it is deleted, or null. */
  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> | null {
    const payload = this.recordTable.getPayload(entity, id);
    return payload && readRecord(entity, payload);
  }

  getLiveRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> | null {
    const record = this.getRecord(entity, id);
    return record?.deleted ? null : record;
  }

  /** Returns the live records for which `condition`, constant SQL over the `records` table, holds. */
  listRecords<E extends Entity>(
    entity: E,
    condition: string = "TRUE",
    parameters: SqlValue[] = [],
  ): EntityRecord<E>[] {
    return this.database
      .selectRows<{ payload: string }>(
        `SELECT payload FROM records WHERE entity = ? AND deleted = 0 AND (${condition})`,
        [entity, ...parameters],
      )
      .map((row) => readRecord(entity, JSON.parse(row.payload)));
  }

  listByProject<E extends Entity>(entity: E, projectId: string): EntityRecord<E>[] {
    return this.listRecords(entity, "project_id = ?", [projectId]);
  }

  listByParent<E extends Entity>(entity: E, parentId: string): EntityRecord<E>[] {
    return this.listRecords(entity, "parent_id = ?", [parentId]);
  }

  countByParent(entity: Entity, parentId: string): number {
    const [{ recordCount }] = this.database.selectRows<{ recordCount: number }>(
      "SELECT count(*) AS recordCount FROM records WHERE parent_id = ? AND entity = ? AND deleted = 0",
      [parentId, entity],
    );
    return recordCount;
  }

  /** Returns the highest sort key among the live children of `parentId`, or null. */
  getLastSortKey(entity: Entity, parentId: string): string | null {
    const [{ sortKey }] = this.database.selectRows<{ sortKey: string | null }>(
      "SELECT max(sort_key) AS sortKey FROM records WHERE parent_id = ? AND entity = ? AND deleted = 0",
      [parentId, entity],
    );
    return sortKey;
  }

  /** Returns whether the user was a member of the project and no longer has access to it. */
  isUnassigned(projectId: string): boolean {
    const [{ isEveryMembershipDeleted }] = this.database.selectRows<{
      isEveryMembershipDeleted: number | null;
    }>(
      `SELECT min(deleted) AS isEveryMembershipDeleted FROM records
       WHERE entity = 'projectMember' AND project_id = ?`,
      [projectId],
    );
    return (
      isEveryMembershipDeleted === 1 &&
      this.getRecord("project", projectId)?.ownerId !== this.userId
    );
  }

  createRecord<E extends Entity>(entity: E, id: string, fields: EntityFields<E>): EntityRecord<E> {
    if (this.recordTable.getPayload(entity, id)) throw new Error(`${entity} ${id} already exists`);
    const payload = {
      id,
      ...cleanFields(fields),
      deleted: false,
      updatedAt: this.clock.getTimestamp(),
    };
    this.writeRecord(entity, payload, null);
    return readRecord(entity, payload);
  }

  /** Applies `changes` to the current row. Writes nothing if no value differs. */
  updateRecord<E extends Entity>(
    entity: E,
    id: string,
    changes: RecordChanges<E>,
  ): EntityRecord<E> {
    return readRecord(entity, this.applyChanges(entity, id, cleanFields(changes)));
  }

  deleteRecords(entity: Entity, ids: readonly string[]): void {
    this.setDeleted(entity, ids, true);
  }

  restoreRecords(entity: Entity, ids: readonly string[]): void {
    this.setDeleted(entity, ids, false);
  }

  private setDeleted(entity: Entity, ids: readonly string[], deleted: boolean): void {
    this.database.runInTransaction(() => {
      for (const id of ids) this.applyChanges(entity, id, { deleted });
    });
  }

  private applyChanges(
    entity: Entity,
    id: string,
    changes: Record<string, unknown>,
  ): RecordPayload {
    const storedPayload = this.recordTable.getPayload(entity, id);
    if (!storedPayload) throw new Error(`Cannot update ${entity} ${id}: no such record`);

    const currentValues: Record<string, unknown> = readRecord(entity, storedPayload);
    const hasChange = Object.entries(changes).some(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(currentValues[field]),
    );
    if (!hasChange) return storedPayload;

    const updatedAt = this.clock.getTimestampAfter(storedPayload.updatedAt);
    const payload = { ...storedPayload, ...changes, updatedAt };
    this.writeRecord(entity, payload, storedPayload);
    return payload;
  }

  private writeRecord(
    entity: Entity,
    payload: RecordPayload,
    storedPayload: RecordPayload | null,
  ): void {
    const issue = findRecordIssue(entity, payload, storedPayload ?? undefined);
    if (issue) throw new InvalidRecordError(entity, issue);
    this.assertWritable(entity, payload);

    this.database.runInTransaction(() => {
      this.recordTable.putRecord({ entity, payload });
      this.outbox.enqueueRecord({ entity, payload }, storedPayload);
      if (storedPayload) this.ownEdits.removeResolvedConflicts([{ entity, payload }]);
      if (!payload.deleted) markOwnWork(this.database, { entity, payload });
    });
  }

  private assertWritable(entity: Entity, payload: RecordPayload): void {
    if (entity === "project" && payload.ownerId !== this.userId) {
      throw new WriteForbiddenError("notOwner", payload.id);
    }
    // A time entry stays its user's own, whichever project it names.
    const { projectId } = payload;
    if (entity !== "timeEntry" && typeof projectId === "string" && this.isUnassigned(projectId)) {
      throw new WriteForbiddenError("unassigned", projectId);
    }
  }
}
