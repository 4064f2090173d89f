import {
  isVersionOverwritten,
  recordVersionsResponseSchema,
  type RecordPayload,
  type RecordVersion,
} from "@rodbook/domain";

import { isRefusal } from "../api/api-error";
import type { Account } from "../session/account";
import { listFieldChanges } from "./restorable-fields";

export interface Version {
  payload: RecordPayload;
  status: RecordVersion["status"] | "unsent";
  /** Null for a synced version that only this device's copy describes. */
  userName: string | null;
}

export interface HistoryEntry extends Version {
  /** The applied version that preceded this one, or null if none is known. */
  previousPayload: RecordPayload | null;
  /** Whether this is the version that the device shows. */
  isCurrent: boolean;
  /** False for a deletion, and for a version with the current values. */
  isRestorable: boolean;
}

/** The versions of a record, on the server and on this device. */
export class RecordHistory {
  constructor(private readonly account: Account) {}

  /** Rejects with an `ApiError` if the request fails. */
  async fetchServerVersions(recordId: string, offset: number = 0): Promise<Version[]> {
    try {
      const { versions, hasMore } = await this.account.api.sendRequest(
        { method: "GET", path: `/records/${recordId}/versions`, query: { offset } },
        recordVersionsResponseSchema,
      );
      if (!hasMore) return versions;
      return [...versions, ...(await this.fetchServerVersions(recordId, offset + versions.length))];
    } catch (error) {
      // The record has not been pushed yet.
      if (isRefusal(error, 404)) return [];
      throw error;
    }
  }

  /**
   * Returns the current version and, if that one is unsent, the last synced one after it. It depends
   * on the topics `outbox` and `entity`.
   */
  listLocalVersions(entity: string, recordId: string): Version[] {
    const { store, user } = this.account;
    const payload = store.recordTable.getPayload(entity, recordId);
    if (!payload) return [];
    const item = store.database.selectRow<{
      serverJson: string | null;
      rejectionCode: string | null;
    }>(
      `SELECT server_payload AS serverJson, rejection_code AS rejectionCode
       FROM outbox WHERE record_id = ?`,
      [recordId],
    );
    if (!item) return [{ payload, status: "applied", userName: null }];

    const versions: Version[] = [
      { payload, status: item.rejectionCode ? "rejected" : "unsent", userName: user.name },
    ];
    if (item.serverJson) {
      versions.push({ payload: JSON.parse(item.serverJson), status: "applied", userName: null });
    }
    return versions;
  }
}

/** Orders by edit time, newest first, and an applied version before others of the same time. */
function compareVersions(left: Version, right: Version): number {
  return (
    Date.parse(right.payload.updatedAt) - Date.parse(left.payload.updatedAt) ||
    Number(right.status === "applied") - Number(left.status === "applied")
  );
}

/** Returns whether `version` was applied, and then replaced by another user who had not seen it. */
function isOverwrittenByTeammate(version: Version, newestFirst: readonly Version[]): boolean {
  if (version.status !== "applied") return false;
  const overwriter = newestFirst
    .filter(({ payload }) => isVersionOverwritten(version.payload.updatedAt, payload))
    .at(-1);
  return overwriter !== undefined && overwriter.userName !== version.userName;
}

/** Merges both lists by edit time, newest first. `localVersions` starts with the current version. */
export function buildHistory(
  entity: string,
  localVersions: readonly Version[],
  serverVersions: readonly Version[],
): HistoryEntry[] {
  const [currentVersion] = localVersions;
  if (!currentVersion) return [];

  const hasSameValues = (left: Version, right: Version): boolean =>
    listFieldChanges(entity, left.payload, right.payload).length === 0;
  const isSameVersion = (left: Version, right: Version): boolean =>
    left.payload.updatedAt === right.payload.updatedAt && hasSameValues(left, right);

  // The server lists a version again if it was refused first, or sent again after a server restore.
  // The applied entry is kept, because it names the author.
  const versions = [...serverVersions, ...localVersions]
    .sort(compareVersions)
    .filter((version, index, sorted) => index === 0 || !isSameVersion(sorted[index - 1], version));

  return versions.map((version, index) => ({
    ...version,
    status: isOverwrittenByTeammate(version, versions) ? "superseded" : version.status,
    previousPayload:
      versions.slice(index + 1).find(({ status }) => status === "applied")?.payload ?? null,
    isCurrent: isSameVersion(version, currentVersion),
    isRestorable: !version.payload.deleted && !hasSameValues(version, currentVersion),
  }));
}
