import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";
import { TONE_BACKGROUND_CLASSES, TONE_COLORS, type Tone } from "./tones";

export function Badge({ label, tone = "info" }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-0.5 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <Text variant="strong" color={TONE_COLORS[tone]} isDense className="text-sm">
        {label}
      </Text>
    </View>
  );
}
