import {
  analyzeBore,
  DEFAULT_DEPTH_UNIT,
  getDistanceUnit,
  METERS_PER_FOOT,
  readRecord,
  roundTo,
  toCalendarDate,
  type BoreAnalysis,
  type BoreLog,
  type Entity,
  type EntityFields,
} from "@rodbook/domain";

import { listCountedCrossings } from "../crossings/counted-crossings";
import { Repository } from "../records/repository";
import { DRILLED_FT, LAST_CAPTURED_AT, ROD_COUNT, WITH_PROJECT_BORES } from "./footage-sql";
import { RodRepository } from "./rod-repository";

const DEFAULT_ROD_LENGTHS_FT = { ft: 10, m: 3 / METERS_PER_FOOT };
const ORDER_BY_NEWEST = "ORDER BY date DESC, createdAt DESC, id DESC";

export type BoreLogChanges = Partial<Omit<EntityFields<"boreLog">, "projectId" | "createdAt">>;

/** What the crossings of a bore keep when its start station changes. */
export type CrossingAnchor = "station" | "distance";

export interface BoreLogSummary extends BoreLog {
  rodCount: number;
  drilledFt: number;
}

export interface BoreOverview {
  boreCount: number;
  newestName: string | null;
  /** Of the bores that are still drilling, the one that was last created or given a rod. */
  activeBore: BoreLog | null;
}

export class BoreLogRepository extends Repository {
  /** Returns the project's bores, newest first. */
  listBoreLogs(projectId: string): BoreLogSummary[] {
    return this.store.database
      .selectRows<{ payload: string; rodCount: number; drilledFt: number }>(
        `${WITH_PROJECT_BORES}
         SELECT payload, ${ROD_COUNT} AS rodCount, ${DRILLED_FT} AS drilledFt
         FROM bore ${ORDER_BY_NEWEST}`,
        [projectId],
      )
      .map(({ payload, ...totals }) =>
        Object.assign(readRecord("boreLog", JSON.parse(payload)), totals),
      );
  }

  getBoreOverview(projectId: string): BoreOverview {
    const [{ activeId, ...overview }] = this.store.database.selectRows<{
      boreCount: number;
      newestName: string | null;
      activeId: string | null;
    }>(
      `${WITH_PROJECT_BORES}
       SELECT (SELECT count(*) FROM bore) AS boreCount,
         (SELECT json_extract(payload, '$.name') FROM bore ${ORDER_BY_NEWEST} LIMIT 1) AS newestName,
         (SELECT id FROM bore WHERE status = 'drilling'
          ORDER BY coalesce(${LAST_CAPTURED_AT}, createdAt) DESC
          LIMIT 1) AS activeId`,
      [projectId],
    );
    return { ...overview, activeBore: activeId ? this.getBoreLog(activeId) : null };
  }

  getBoreLog(boreLogId: string): BoreLog | null {
    return this.store.records.getLiveRecord("boreLog", boreLogId);
  }

  /** Returns null if the bore or its project is deleted or absent. */
  getBoreAnalysis(boreLogId: string): BoreAnalysis | null {
    const { records } = this.store;
    const boreLog = this.getBoreLog(boreLogId);
    const project = boreLog && records.getLiveRecord("project", boreLog.projectId);
    if (!project) return null;
    return analyzeBore({
      project,
      boreLog,
      rods: new RodRepository(this.store).listRods(boreLogId),
      crossings: records.listByParent("crossing", boreLogId),
      utilities: records.listByProject("utility", project.id),
      projectCrossings: listCountedCrossings(records, project.id),
    });
  }

  countChildren(boreLogId: string, entity: Entity): number {
    return this.store.records.countByParent(entity, boreLogId);
  }

  /**
   * Creates a bore with an unused name, today's date, the last rod length used, and the equipment
   * and crew of the project's previous bore.
   */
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
      holeDiameterIn: previousBoreLog?.holeDiameterIn,
      product: previousBoreLog?.product,
      rig: previousBoreLog?.rig,
      operatorName: previousBoreLog?.operatorName,
      locatorName: previousBoreLog?.locatorName,
      createdAt: previousBoreLog?.createdAt
        ? clock.getTimestampAfter(previousBoreLog.createdAt)
        : clock.getTimestamp(),
      ...fields,
    });
  }

  updateBoreLog(
    boreLogId: string,
    changes: BoreLogChanges,
    crossingAnchor: CrossingAnchor = "distance",
  ): void {
    const { database, records, preferences } = this.store;
    database.runInTransaction(() => {
      if (changes.startStationFt !== undefined && crossingAnchor === "station") {
        this.preserveCrossingStations(boreLogId, changes.startStationFt ?? 0);
      }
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

  /** The setting does not sync: only the device that follows the drill head should store fixes. */
  isAutomaticGpsEnabled(boreLogId: string): boolean {
    return this.store.preferences.getValue<boolean>(getAutomaticGpsKey(boreLogId)) ?? false;
  }

  setAutomaticGpsEnabled(boreLogId: string, isEnabled: boolean): void {
    this.store.preferences.setValue(getAutomaticGpsKey(boreLogId), isEnabled);
  }

  /** Call before storing `newStartStationFt`. A crossing before that station moves to the entry. */
  private preserveCrossingStations(boreLogId: string, newStartStationFt: number): void {
    const { records } = this.store;
    const oldStartStationFt = records.getRecord("boreLog", boreLogId)?.startStationFt ?? 0;
    for (const crossing of records.listByParent("crossing", boreLogId)) {
      const stationFt = oldStartStationFt + crossing.distanceFt;
      const distanceFt = Math.max(0, roundTo(stationFt - newStartStationFt, 7));
      records.updateRecord("crossing", crossing.id, { distanceFt });
    }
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

function getAutomaticGpsKey(boreLogId: string): string {
  return `automaticGps:${boreLogId}`;
}

function findUnusedName(boreLogs: readonly BoreLog[]): string {
  const usedNames = new Set(boreLogs.map((boreLog) => boreLog.name));
  let boreNumber = boreLogs.length + 1;
  while (usedNames.has(`Bore ${boreNumber}`)) boreNumber += 1;
  return `Bore ${boreNumber}`;
}
