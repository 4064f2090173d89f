import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";

import { Card } from "./card";
import { useScrollBottomInset } from "./use-scroll-bottom-inset";

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
} as const;
const SCROLL_PROPS = Platform.select<
  typeof KEYBOARD_PROPS & { contentInsetAdjustmentBehavior?: "automatic" }
>({
  ios: { ...KEYBOARD_PROPS, contentInsetAdjustmentBehavior: "automatic" },
  android: KEYBOARD_PROPS,
});

interface ListScreenProps<Item> {
  items: readonly Item[];
  /** Returns the content of an item's card. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A page that is one virtualized list of cards. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
}: ListScreenProps<Item>): ReactNode {
  const bottomInset = useScrollBottomInset();
  return (
    <LegendList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-3">
          <Card>{renderItem(item)}</Card>
        </View>
      )}
      // LegendList renders an unchanged item again only when extraData changes.
      extraData={renderItem}
      recycleItems={false}
      estimatedItemSize={88}
      ListHeaderComponent={
        <View className={header ? "gap-3 px-4 pt-1 pb-3" : "pt-1"}>{header}</View>
      }
      ListEmptyComponent={emptyState}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottomInset + 12 }}

      {...SCROLL_PROPS}
    />
  );
}
