import type { AccountStore } from "../account-store";
import type { AuthorizedApi } from "../api/authorized-api";
import type { ClientServices } from "../client-services";
import { isStorageFullError } from "../storage/storage-errors";
import type { MediaItem } from "./media-table";
import { MediaTransfers } from "./media-transfers";
import { TransferQueue } from "./transfer-queue";

/** The upload and download queues. They run beside record sync, which never waits for them. */
export class MediaSync {
  private readonly uploads: TransferQueue<MediaItem>;
  private readonly downloads: TransferQueue<MediaItem>;
  private isPaused = false;

  constructor(
    private readonly store: AccountStore,
    api: AuthorizedApi,
    services: ClientServices,
  ) {
    const transfers = new MediaTransfers(store, api, services);
    const sharedOptions = {
      canTransfer: () => !this.isPaused && !api.isClosed(),
      onErrorsChange: () => store.database.notifyChange("sync"),
    };
    this.uploads = new TransferQueue({
      ...sharedOptions,
      transferItem: (item) => transfers.uploadItem(item),
    });
    this.downloads = new TransferQueue({
      ...sharedOptions,
      transferItem: (item) => transfers.downloadItem(item),
    });
  }

  /** Starts the transfers that the stored records call for. */
  startTransfers(): void {
    this.isPaused = false;
    this.uploads.setItems(this.store.mediaTable.listUploads());
    this.downloads.setItems(this.listDownloads());
  }

  /** Starts no further transfer until `startTransfers`. */
  pauseTransfers(): void {
    this.isPaused = true;
  }

  clearBackoff(): void {
    this.uploads.clearBackoff();
    this.downloads.clearBackoff();
  }

  isStorageFull(): boolean {
    return this.downloads.listErrors().some(isStorageFullError);
  }

  /** Resolves once every queued file is transferred or has failed its attempt. Never rejects. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all([this.uploads.waitUntilIdle(), this.downloads.waitUntilIdle()]);
  }

  private listDownloads(): MediaItem[] {
    const { mediaTable, records, userId } = this.store;
    const items = mediaTable.listDownloads(userId);
    const unassignedProjectIds = [...new Set(items.map((item) => item.projectId))].filter(
      (projectId) => projectId !== null && records.isUnassigned(projectId),
    );
    return items.filter((item) => !unassignedProjectIds.includes(item.projectId));
  }
}
