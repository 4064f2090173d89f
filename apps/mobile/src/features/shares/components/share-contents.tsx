import type { SharePreview } from "@rodbook/domain";
import { Card, Divider, Icon, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { listCountPhrases } from "../../records/describe-contents";

export function ShareContents({ preview }: { preview: SharePreview }): ReactNode {
  const phrases = listCountPhrases((entity) => preview.counts[entity] ?? 0);
  return (
    <Card>
      <View className="gap-1 p-4">
        <Text variant="label" color="muted-foreground">
          Shared with you
        </Text>
        <Text role="heading" variant="title">
          {preview.projectName}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-2 p-4">
        {phrases.map((phrase) => (
          <View key={phrase} className="max-w-full min-w-1/2 flex-row items-center gap-2 pr-1">
            <Icon name="check" color="primary" size={18} />
            <Text className="shrink">{phrase}</Text>
          </View>
        ))}
        {phrases.length === 0 && (
          <Text color="muted-foreground">Nothing has been logged in it yet.</Text>
        )}
      </View>
    </Card>
  );
}
