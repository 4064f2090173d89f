import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

export interface Stat {
  label: string;
  value: string;
}

export function StatCard({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-2 p-3">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="min-w-20 grow items-center"
        >
          <Text variant="title">{value}</Text>
          <Text color="muted-foreground">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
