import {
  numberRods,
  type BoreAnalysisInput,
  type EntityFields,
  type SignOff,
  type SignOffRole,
} from "@rodbook/domain";

import { Repository } from "../records/repository";

/** The live records that a bore's signatures cover. */
export type BoreContent = Omit<BoreAnalysisInput, "project">;

export class SignOffRepository extends Repository {
  /** Returns null if the bore is deleted or absent. */
  getBoreContent(boreLogId: string): BoreContent | null {
    const { records } = this.store;
    const boreLog = records.getLiveRecord("boreLog", boreLogId);
    if (!boreLog) return null;
    return {
      boreLog,
      rods: numberRods(records.listByParent("rod", boreLogId)),
      crossings: records.listByParent("crossing", boreLogId),
      utilities: records.listByProject("utility", boreLog.projectId),
    };
  }

  listSignOffs(boreLogId: string): SignOff[] {
    return this.store.records.listByParent("signOff", boreLogId);
  }

  /** Replaces the role's earlier sign-offs. `contentHash` must be of the content that the signer saw. */
  createSignOff(fields: Omit<EntityFields<"signOff">, "signedAt">): SignOff {
    const { database, records, clock, generateId } = this.store;
    return database.runInTransaction(() => {
      this.deleteSignOffs(this.listSignOffIds(fields.boreLogId, fields.role));
      return records.createRecord("signOff", generateId(), {
        ...fields,
        signedAt: clock.getTimestamp(),
      });
    });
  }

  /** A role has several sign-offs when two offline phones each added one. */
  listSignOffIds(boreLogId: string, role: SignOffRole): string[] {
    return this.listSignOffs(boreLogId)
      .filter((signOff) => signOff.role === role)
      .map((signOff) => signOff.id);
  }

  deleteSignOffs(signOffIds: readonly string[]): void {
    this.store.records.deleteRecords("signOff", signOffIds);
  }

  restoreSignOffs(signOffIds: readonly string[]): void {
    this.store.records.restoreRecords("signOff", signOffIds);
  }
}
