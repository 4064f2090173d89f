import type { HistoryEntry } from "@rodbook/client/history";
import type { DepthUnit } from "@rodbook/domain";
import { Button, Message, Sheet, Spinner, Text } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useRecordHistory, type HistoryState } from "../use-record-history";
import { useRestore } from "../use-restore";
import { HistoryEntryCard } from "./history-entry-card";

const PAGE_SIZE = 20;

function HistoryStatus({
  state,
  onRetry,
}: {
  state: HistoryState;
  onRetry: () => void;
}): ReactNode {
  switch (state) {
    case "loaded":
      return null;
    case "loading":
      return (
        <View className="flex-row items-center gap-3 px-3 py-2.5">
          <Spinner />
          <Text color="muted-foreground" className="flex-1">
            Getting earlier versions…
          </Text>
        </View>
      );
    case "offline":
      return (
        <Message
          icon="cloud-off-outline"
          text="No signal. Earlier versions appear here when you're back online."
        />
      );
    case "signedOut":
      return <Message tone="warning" text="Sign in again to see earlier versions." />;
    case "unreachable":
    case "failed": {
      const cause =
        state === "failed" ? "The office server has a problem" : "Can't reach the office";
      return (
        <Message tone="warning" text={`${cause}, so earlier versions aren't shown.`}>
          <Button variant="plain" label="Try again" onPress={onRetry} />
        </Message>
      );
    }
  }
}

export interface HistorySheetProps {
  title?: string;
  entity: string;
  recordId: string;
  unit: DepthUnit;
  /** Called after a restore, and after its Undo. */
  onRecordChanged?: () => void;
  onClose: () => void;
}

/** Lists who changed a record, when and how, and restores an earlier version. */
export function HistorySheet({
  title = "History",
  entity,
  recordId,
  unit,
  onRecordChanged,
  onClose,
}: HistorySheetProps): ReactNode {
  const { entries, state, reloadHistory } = useRecordHistory(entity, recordId);
  const { restoreVersion } = useRestore();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function restoreEntry({ payload }: HistoryEntry): void {
    onClose();
    restoreVersion({ entity, payload }, { onRecordChanged });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <HistoryStatus state={state} onRetry={reloadHistory} />
      {entries.slice(0, visibleCount).map((entry, index) => (
        <HistoryEntryCard
          key={index}
          entity={entity}
          entry={entry}
          unit={unit}
          isComplete={state === "loaded"}
          onRestore={entry.isRestorable ? () => restoreEntry(entry) : null}
        />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="card"
          label="Show earlier versions"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
