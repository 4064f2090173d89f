import assert from "node:assert/strict";

import { RodRepository } from "@rodbook/client/bores";
import type { SyncRecord } from "@rodbook/domain";

import { getMarker, getSharingProjectId, type Model } from "./model";
import type { Replica, SimulatedDevice } from "./simulated-device";
import type { ServerState, ServerStorage } from "./server-storage";

export interface CheckInput extends ServerState {
  model: Model;
  server: ServerStorage;
  devices: SimulatedDevice[];
  replicas: Replica[];
  /** Until former members are assigned again, their rejected changes wait on their devices. */
  isEveryMemberAssigned: boolean;
}

export function describeRecord(record: SyncRecord): string {
  return `${record.entity} ${record.payload.id} (${getMarker(record)})`;
}

function describeReplica({ deviceName, userId }: Replica): string {
  return `${deviceName}, user ${userId},`;
}

/** A file joins one project only, so a concurrent change that names another waits for its user. */
export function isAttachedElsewhere(
  records: SyncRecord[],
  replica: Replica,
  recordId: string,
): boolean {
  const serverProjectId = records.find(
    ({ entity, payload }) => entity === "fileItem" && payload.id === recordId,
  )?.payload.projectId;
  const localProjectId = replica.recordsById.get(recordId)?.payload.projectId;
  return Boolean(serverProjectId && localProjectId) && serverProjectId !== localProjectId;
}

export function checkOutboxesDrain({ records, replicas, isEveryMemberAssigned }: CheckInput): void {
  for (const replica of replicas) {
    const changes = replica.unsentChanges
      .filter(({ recordId }) => !isAttachedElsewhere(records, replica, recordId))
      .filter(({ rejectionCode }) => isEveryMemberAssigned || rejectionCode !== "forbidden");
    assert(changes.length === 0, `${describeReplica(replica)} holds ${JSON.stringify(changes)}`);
  }
}

/** Returns whether a restore lost `record` and the user of `replica` has no right to send it again. */
function isUnsendable(
  input: CheckInput,
  replica: Replica,
  { entity, payload }: SyncRecord,
): boolean {
  const { model, isEveryMemberAssigned } = input;
  if (!model.hasRestoredBackup) return false;
  // A device marks a lost assignment as deleted, which hides the project.
  if (entity === "projectMember") return payload.deleted;
  const canOwnerSend = isEveryMemberAssigned && !model.discardedRecordIds.has(payload.id);
  return entity === "fileItem" && payload.userId !== replica.userId && !canOwnerSend;
}

export function checkReplicasEqualServer(input: CheckInput): void {
  const { model, records, replicas } = input;
  const serverRecordsById = new Map(records.map((record) => [record.payload.id, record]));
  for (const replica of replicas) {
    const isVisible = model.createVisibilityFilter(replica.userId, records);
    const rejectedIds = replica.unsentChanges.map(({ recordId }) => recordId);
    for (const [id, record] of new Map([...replica.recordsById, ...serverRecordsById])) {
      if (!isVisible(record) || rejectedIds.includes(id)) continue;
      if (!serverRecordsById.has(id) && isUnsendable(input, replica, record)) continue;

      const location = `${describeReplica(replica)} ${describeRecord(record)}`;
      assert.deepEqual(
        { [location]: replica.recordsById.get(id) },
        { [location]: serverRecordsById.get(id) },
      );
    }
  }
}

/** A former member keeps what they pulled, but receives nothing that was saved afterwards. */
export function checkUserIsolation({ model, records, replicas }: CheckInput): void {
  for (const replica of replicas) {
    const localRecords = [...replica.recordsById.values()];
    const isVisible = model.createVisibilityFilter(replica.userId, [...records, ...localRecords]);
    for (const record of localRecords.filter((localRecord) => !isVisible(localRecord))) {
      const saveCount = model.saveCountsAtUnassignment.get(getSharingProjectId(record));
      const save = model.findSave(record);
      const isAllowed =
        saveCount !== undefined &&
        (save?.userId === replica.userId || model.saves.indexOf(save) < saveCount);
      assert(isAllowed, `${describeReplica(replica)} holds ${describeRecord(record)}`);
    }
  }
}

export function checkRodNumbers({ model, records, devices }: CheckInput): void {
  for (const { account, name } of devices) {
    const isVisible = model.createVisibilityFilter(account.user.id, records);
    for (const boreLog of records.filter(({ entity }) => entity === "boreLog").filter(isVisible)) {
      const expectedIds = records
        .filter(({ entity, payload }) => entity === "rod" && !payload.deleted)
        .filter(({ payload }) => payload.boreLogId === boreLog.payload.id)
        .map(({ payload }) => `${payload.sortKey} ${payload.id}`)
        .sort()
        .map((key) => key.split(" ")[1]);
      const rods = new RodRepository(account.store).listRods(boreLog.payload.id);
      assert.deepEqual(
        { [name]: rods.map(({ number, id }) => [number, id]) },
        { [name]: expectedIds.map((id, index) => [index + 1, id]) },
      );
      for (const enteredIds of model.rodOrders) {
        assert.deepEqual(
          expectedIds.filter((id) => enteredIds.includes(id)),
          enteredIds.filter((id) => expectedIds.includes(id)),
        );
      }
    }
  }
}

export function checkMediaBytes(input: CheckInput): void {
  const { model, server, records, replicas, isEveryMemberAssigned } = input;
  const deletedIds = new Set(
    records.filter(({ payload }) => payload.deleted).map(({ payload }) => payload.id),
  );
  for (const record of records.filter(({ payload }) => payload.remoteKey)) {
    const { id, projectId, parentId, sizeBytes } = record.payload;
    const source = model.mediaBySize.get(sizeBytes);
    // A clone that a restore lost returns without its reference, and has only the downloaded bytes.
    const isLostClone =
      id !== source.recordId && !input.versions.some(({ itemId }) => itemId === `clone:${id}`);
    const serverBytes = server.readMediaBytes(isLostClone ? id : source.recordId);
    const isUploadRequired = isLostClone
      ? replicas.some((replica) => replica.readMediaBytes(id)) && !model.discardedRecordIds.has(id)
      : !model.discardedRecordIds.has(source.recordId);
    if (serverBytes || (isUploadRequired && isEveryMemberAssigned)) {
      assert(serverBytes?.equals(source.bytes), `The server lacks ${describeRecord(record)}`);
    }

    const isShown = ![id, projectId, parentId].some((recordId) => deletedIds.has(recordId));
    for (const replica of replicas) {
      const bytes = replica.readMediaBytes(id);
      const isVisible = model.createVisibilityFilter(replica.userId, records)(record);
      // A rejected change can move a file into a project whose files the device does not download.
      const isRejected = replica.unsentChanges.some(({ recordId }) => recordId === id);
      if (!bytes && (isRejected || !(serverBytes && isShown && isVisible))) continue;
      assert(
        bytes && source.bytes.equals(bytes),
        `${describeReplica(replica)} lacks the bytes of ${describeRecord(record)}`,
      );
    }
  }
}
