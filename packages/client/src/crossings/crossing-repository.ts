import type { AnalyzedCrossing, BoreLog, Crossing, EntityFields } from "@rodbook/domain";

import { BoreLogRepository } from "../bores";
import { Repository } from "../records/repository";
import { getWorkTimestamps } from "../site-records/work-timestamps";

/** A crossing's bore and utility never change. */
export type CrossingChanges = Partial<Pick<Crossing, "distanceFt" | "depthIn" | "potholed">>;

export interface BoreCrossing extends AnalyzedCrossing {
  boreLog: BoreLog;
}

export class CrossingRepository extends Repository {
  /** Returns null if the crossing, its bore or its utility is deleted or absent. */
  getCrossing(crossingId: string): BoreCrossing | null {
    const boreLogId = this.store.records.getRecord("crossing", crossingId)?.boreLogId;
    if (!boreLogId) return null;
    return (
      this.listBoreCrossings(boreLogId).find(({ crossing }) => crossing.id === crossingId) ?? null
    );
  }

  /** Returns the utility's crossings on live bores, grouped by bore and in station order. */
  listUtilityCrossings(projectId: string, utilityId: string): BoreCrossing[] {
    const boreLogIds = this.store.records
      .listByProject("crossing", projectId)
      .filter((crossing) => crossing.utilityId === utilityId)
      .map((crossing) => crossing.boreLogId);
    return [...new Set(boreLogIds)]
      .flatMap((boreLogId) => this.listBoreCrossings(boreLogId))
      .filter(({ utility }) => utility.id === utilityId);
  }

  createCrossing(fields: Omit<EntityFields<"crossing">, "potholedAt">): Crossing {
    const { records, clock, generateId } = this.store;
    const timestamps = getWorkTimestamps(null, fields, clock.getTimestamp());
    return records.createRecord("crossing", generateId(), { ...fields, ...timestamps });
  }

  updateCrossing(crossingId: string, changes: CrossingChanges): void {
    const { records, clock } = this.store;
    const storedCrossing = records.getRecord("crossing", crossingId);
    const timestamps = getWorkTimestamps(storedCrossing, changes, clock.getTimestamp());
    records.updateRecord("crossing", crossingId, { ...changes, ...timestamps });
  }

  deleteCrossing(crossingId: string): void {
    this.store.records.deleteRecords("crossing", [crossingId]);
  }

  restoreCrossing(crossingId: string): void {
    this.store.records.restoreRecords("crossing", [crossingId]);
  }

  private listBoreCrossings(boreLogId: string): BoreCrossing[] {
    const boreLogRepository = new BoreLogRepository(this.store);
    const boreLog = boreLogRepository.getBoreLog(boreLogId);
    const analysis = boreLogRepository.getBoreAnalysis(boreLogId);
    if (!boreLog || !analysis) return [];
    return analysis.crossings.map((crossing) => ({ ...crossing, boreLog }));
  }
}
