import type { FailedChange } from "@rodbook/client";
import { Button, Text } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAccount } from "../../../state/account-context";
import { describeRecord, describeScope } from "../../records/describe-record";
import { describeFailureReason } from "../describe-failed-change";

interface FailedChangeCardProps {
  change: FailedChange;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedChangeCard({ change, onRetry, onDiscard }: FailedChangeCardProps): ReactNode {
  const { store } = useAccount();
  const { title, route } = describeRecord(store, change);
  const scope = describeScope(store, change);
  const isRejected = change.rejectionCode !== null;
  const isCorrectable =
    isRejected && change.rejectionCode !== "forbidden" && !change.payload.deleted;
  return (
    <>
      <View className="px-4 pt-3">
        <Text variant="heading">{change.payload.deleted ? `Deleted: ${title}` : title}</Text>
        {scope ? <Text color="muted-foreground">{scope}</Text> : null}
        <Text color={isRejected ? "destructive" : "warning"}>
          {describeFailureReason(store, change)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end px-1">
        {isRejected && <Button variant="plain" label="Discard" onPress={onDiscard} />}
        {isCorrectable && route && (
          <Button variant="plain" label="Correct" onPress={() => router.push(route)} />
        )}
        <Button variant="plain" label="Retry" onPress={onRetry} />
      </View>
    </>
  );
}
