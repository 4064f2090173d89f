import { computeBackoffMs } from "../sync/backoff";

const MAX_ACTIVE_TRANSFER_COUNT = 3;
/** Bounds the request rate while many files keep failing, such as a teammate's unsent photos. */
const MAX_FAILED_RETRIES_PER_WINDOW = 20;
const RETRY_WINDOW_MS = 60_000;

type Timer = ReturnType<typeof setTimeout>;

export interface TransferQueueOptions<Item> {
  transferItem(item: Item): Promise<void>;
  /** Checked before each transfer starts. */
  canTransfer(): boolean;
  /** Called when a transfer changes the result of `listErrors`. */
  onErrorsChange(): void;
}

interface Failure {
  count: number;
  error: unknown;
  backoffTimer: Timer;
}

/** Transfers a few items at a time. Each failed item backs off on its own, behind the new ones. */
export class TransferQueue<Item extends { id: string }> {
  private newItems: Item[] = [];
  /** The failed items whose backoff has elapsed. */
  private retryItems: Item[] = [];
  private readonly transfersById = new Map<string, Promise<void>>();
  private readonly failuresById = new Map<string, Failure>();
  private failedRetryCount = 0;
  private windowTimer: Timer | undefined;

  constructor(private readonly options: TransferQueueOptions<Item>) {}

  /** Replaces the queue's content with `items`, in priority order, and starts transferring. */
  setItems(items: readonly Item[]): void {
    const itemIds = new Set(items.map((item) => item.id));
    for (const id of this.failuresById.keys()) {
      if (!itemIds.has(id)) this.clearFailure(id);
    }
    this.retryItems = this.retryItems.filter(({ id }) => itemIds.has(id));
    this.newItems = items.filter(
      ({ id }) => !this.transfersById.has(id) && !this.failuresById.has(id),
    );
    this.startTransfers();
  }

  /** Cancels every timer. The next `setItems` treats the failed items as new. */
  clearBackoff(): void {
    for (const id of this.failuresById.keys()) this.clearFailure(id);
    this.retryItems = [];
    this.resetRetryWindow();
  }

  /** Returns the last error of each item that waits for a retry. */
  listErrors(): unknown[] {
    return [...this.failuresById.values()].map((failure) => failure.error);
  }

  /** Resolves once no transfer is in flight. It does not wait for a backoff. */
  async waitUntilIdle(): Promise<void> {
    while (this.transfersById.size > 0) await Promise.all(this.transfersById.values());
  }

  private startTransfers(): void {
    while (this.transfersById.size < MAX_ACTIVE_TRANSFER_COUNT && this.options.canTransfer()) {
      const canRetry = this.failedRetryCount < MAX_FAILED_RETRIES_PER_WINDOW;
      const item = this.newItems.shift() ?? (canRetry ? this.retryItems.shift() : undefined);
      if (!item) return;
      this.transfersById.set(item.id, this.runTransfer(item));
    }
  }

  private async runTransfer(item: Item): Promise<void> {
    try {
      await this.options.transferItem(item);
      if (this.failuresById.delete(item.id)) this.options.onErrorsChange();
    } catch (error) {
      // A stopped queue starts no timer; the next `setItems` lists the item again.
      if (this.options.canTransfer()) this.scheduleRetry(item, error);
      else this.clearFailure(item.id);
    }
    this.transfersById.delete(item.id);
    this.startTransfers();
  }

  private scheduleRetry(item: Item, error: unknown): void {
    const count = this.getFailureCount(item) + 1;
    const backoffTimer = setTimeout(() => {
      this.retryItems.push(item);
      this.startTransfers();
    }, computeBackoffMs(count));
    this.failuresById.set(item.id, { count, error, backoffTimer });
    if (count > 1) this.countFailedRetry();
    this.options.onErrorsChange();
  }

  private countFailedRetry(): void {
    this.failedRetryCount += 1;
    this.windowTimer ??= setTimeout(() => {
      this.resetRetryWindow();
      this.retryItems.sort(
        (left, right) => this.getFailureCount(left) - this.getFailureCount(right),
      );
      this.startTransfers();
    }, RETRY_WINDOW_MS);
  }

  private resetRetryWindow(): void {
    clearTimeout(this.windowTimer);
    this.windowTimer = undefined;
    this.failedRetryCount = 0;
  }

  private getFailureCount(item: Item): number {
    return this.failuresById.get(item.id)?.count ?? 0;
  }

  private clearFailure(id: string): void {
    clearTimeout(this.failuresById.get(id)?.backoffTimer);
    this.failuresById.delete(id);
  }
}
