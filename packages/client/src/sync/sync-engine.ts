import type { AccountStore } from "../account-store";
import type { AuthorizedApi } from "../api/authorized-api";
import type { ClientServices } from "../client-services";
import { Emitter } from "../emitter";
import { MediaSync } from "../media/media-sync";
import { computeBackoffMs } from "./backoff";
import { Puller } from "./puller";
import { Pusher } from "./pusher";
import { requeueLostRecords } from "./restore-recovery";
import { classifySyncError, type SyncProblem, type SyncStatus } from "./sync-status";
import { confirmUploads, listUnconfirmedUploads } from "./upload-confirmation";

const LAST_SYNC_KEY = "lastSyncedAt";

/**
 * Runs one sync at a time for one user: push, pull, then start the media transfers, which a run
 * does not wait for. `startSyncTriggers` decides when.
 * Changes of `getStatus()` are notified under the topics `sync` and `outbox`.
 */
export class SyncEngine {
  /** Emits after each run whose pull succeeded. */
  readonly completions = new Emitter();
  /** Emits the error of each failed push or pull. */
  readonly failures = new Emitter<unknown>();
  readonly media: MediaSync;

  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isForceRequested = false;
  private isOnline = true;
  private isSyncing = false;
  private pushProblem: SyncProblem | null = null;
  private pullProblem: SyncProblem | null = null;
  private pushFailureCount = 0;
  /** Non-null while pushes are backing off. Pulls continue meanwhile. */
  private backoffTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly store: AccountStore,
    private readonly api: AuthorizedApi,
    private readonly services: ClientServices,
  ) {
    this.pusher = new Pusher(store, api);
    this.puller = new Puller(store, api);
    this.media = new MediaSync(store, api, services);
  }

  getStatus(): SyncStatus {
    const itemCounts = this.store.outbox.countItems();
    const uploadCounts = this.store.mediaTable.countUploads();
    const mediaProblem = this.media.isStorageFull() ? "storageFull" : null;
    return {
      pendingCount: itemCounts.pendingCount + uploadCounts.pendingCount,
      failedCount: itemCounts.failedCount + uploadCounts.failedCount,
      isOnline: this.isOnline,
      isSyncing: this.isSyncing,
      problem: this.pullProblem ?? this.pushProblem ?? mediaProblem,
      lastSyncedAt: this.store.syncState.getValue<string>(LAST_SYNC_KEY),
    };
  }

  /**
   * Syncs if the device is online. Resolves after a run that started no earlier than this call;
   * a failure is reported through `getStatus()` and never rejects.
   */
  requestSync(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  /** Like `requestSync`, but clears the backoff and ignores the reported network state. */
  syncNow(): Promise<void> {
    this.isForceRequested = true;
    return this.requestSync();
  }

  /** Queries the network, and syncs if the device reconnected or the server was out of reach. */
  async checkConnection(): Promise<void> {
    const hasReconnected = await this.refreshOnlineState();
    if (hasReconnected || (this.pullProblem === "unreachable" && !this.activeRun))
      await this.requestSync();
  }

  clearBackoff(): void {
    this.clearPushBackoff();
    this.media.clearBackoff();
  }

  private clearPushBackoff(): void {
    if (this.backoffTimer) clearTimeout(this.backoffTimer);
    this.backoffTimer = null;
    this.pushFailureCount = 0;
  }

  private async runWhileRequested(): Promise<void> {
    do {
      await this.refreshOnlineState();
      const isForced = this.isForceRequested;
      this.isRunRequested = false;
      this.isForceRequested = false;
      if (isForced) this.clearBackoff();
      if ((this.isOnline || isForced) && !this.api.isClosed()) await this.runSync();
    } while (this.isRunRequested);
    this.activeRun = null;
  }

  private async runSync(): Promise<void> {
    this.setSyncing(true);
    const isPushSkipped = this.backoffTimer !== null;
    let isUpToDate = false;
    if (!isPushSkipped) {
      this.pushProblem = await this.runStep(async () => {
        ({ isUpToDate } = await this.pusher.pushItems());
      });
      if (this.pushProblem) this.startBackoff();
      else this.clearPushBackoff();
    }

    // A reply after a run that got none is a reconnection, even with no network event.
    const wasUnreachable =
      this.pullProblem !== null || (isPushSkipped && this.pushProblem === "unreachable");
    this.pullProblem = await this.runStep(() => this.pullRecords(isUpToDate, wasUnreachable));
    if (this.isOnline || !this.pullProblem)
      await this.runStep(async () => this.media.startTransfers());
    this.setSyncing(false);
  }

  private async pullRecords(isUpToDate: boolean, wasUnreachable: boolean): Promise<void> {
    const { clock, outbox, syncState } = this.store;
    const uploadIds = listUnconfirmedUploads(this.store);
    if (!isUpToDate || uploadIds.length > 0) await this.puller.pullRecords();
    await requeueLostRecords(this.store);
    await confirmUploads(this.store, this.api, uploadIds);

    if (wasUnreachable) this.clearBackoff();
    if (!this.backoffTimer && outbox.hasSendableItems()) this.isRunRequested = true;
    if (!this.pushProblem) syncState.setValue(LAST_SYNC_KEY, clock.getTimestamp());
    this.completions.emit();
  }

  private async runStep(step: () => Promise<void>): Promise<SyncProblem | null> {
    try {
      await step();
      return null;
    } catch (error) {
      if (!this.api.isClosed()) this.failures.emit(error);
      return classifySyncError(error);
    }
  }

  private startBackoff(): void {
    if (this.api.isClosed()) return;
    this.pushFailureCount += 1;
    this.backoffTimer = setTimeout(() => {
      this.backoffTimer = null;
      void this.requestSync();
    }, computeBackoffMs(this.pushFailureCount));
  }

  /** Returns whether the device went from offline to online. */
  private async refreshOnlineState(): Promise<boolean> {
    // If the query fails, an attempt is the only way to learn the state.
    const isOnline = await this.services.networkMonitor.isConnected().catch(() => true);
    if (isOnline === this.isOnline) return false;

    this.isOnline = isOnline;
    if (isOnline) this.clearBackoff();
    else this.media.pauseTransfers();
    this.store.database.notifyChange("sync");
    return isOnline;
  }

  private setSyncing(isSyncing: boolean): void {
    this.isSyncing = isSyncing;
    this.store.database.notifyChange("sync");
  }
}
