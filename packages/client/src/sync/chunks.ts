const CHUNK_SIZE = 500;

/** Calls `processChunk` on consecutive slices of `items`, and lets the UI run between them. */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (items.length > CHUNK_SIZE) await new Promise((resolve) => setTimeout(resolve, 0));
    processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
  }
}
