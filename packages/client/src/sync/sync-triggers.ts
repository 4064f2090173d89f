import type { NetworkMonitor } from "../client-services";
import type { Outbox } from "./outbox";
import type { SyncEngine } from "./sync-engine";

const POLL_INTERVAL_MS = 60_000;
const CONNECTION_CHECK_INTERVAL_MS = 15_000;
const WRITE_DELAY_MS = 2_000;

/** Syncs now, periodically, after writes and on reconnection. Returns the function that stops it. */
export function startSyncTriggers(
  engine: SyncEngine,
  outbox: Outbox,
  networkMonitor: NetworkMonitor,
): () => void {
  const pollTimer = setInterval(() => void engine.requestSync(), POLL_INTERVAL_MS);

  // Android can miss the reconnect event, so the network is also queried while items wait.
  const connectionTimer = setInterval(() => {
    if (engine.getStatus().pendingCount > 0) void engine.checkConnection();
  }, CONNECTION_CHECK_INTERVAL_MS);
  const unsubscribeNetwork = networkMonitor.subscribe(() => void engine.checkConnection());

  // Later writes do not extend the delay, so continuous writing cannot postpone the sync.
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeWrites = outbox.enqueues.subscribe(() => {
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      if (outbox.hasSendableItems()) void engine.requestSync();
    }, WRITE_DELAY_MS);
  });

  void engine.requestSync();

  return () => {
    clearInterval(pollTimer);
    clearInterval(connectionTimer);
    clearTimeout(writeTimer);
    unsubscribeNetwork();
    unsubscribeWrites();
  };
}
