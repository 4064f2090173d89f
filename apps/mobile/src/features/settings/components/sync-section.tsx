import { formatCount, formatRelativeTimestamp } from "@rodbook/domain";
import { ListRow, RowGroup, Section, Spinner } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useAccount } from "../../../state/account-context";
import { useSessionState } from "../../../state/app-context";
import { useToday } from "../../../state/use-today";
import { SyncMessages } from "../../sync/components/sync-messages";
import { useSyncStatus } from "../../sync/use-sync-status";

export function SyncSection(): ReactNode {
  const { sync } = useAccount();
  const today = useToday();
  const canSync = useSessionState().status === "signedIn";
  const { pendingCount, isSyncing, lastSyncedAt } = useSyncStatus();
  return (
    <Section title="Sync">
      <SyncMessages />
      <RowGroup>
        <ListRow
          icon={pendingCount > 0 ? "cloud-upload-outline" : "cloud-check-outline"}
          title={
            pendingCount > 0
              ? `${formatCount(pendingCount, "change")} to send`
              : "Everything is sent"
          }
          description={
            lastSyncedAt
              ? `Last synced ${formatRelativeTimestamp(lastSyncedAt, today)}`
              : "Not synced yet"
          }
        />
        {canSync && (
          <ListRow
            icon="sync"
            title="Sync now"
            color="primary"
            hasChevron={false}
            accessory={isSyncing && <Spinner />}
            onPress={() => void sync.syncNow()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
