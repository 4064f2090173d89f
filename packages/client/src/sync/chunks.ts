import type { LocalDatabase } from "../storage/local-database";

const CHUNK_SIZE = 200;
/** A limit on time, not on rows, keeps the UI responsive on a slow phone too. */
const TRANSACTION_BUDGET_MS = 15;

/** Calls `processChunk` on consecutive slices of `items`, in short transactions that let the UI run. */
export async function processInChunks<Item>(
  database: LocalDatabase,
  items: readonly Item[],
  processChunk: (chunk: Item[]) => void,
): Promise<void> {
  let startIndex = 0;
  while (startIndex < items.length) {
    if (items.length > CHUNK_SIZE) await new Promise((resolve) => setTimeout(resolve, 0));
    const deadlineMs = performance.now() + TRANSACTION_BUDGET_MS;
    database.runInTransaction(() => {
      do {
        processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
        startIndex += CHUNK_SIZE;
      } while (startIndex < items.length && performance.now() < deadlineMs);
    });
  }
}
