import { isConnectionError } from "@rodbook/client";
import { buildHistory, RecordHistory, type HistoryEntry } from "@rodbook/client/history";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useAccount } from "../../state/account-context";
import { useSessionState } from "../../state/app-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useSyncStatus } from "../sync/use-sync-status";

/** In every state but `loaded`, the entries are only those that this device holds. */
export type HistoryState =
  "loaded" | "loading" | "offline" | "signedOut" | "unreachable" | "failed";

interface RecordHistoryResult {
  entries: HistoryEntry[];
  state: HistoryState;
  reloadHistory(): void;
}

export function useRecordHistory(entity: string, recordId: string): RecordHistoryResult {
  const recordHistory = new RecordHistory(useAccount());
  const { isOnline } = useSyncStatus();
  const hasSession = useSessionState().status === "signedIn";
  const localVersions = useLocalQuery({
    queryKey: ["localVersions", recordId],
    topics: [entity, "outbox"],
    readData: () => recordHistory.listLocalVersions(entity, recordId),
  });
  // The server has a new version whenever the synced local one changes.
  const syncedAt = localVersions.find(({ status }) => status === "applied")?.payload.updatedAt;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["serverVersions", recordId, syncedAt],
    queryFn: () => recordHistory.fetchServerVersions(recordId),
    enabled: isOnline && hasSession,
    placeholderData: keepPreviousData,
  });

  function getState(): HistoryState {
    if (data) return "loaded";
    if (!isOnline) return "offline";
    if (!hasSession) return "signedOut";
    if (!error || isFetching) return "loading";
    return isConnectionError(error) ? "unreachable" : "failed";
  }

  return {
    entries: buildHistory(entity, localVersions, data ?? []),
    state: getState(),
    reloadHistory: () => void refetch(),
  };
}

/** Returns a sentence that says who can restore a deleted project, by name once that is known. */
export function useOwnerAdvice(projectId: string): string {
  // Only a project's owner writes its record.
  const { entries } = useRecordHistory("project", projectId);
  const ownerName = entries.find(({ isCurrent }) => isCurrent)?.userName;
  return `Only its owner${ownerName ? `, ${ownerName},` : ""} can restore it.`;
}
