import {
  DEFAULT_DEPTH_UNIT,
  getDistanceUnit,
  METERS_PER_FOOT,
  toCalendarDate,
  type BoreLog,
  type Entity,
  type EntityFields,
} from "@rodbook/domain";

import { Repository } from "../records/repository";

const DEFAULT_ROD_LENGTHS_FT = { ft: 10, m: 3 / METERS_PER_FOOT };

export type BoreLogChanges = Partial<Omit<EntityFields<"boreLog">, "projectId" | "createdAt">>;

export interface BoreLogSummary extends BoreLog {
  rodCount: number;
}

function getRecencyKey(boreLog: BoreLog): string {
  return `${boreLog.date} ${boreLog.createdAt ?? boreLog.updatedAt} ${boreLog.id}`;
}

export class BoreLogRepository extends Repository {
  /** Returns the project's bores, newest first. */
  listBoreLogs(projectId: string): BoreLogSummary[] {
    const { records } = this.store;
    return records
      .listByProject("boreLog", projectId)
      .sort((left, right) => (getRecencyKey(left) < getRecencyKey(right) ? 1 : -1))
      .map((boreLog) => ({ ...boreLog, rodCount: records.countByParent("rod", boreLog.id) }));
  }

  getBoreLog(boreLogId: string): BoreLog | null {
    return this.store.records.getLiveRecord("boreLog", boreLogId);
  }

  countChildren(boreLogId: string, entity: Entity): number {
    return this.store.records.countByParent(entity, boreLogId);
  }

  /** Creates a bore with an unused name, today's date and the last rod length used. */
  createBoreLog(projectId: string, fields: BoreLogChanges = {}): BoreLog {
    const { records, preferences, clock, generateId } = this.store;
    const boreLogs = this.listBoreLogs(projectId);
    const previousBoreLog: BoreLog | undefined = boreLogs[0];
    const distanceUnit = this.getProjectDistanceUnit(projectId);
    return records.createRecord("boreLog", generateId(), {
      projectId,
      name: findUnusedName(boreLogs),
      date: toCalendarDate(clock.getTimeMs()),
      rodLengthFt:
        preferences.getValue<number>(getRodLengthKey(distanceUnit)) ??
        previousBoreLog?.rodLengthFt ??
        DEFAULT_ROD_LENGTHS_FT[distanceUnit],
      createdAt: previousBoreLog?.createdAt
        ? clock.getTimestampAfter(previousBoreLog.createdAt)
        : clock.getTimestamp(),
      ...fields,
    });
  }

  updateBoreLog(boreLogId: string, changes: BoreLogChanges): void {
    const { database, records, preferences } = this.store;
    database.runInTransaction(() => {
      const { projectId } = records.updateRecord("boreLog", boreLogId, changes);
      if (changes.rodLengthFt !== undefined) {
        preferences.setValue(
          getRodLengthKey(this.getProjectDistanceUnit(projectId)),
          changes.rodLengthFt,
        );
      }
    });
  }

  /** Hides the bore's rods and other children without changing them. */
  deleteBoreLog(boreLogId: string): void {
    this.store.records.deleteRecords("boreLog", [boreLogId]);
  }

  private getProjectDistanceUnit(projectId: string): "ft" | "m" {
    return getDistanceUnit(
      this.store.records.getRecord("project", projectId)?.depthUnit ?? DEFAULT_DEPTH_UNIT,
    );
  }
}

/** Metric and imperial projects each keep their own last rod length. */
function getRodLengthKey(distanceUnit: string): string {
  return `lastRodLengthFt:${distanceUnit}`;
}

function findUnusedName(boreLogs: readonly BoreLog[]): string {
  const usedNames = new Set(boreLogs.map((boreLog) => boreLog.name));
  let boreNumber = boreLogs.length + 1;
  while (usedNames.has(`Bore ${boreNumber}`)) boreNumber += 1;
  return `Bore ${boreNumber}`;
}
