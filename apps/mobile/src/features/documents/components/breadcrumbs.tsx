import type { FolderNode } from "@rodbook/client/documents";
import { Icon, Text } from "@rodbook/ui";
import { Fragment, useRef, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { ROOT_TITLE } from "../describe-documents";

interface BreadcrumbsProps {
  path: readonly FolderNode[];
  /** Receives the path of the pressed ancestor, which is empty for the top level. */
  onSelect: (path: FolderNode[]) => void;
}

export function Breadcrumbs({ path, onSelect }: BreadcrumbsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const names = [ROOT_TITLE, ...path.map((folder) => folder.name)];
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <View className="min-h-12 flex-row items-center">
        {names.slice(0, -1).map((name, depth) => (
          <Fragment key={depth}>
            <Pressable
              role="button"
              aria-label={`Up to ${name}`}
              onPress={() => onSelect(path.slice(0, depth))}
              className="min-h-12 min-w-12 items-center justify-center rounded-lg px-1 active:bg-accent"
            >
              <Text variant="strong" color="primary">
                {name}
              </Text>
            </Pressable>
            <Icon name="chevron-right" color="muted-foreground" size={18} />
          </Fragment>
        ))}
        <Text variant="strong" color="muted-foreground" className="px-1">
          {names.at(-1)}
        </Text>
      </View>
    </ScrollView>
  );
}
