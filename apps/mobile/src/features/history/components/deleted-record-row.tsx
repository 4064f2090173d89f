import { ENTITIES } from "@rodbook/domain";
import { Button, ConfirmSheet, Text } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useAccount } from "../../../state/account-context";
import { useLocalQuery } from "../../../state/use-local-query";
import { useToday } from "../../../state/use-today";
import { RowThumbnail } from "../../photos/row-thumbnail";
import { describeDeletion } from "../describe-deletion";
import { useRestore } from "../use-restore";

export function DeletedRecordRow({ recordId }: { recordId: string }): ReactNode {
  const { store } = useAccount();
  const { restoreRecord } = useRestore();
  const [isConfirming, setIsConfirming] = useState(false);
  const today = useToday();
  const deletion = useLocalQuery({
    queryKey: ["deletion", recordId, today],
    topics: ENTITIES,
    readData: () => describeDeletion(store, recordId, today),
  });
  if (!deletion) return null;

  const { title, icon, photo, detailsText, timeText, ancestorTitles } = deletion;
  const ancestorsText = ancestorTitles.join(" and ");
  return (
    <>
      <View className="flex-row items-center gap-3 px-3 pt-3">
        <RowThumbnail photo={photo} icon={icon} />
        <View accessible className="flex-1">
          <Text variant="heading">{title}</Text>
          {detailsText ? <Text color="muted-foreground">{detailsText}</Text> : null}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end pr-1 pl-3">
        <Text color="muted-foreground" className="shrink grow">
          {timeText}
        </Text>
        <Button
          variant="plain"
          icon="restore"
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          onPress={() => (ancestorsText ? setIsConfirming(true) : restoreRecord(recordId))}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={`Restore ${ancestorsText} too?`}
          message={`${title} can't show while ${ancestorsText} ${ancestorTitles.length > 1 ? "are" : "is"} deleted.`}
          confirmLabel="Restore together"
          onConfirm={() => restoreRecord(recordId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
