import { cloneBodySchema, sharePreviewSchema, type SharePreview } from "@rodbook/domain";

import type { Account } from "../session/account";
import type { SyncProblem } from "../sync/sync-status";

/** The server has made the copy, and a later sync will pull it. */
export class CopyNotPulledError extends Error {
  constructor(
    projectId: string,
    readonly problem: SyncProblem | null,
  ) {
    super(`Project ${projectId} was cloned but not pulled; the sync problem is ${problem}`);
    this.name = "CopyNotPulledError";
  }
}

function getCopyKey(token: string): string {
  return `shareCopy:${token}`;
}

/** The links that the user opens. Each request rejects with an `ApiError` if it fails. */
export class ReceivedShares {
  constructor(private readonly account: Account) {}

  fetchPreview(token: string): Promise<SharePreview> {
    return this.account.api.sendRequest(
      { method: "GET", path: `/shares/${token}` },
      sharePreviewSchema,
    );
  }

  /**
   * Clones the project and resolves to the copy's id once the whole copy is on this device. Every
   * call for one `token` yields the same copy, until it is deleted or `resetCopyId` is called.
   */
  async addCopy(token: string): Promise<string> {
    const { api, store, sync } = this.account;
    const projectId = this.reserveCopyId(token);
    await api.sendRequest(
      { method: "POST", path: `/shares/${token}/clone`, body: { projectId } },
      cloneBodySchema,
    );
    await sync.syncNow();

    // The server orders the project record after its contents.
    const project = store.records.getRecord("project", projectId);
    if (!project) throw new CopyNotPulledError(projectId, sync.getStatus().problem);
    return projectId;
  }

  /** Returns the id of the live copy on this device. Its change topics are `project` and `preferences`. */
  findCopyId(token: string): string | null {
    const { preferences, records } = this.account.store;
    const projectId = preferences.getValue<string>(getCopyKey(token));
    return projectId && records.getLiveRecord("project", projectId) ? projectId : null;
  }

  resetCopyId(token: string): void {
    this.account.store.preferences.deleteValue(getCopyKey(token));
  }

  /** The id is stored before the request, so it survives a lost reply and a kill. */
  private reserveCopyId(token: string): string {
    const { preferences, records, generateId } = this.account.store;
    const storedId = preferences.getValue<string>(getCopyKey(token));
    if (storedId && !records.getRecord("project", storedId)?.deleted) return storedId;

    const projectId = generateId();
    preferences.setValue(getCopyKey(token), projectId);
    return projectId;
  }
}
