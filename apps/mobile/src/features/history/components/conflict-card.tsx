import { ConflictRepository, type Conflict } from "@rodbook/client/history";
import { formatRelativeTimestamp } from "@rodbook/domain";
import { Button, Divider, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAccount, useRepository } from "../../../state/account-context";
import { useLocalQuery } from "../../../state/use-local-query";
import { useUndoableWrite } from "../../../state/use-local-write";
import { useToday } from "../../../state/use-today";
import { describeConflict } from "../describe-conflict";
import { useRestore } from "../use-restore";

interface VersionSectionProps {
  heading: string;
  payload: Conflict["ownPayload"];
  values: { label: string; text: string }[];
  keepLabel: string;
  recordTitle: string;
  onKeep: () => void;
}

function VersionSection({
  heading,
  payload,
  values,
  keepLabel,
  recordTitle,
  onKeep,
}: VersionSectionProps): ReactNode {
  const today = useToday();
  return (
    <View className="flex-row flex-wrap items-center justify-end pr-1 pl-4">
      <View accessible className="shrink grow py-3">
        <Text variant="label" color="muted-foreground">
          {`${heading} · ${formatRelativeTimestamp(payload.updatedAt, today)}`}
        </Text>
        {payload.deleted ? (
          <Text variant="strong" color="destructive">
            Deleted
          </Text>
        ) : (
          values.map(({ label, text }) => (
            <Text key={label} color="muted-foreground" className="pr-3">
              {`${label}: `}
              <Text variant="strong">{text}</Text>
            </Text>
          ))
        )}
        {!payload.deleted && values.length === 0 && <Text variant="strong">Not deleted</Text>}
      </View>
      <Button
        variant="plain"
        label={keepLabel}
        accessibilityLabel={`${keepLabel}, ${recordTitle}`}
        onPress={onKeep}
      />
    </View>
  );
}

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactNode {
  const { entity, ownPayload, currentPayload } = conflict;
  const { store } = useAccount();
  const conflictRepository = useRepository(ConflictRepository);
  const runUndoableWrite = useUndoableWrite();
  const { restoreVersion } = useRestore();
  const { title, scope, explanation, changes, keepOwnLabel, keepCurrentLabel } = useLocalQuery({
    queryKey: ["conflictDescription", conflict.id, currentPayload.updatedAt],
    topics: [entity, "project", "boreLog"],
    readData: () => describeConflict(store, conflict),
  });
  const dismissConflict = (): void => conflictRepository.dismissConflict(conflict);
  const reopenConflict = (): void => conflictRepository.reopenConflict(conflict);

  function keepOwnVersion(): void {
    // A repeated delete keeps the teammate's values, for whoever restores the record.
    const payload = ownPayload.deleted ? { ...currentPayload, deleted: true } : ownPayload;
    restoreVersion(
      { entity, payload },
      { message: ownPayload.deleted ? `${title} deleted` : "Your version is back" },
    );
  }

  function keepCurrentVersion(): void {
    const message = currentPayload.deleted ? "Left deleted" : "The current version stays";
    runUndoableWrite({ write: dismissConflict, undo: reopenConflict, message });
  }

  return (
    <>
      <View className="px-4 py-3">
        <Text variant="heading">{title}</Text>
        {scope ? <Text color="muted-foreground">{scope}</Text> : null}
        <Text color="warning">{explanation}</Text>
      </View>
      <Divider />
      <VersionSection
        heading="Yours"
        payload={ownPayload}
        values={changes.map(({ label, oldText }) => ({ label, text: oldText }))}
        keepLabel={keepOwnLabel}
        recordTitle={title}
        onKeep={keepOwnVersion}
      />
      <Divider />
      <VersionSection
        heading="Current"
        payload={currentPayload}
        values={changes.map(({ label, newText }) => ({ label, text: newText }))}
        keepLabel={keepCurrentLabel}
        recordTitle={title}
        onKeep={keepCurrentVersion}
      />
    </>
  );
}
