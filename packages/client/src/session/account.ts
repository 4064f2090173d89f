import type { User } from "@rodbook/domain";

import type { AccountStore } from "../account-store";
import type { AuthorizedApi } from "../api/authorized-api";
import type { ClientServices } from "../client-services";
import { startDiagnosticUploads } from "../diagnostics/diagnostic-uploads";
import { SyncEngine } from "../sync/sync-engine";
import { startSyncTriggers } from "../sync/sync-triggers";

/** A signed-in user's data and connection. Nothing in it can reach another user's. */
export interface Account {
  user: User;
  store: AccountStore;
  api: AuthorizedApi;
  sync: SyncEngine;
  /** Stops syncing and aborts the requests in flight. The stored data stays. */
  close(): void;
}

export function openAccount(
  services: ClientServices,
  user: User,
  store: AccountStore,
  api: AuthorizedApi,
): Account {
  // If this fails, the next start repeats it.
  store.media.reconcileFiles().catch(() => undefined);
  const sync = new SyncEngine(store, api, services);
  sync.failures.subscribe((error) => store.diagnostics.recordError(error, { source: "sync" }));
  const stopDiagnosticUploads = startDiagnosticUploads(store.diagnostics, api, sync.completions);
  const stopSyncTriggers = startSyncTriggers(sync, store.outbox, services.networkMonitor);
  return {
    user,
    store,
    api,
    sync,
    close: () => {
      stopSyncTriggers();
      stopDiagnosticUploads();
      api.close();
      sync.clearBackoff();
    },
  };
}
