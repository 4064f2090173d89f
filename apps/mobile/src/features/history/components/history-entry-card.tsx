import type { HistoryEntry } from "@rodbook/client/history";
import { formatTimestamp, NO_VALUE, type DepthUnit } from "@rodbook/domain";
import { Badge, Button, Card, Text, type Tone } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatFieldValue } from "../../records/field-values";
import { describeChanges } from "../describe-changes";

const STATUS_BADGES: Record<HistoryEntry["status"], { label: string; tone: Tone } | null> = {
  applied: null,
  unsent: { label: "Not sent yet", tone: "info" },
  superseded: { label: "Lost to a later change", tone: "warning" },
  rejected: { label: "Refused by the office", tone: "error" },
};

function describeAction({ payload, previousPayload }: HistoryEntry, isComplete: boolean): string {
  if (payload.deleted) return "Deleted";
  if (!previousPayload) return isComplete ? "Added" : "Saved";
  return previousPayload.deleted ? "Restored" : "Changed";
}

interface HistoryEntryCardProps {
  entity: string;
  entry: HistoryEntry;
  unit: DepthUnit;
  /** Whether the list holds every version, so that its oldest is the record's first. */
  isComplete: boolean;
  /** Null hides the Restore button. */
  onRestore: (() => void) | null;
}

export function HistoryEntryCard({
  entity,
  entry,
  unit,
  isComplete,
  onRestore,
}: HistoryEntryCardProps): ReactNode {
  const { payload, previousPayload } = entry;
  const timeText = formatTimestamp(payload.updatedAt);
  const badge = STATUS_BADGES[entry.status];
  const changes = describeChanges(entity, previousPayload, payload, (field, value) =>
    formatFieldValue(field, value, unit),
  );
  return (
    <Card>
      <View accessible className="gap-1 px-4 py-3">
        <View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="heading" className="shrink grow">
              {entry.userName ?? "Last synced version"}
            </Text>
            {badge ? (
              <Badge {...badge} />
            ) : (
              entry.isCurrent && <Badge label="Current" tone="success" />
            )}
          </View>
          <Text color="muted-foreground">{`${describeAction(entry, isComplete)} ${timeText}`}</Text>
        </View>
        {changes.map(({ label, oldText, newText }) => (
          <Text key={label} color="muted-foreground">
            {`${label}: `}
            <Text variant="strong">{newText}</Text>
            {previousPayload && ` (was ${oldText === NO_VALUE ? "blank" : oldText})`}
          </Text>
        ))}
      </View>
      {onRestore && (
        <Button
          variant="plain"
          icon="restore"
          label="Restore"
          accessibilityLabel={`Restore the version of ${timeText}`}
          className="-mt-3 mr-1 self-end"
          onPress={onRestore}
        />
      )}
    </Card>
  );
}
