import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** A read-only row. A value too long for the line wraps under its label. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3">
      <Text color="muted-foreground">{label}</Text>
      <Text variant="strong" className="shrink">
        {value}
      </Text>
    </View>
  );
}
