import type { KeyValueTable } from "../storage/key-value-table";
import { isStorageFullError } from "../storage/storage-errors";
import type { IncomingFile } from "./import-files";

const RECEIPTS_KEY = "shareReceipts";
const MAX_RECEIPT_COUNT = 200;

/** A file that another app sent through the share sheet. */
export interface SharedFile extends IncomingFile {
  /** The URI in the share. `uri` can name a copy that differs with each read. */
  sourceUri: string;
  /** Identifies a share to the running app. Null for one found at launch, which can be a redelivery. */
  deliveryId: string | null;
}

type ShareReceipt = Pick<SharedFile, "sourceUri" | "deliveryId" | "sizeBytes">;

/**
 * The shared files that this device has imported, for any user, deleted since or not. Android
 * delivers the share that launched the app again after every process death.
 */
export class ShareReceipts {
  constructor(private readonly devicePreferences: KeyValueTable) {}

  hasReceipt({ sourceUri, deliveryId, sizeBytes }: SharedFile): boolean {
    return this.listReceipts().some(
      (receipt) =>
        receipt.sourceUri === sourceUri &&
        (deliveryId === null || receipt.deliveryId === deliveryId) &&
        // A sender can reuse its URI for new content. The size is null once its grant has ended.
        (sizeBytes === null || receipt.sizeBytes === sizeBytes),
    );
  }

  addReceipt({ sourceUri, deliveryId, sizeBytes }: SharedFile): void {
    const receipts = [...this.listReceipts(), { sourceUri, deliveryId, sizeBytes }];
    try {
      this.devicePreferences.setValue(RECEIPTS_KEY, receipts.slice(-MAX_RECEIPT_COUNT));
    } catch (error) {
      // The file is already imported, and must not be reported as failed and retried.
      if (!isStorageFullError(error)) throw error;
    }
  }

  private listReceipts(): ShareReceipt[] {
    return this.devicePreferences.getValue<ShareReceipt[]>(RECEIPTS_KEY) ?? [];
  }
}
