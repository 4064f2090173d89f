import type { AccountStore } from "../account-store";

const CURSOR_KEY = "cursor";

/** Returns the stored cursor, which is empty before the first sync. */
export function getCursor(store: AccountStore): string {
  return store.syncState.getValue<string>(CURSOR_KEY) ?? "";
}

/**
 * A cursor ahead of the stored records would skip some. One behind them would not name their
 * commit, so a restore from backup that loses them would go unnoticed.
 */
export function saveCursor(store: AccountStore, cursor: string): void {
  if (cursor !== getCursor(store)) store.syncState.setValue(CURSOR_KEY, cursor);
}
