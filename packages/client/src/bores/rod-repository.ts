import {
  compareBySortKey,
  createAppendSortKey,
  createSortKeyBetween,
  numberRods,
  type GroundType,
  type NumberedRod,
  type Rod,
} from "@rodbook/domain";

import { Repository } from "../records/repository";

export type RodFields = Partial<
  Pick<Rod, "depthIn" | "pitchPct" | "notes" | "lengthFt" | "offsetIn" | "groundType">
>;

/** A ground type that a surviving rod must store once the rod that it inherits from is deleted. */
export interface GroundTypeTransfer {
  rodId: string;
  groundType: GroundType;
}

export class RodRepository extends Repository {
  /** Returns the bore's live rods, numbered 1..n. */
  listRods(boreLogId: string): NumberedRod[] {
    return numberRods(this.store.records.listByParent("rod", boreLogId));
  }

  /** Returns the number that `listRods` gives `rod`, or null if it is deleted. */
  getRodNumber(rod: Rod): number | null {
    return this.listRods(rod.boreLogId).find(({ id }) => id === rod.id)?.number ?? null;
  }

  appendRod(boreLogId: string, fields: RodFields): Rod {
    const { records, clock, generateId } = this.store;
    const rodId = generateId();
    const sortKey = createAppendSortKey(
      records.getLastSortKey("rod", boreLogId),
      clock.getTimeMs(),
      rodId,
    );
    return this.createRod(boreLogId, rodId, sortKey, fields);
  }

  /**
   * Inserts a rod directly before `nextRodId`, also if that rod has since been deleted. It takes
   * that rod's `capturedAt`, so that it counts on the day it was drilled.
   */
  insertRodBefore(nextRodId: string, fields: RodFields): Rod {
    const { database, records, generateId } = this.store;
    const nextRod = records.getRecord("rod", nextRodId);
    if (!nextRod) throw new Error(`Cannot insert before rod ${nextRodId}: no such record`);

    const otherRods = records
      .listByParent("rod", nextRod.boreLogId)
      .filter(({ id }) => id !== nextRodId);
    const rods = [...otherRods, nextRod].sort(compareBySortKey);
    const rodId = generateId();
    return database.runInTransaction(() => {
      const sortKey = this.allocateSortKey(rods, rods.indexOf(nextRod), rodId);
      return this.createRod(nextRod.boreLogId, rodId, sortKey, {
        ...fields,
        capturedAt: nextRod.capturedAt,
        isInserted: true,
      });
    });
  }

  /** Also restores the rod if a teammate deleted it during the edit, so the saved values show. */
  updateRod(rodId: string, changes: RodFields): void {
    this.store.database.runInTransaction(() => {
      this.store.records.updateRecord("rod", rodId, changes);
      this.restoreRods([rodId]);
    });
  }

  /** Returns the ids of the live rods after `rod`: those that a pull back to it deletes. */
  listLaterRodIds(rod: Rod): string[] {
    return this.listRods(rod.boreLogId)
      .filter((otherRod) => compareBySortKey(otherRod, rod) > 0)
      .map(({ id }) => id);
  }

  /** Returns the transfers that `deleteRods` would make for `rodIds`, which are of one bore. */
  listGroundTypeTransfers(rodIds: readonly string[]): GroundTypeTransfer[] {
    const firstRod = rodIds.length > 0 ? this.store.records.getRecord("rod", rodIds[0]) : null;
    if (!firstRod) return [];

    const deletedIds = new Set(rodIds);
    const transfers: GroundTypeTransfer[] = [];
    let groundType: GroundType | null = null;
    for (const rod of this.listRods(firstRod.boreLogId)) {
      if (deletedIds.has(rod.id)) {
        groundType = rod.groundType ?? groundType;
      } else {
        if (groundType && rod.groundType === null) transfers.push({ rodId: rod.id, groundType });
        groundType = null;
      }
    }
    return transfers;
  }

  /** Deletes rods of one bore. Every other rod keeps its effective ground type. */
  deleteRods(rodIds: readonly string[]): void {
    const { database, records } = this.store;
    database.runInTransaction(() => {
      for (const { rodId, groundType } of this.listGroundTypeTransfers(rodIds)) {
        records.updateRecord("rod", rodId, { groundType });
      }
      records.deleteRecords("rod", rodIds);
    });
  }

  /** Also reverts the deletion's `transfers`, so that an earlier signature is valid again. */
  restoreRods(rodIds: readonly string[], transfers: readonly GroundTypeTransfer[] = []): void {
    const { database, records } = this.store;
    database.runInTransaction(() => {
      records.restoreRecords("rod", rodIds);
      for (const { rodId, groundType } of transfers) {
        const isUnchanged = records.getRecord("rod", rodId)?.groundType === groundType;
        if (isUnchanged) records.updateRecord("rod", rodId, { groundType: null });
      }
    });
  }

  private createRod(
    boreLogId: string,
    rodId: string,
    sortKey: string,
    fields: RodFields & Partial<Pick<Rod, "capturedAt" | "isInserted">>,
  ): Rod {
    const { records, clock, deviceId } = this.store;
    const boreLog = records.getRecord("boreLog", boreLogId);
    if (!boreLog) throw new Error(`Cannot add a rod to boreLog ${boreLogId}: no such record`);
    return records.createRecord("rod", rodId, {
      projectId: boreLog.projectId,
      boreLogId,
      deviceId,
      sortKey,
      capturedAt: clock.getTimestamp(),
      ...fields,
    });
  }

  /**
   * Returns a key for a new rod at `rodIndex`. Keys from another API client can be equal and leave
   * no gap; the rods that follow then get new keys, up to the first gap.
   */
  private allocateSortKey(rods: readonly Rod[], rodIndex: number, rodId: string): string {
    const lowerKey = rods[rodIndex - 1]?.sortKey ?? null;
    const sortKey =
      createSortKeyBetween(lowerKey, rods[rodIndex].sortKey, rodId) ??
      createAppendSortKey(lowerKey, 0, rodId);

    let previousKey = sortKey;
    for (const rod of rods.slice(rodIndex)) {
      if (rod.sortKey > previousKey) break;
      previousKey = createAppendSortKey(previousKey, 0, rod.id);
      this.store.records.updateRecord("rod", rod.id, { sortKey: previousKey });
    }
    return sortKey;
  }
}
