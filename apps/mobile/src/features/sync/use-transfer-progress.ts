import { useSyncExternalStore } from "react";

import { useAccount } from "../../state/account-context";

/** Returns the progress of a media record's upload or download, from 0 to 1, or null if idle. */
export function useTransferProgress(recordId: string): number | null {
  const { progress } = useAccount().store.media;
  return useSyncExternalStore(progress.changes.subscribe, () => progress.getFraction(recordId));
}
