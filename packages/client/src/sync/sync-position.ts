import type { SyncPosition } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import { startRecovery } from "./restore-recovery";

const CURSOR_KEY = "cursor";

/** Returns the stored cursor, which is empty before the first sync. */
export function getCursor(store: AccountStore): string {
  return store.syncState.getValue<string>(CURSOR_KEY) ?? "";
}

/** Runs `applyReply`, and only then saves the reply's cursor, so that a kill cannot skip a record. */
export async function advancePosition(
  store: AccountStore,
  position: SyncPosition,
  applyReply: () => Promise<void>,
): Promise<void> {
  if (position.isReset) startRecovery(store);
  await applyReply();
  if (position.cursor !== getCursor(store)) store.syncState.setValue(CURSOR_KEY, position.cursor);
}
