import { LegendList } from "@legendapp/list/react-native";
import { decodeText } from "@rodbook/client/documents";
import { EmptyState, Spinner, Text } from "@rodbook/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAccount } from "../../../state/account-context";
import { useServices } from "../../../state/app-context";
import { splitTextBlocks } from "../text-blocks";

export function TextPreview({
  fileId,
  errorState,
}: {
  fileId: string;
  errorState: ReactNode;
}): ReactNode {
  const { fileStore } = useServices();
  const { media } = useAccount().store;
  const { data: text, status } = useQuery({
    queryKey: ["fileText", fileId],
    queryFn: async () => decodeText(await fileStore.readBytes(media.getPath(fileId))),
    staleTime: Infinity,
  });

  if (status === "error") return errorState;
  if (status === "pending") {
    return (
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    );
  }
  if (text.trim() === "") {
    return (
      <EmptyState icon="file-outline" title="Empty file" description="It has no text in it." />
    );
  }
  return (
    <LegendList
      data={splitTextBlocks(text)}
      keyExtractor={(_block, index) => String(index)}
      renderItem={({ item }) => (
        <Text selectable className="px-4">
          {item || " "}
        </Text>
      )}
      recycleItems
      estimatedItemSize={24}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: 16, paddingBottom: 16 }}
    />
  );
}
