import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import type { SyncRecord } from "@rodbook/domain";

import { getMarker, getSharingProjectId, type Save } from "./model";
import { describeRecord, isAttachedElsewhere, type CheckInput } from "./replica-checks";
import type { StoredVersion } from "./server-storage";
import { findReplica } from "./simulated-device";

/** Returns, by id, the records that result from `versions`. */
function replayVersions(versions: StoredVersion[]): Map<string, SyncRecord> {
  return new Map(
    versions
      .filter(({ status }) => status === "applied")
      .map(({ entity, payload }) => [payload.id, { entity, payload }]),
  );
}

function listAcceptableSaves({ model, records, replicas }: CheckInput): Save[] {
  return model
    .listRequiredSaves()
    .filter((save) => !isAttachedElsewhere(records, findReplica(replicas, save), save.recordId));
}

/** Every confirmed save is current, in the history, or replaced by a later one on its device. */
export function checkConfirmedSaves(input: CheckInput): void {
  const { versions, isEveryMemberAssigned } = input;
  if (!isEveryMemberAssigned) return;
  for (const save of listAcceptableSaves(input)) {
    const isStored = versions.some(
      ({ payload, status }) =>
        payload.id === save.recordId &&
        status !== "rejected" &&
        isDeepStrictEqual({ ...payload, ...save.fields }, payload),
    );
    assert(isStored, `The server has no version of ${JSON.stringify(save)}`);
  }
}

export function checkFailedSaves({ model, versions, replicas }: CheckInput): void {
  const localRecords = replicas.flatMap((replica) => [...replica.recordsById.values()]);
  for (const record of [...versions, ...localRecords]) {
    assert(!model.failedMarkers.has(getMarker(record)), `${describeRecord(record)} is stored`);
  }
}

export function checkHighestTimestampWins({ records, versions }: CheckInput): void {
  const winnersById = new Map<string, SyncRecord>();
  for (const { entity, payload, status } of versions) {
    if (status === "rejected") continue;
    const isWinner = payload.updatedAt > (winnersById.get(payload.id)?.payload.updatedAt ?? "");
    const description = describeRecord({ entity, payload });
    assert.equal(status, isWinner ? "applied" : "superseded", `${description} is ${status}`);
    if (isWinner) winnersById.set(payload.id, { entity, payload });
  }
  const writtenRecords = records.filter(({ entity }) => entity !== "projectMember");
  assert.deepEqual(
    new Map(writtenRecords.map((record) => [record.payload.id, record])),
    winnersById,
  );
}

/** Each save is stored once, under its author. After a restore, any device may send it again. */
export function checkSavesApplyOnce({ model, versions }: CheckInput): void {
  if (model.hasRestoredBackup) return;
  const storedMarkers = new Set<string>();
  for (const version of versions) {
    const save = model.findSave(version);
    if (!save || version.status === "rejected" || version.entity === "signOff") continue;
    assert(!storedMarkers.has(save.marker), `${describeRecord(version)} is stored twice`);
    assert.equal(version.userId, save.userId, `${describeRecord(version)} has the wrong author`);
    storedMarkers.add(save.marker);
  }
}

/** Whatever the clocks say, an edit never loses to the version that it was made from. */
export function checkEditsFollowTheirBase({ model, versions }: CheckInput): void {
  if (model.hasRestoredBackup) return;
  versions.forEach((version, index) => {
    if (version.status !== "superseded" || version.entity === "signOff") return;
    const winner = replayVersions(versions.slice(0, index)).get(version.payload.id);
    assert(
      getMarker(winner) !== model.findSave(version)?.baseMarker,
      `${describeRecord(version)} lost to its base`,
    );
  });
}

/** A clone holds the live records of its source, at that commit, that have live parents. */
export function checkCloneContents({ versions }: CheckInput): void {
  const clonedVersions = versions.filter(({ itemId }) => itemId.startsWith("clone:"));
  for (const project of clonedVersions.filter(({ entity }) => entity === "project")) {
    const liveRecords = [...replayVersions(versions.slice(0, versions.indexOf(project))).values()]
      .filter((record) => getSharingProjectId(record) === project.payload.clonedFromId)
      .filter(({ entity, payload }) => !payload.deleted && entity !== "signOff");
    const liveIds = new Set(liveRecords.map(({ payload }) => payload.id));
    const expectedRecords = liveRecords.filter(({ payload }) =>
      [payload.boreLogId, payload.utilityId, payload.parentId].every(
        (id) => !id || liveIds.has(id),
      ),
    );
    const copies = clonedVersions.filter(
      (copy) => getSharingProjectId(copy) === project.payload.id,
    );
    assert.deepEqual(copies.map(getMarker).sort(), expectedRecords.map(getMarker).sort());
  }
}

/** A device lists its last edit of a record as a conflict if that edit lost, and only if it did. */
export function checkConflictNotices(input: CheckInput): void {
  const { model, versions, replicas, isEveryMemberAssigned } = input;
  if (model.hasRestoredBackup || !isEveryMemberAssigned) return;
  for (const save of listAcceptableSaves(input).filter(({ baseMarker }) => baseMarker)) {
    const history = versions.filter(
      ({ payload, status }) => payload.id === save.recordId && status === "applied",
    );
    // A device that never learns the timestamp that the server substituted cannot track its edit.
    const hasReplacedTimestamp = history.some(
      (version) =>
        (model.findSave(version) ?? version.payload).updatedAt !== version.payload.updatedAt,
    );
    // The markers of these two entities are in fields that the app cannot restore.
    if (hasReplacedTimestamp || ["signOff", "crossing"].includes(history[0].entity)) continue;

    const markers = history.map(getMarker);
    const includesSave = (marker) => model.isDescendant(marker, save.marker);
    const wasAlwaysIncluded =
      markers.includes(save.marker) &&
      markers.slice(markers.indexOf(save.marker)).every(includesSave);
    const isListed = findReplica(replicas, save).conflicts.some(
      (conflict) => getMarker(conflict) === save.marker,
    );
    // A deleted version that lost to another deleted one leaves nothing to restore.
    const isResolved =
      versions.some((version) => getMarker(version) === save.marker && version.payload.deleted) &&
      history.some(
        (version) => version.payload.deleted && version.payload.updatedAt > save.updatedAt,
      );
    assert(
      isListed || isResolved || includesSave(markers.at(-1)),
      `No conflict for ${JSON.stringify(save)}`,
    );
    assert(!isListed || !wasAlwaysIncluded, `False conflict for ${JSON.stringify(save)}`);
  }
}
