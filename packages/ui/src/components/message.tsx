import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TONE_BACKGROUND_CLASSES, TONE_COLORS, type Tone } from "./tones";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

interface MessageProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Plain buttons, shown under the text. */
  children?: ReactNode;
}

export function Message({ text, tone = "info", icon, children }: MessageProps): ReactNode {
  return (
    <View className={`rounded-lg px-3 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <View className="flex-row items-center gap-2.5 py-2.5">
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={TONE_COLORS[tone]} size={22} />
        <Text role={tone === "error" ? "alert" : undefined} aria-live="polite" className="flex-1">
          {text}
        </Text>
      </View>
      {children ? <View className="-mt-2 flex-row flex-wrap justify-end">{children}</View> : null}
    </View>
  );
}
