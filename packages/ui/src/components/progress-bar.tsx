import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text color="muted-foreground">{label}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
