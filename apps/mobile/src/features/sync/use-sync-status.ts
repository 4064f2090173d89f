import type { SyncStatus } from "@rodbook/client";

import { useAccount } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  return useLocalQuery({
    queryKey: ["syncStatus"],
    topics: ["sync", "outbox"],
    readData: () => sync.getStatus(),
  });
}
