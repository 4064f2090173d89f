import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useHeaderOptions } from "./use-header-options";

const TAB_TITLE_FONT_SIZE = 26;

/** The stack inside one tab. */
export function TabStackLayout(): ReactNode {
  const headerOptions = useHeaderOptions();
  const tabHeaderOptions = useHeaderOptions(TAB_TITLE_FONT_SIZE);
  return (
    <Stack screenOptions={headerOptions}>
      <Stack.Screen name="index" options={tabHeaderOptions} />
    </Stack>
  );
}
