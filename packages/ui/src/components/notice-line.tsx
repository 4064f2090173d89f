import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text, type TextColor } from "./text";

interface NoticeLineProps {
  text: string;
  color: TextColor;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
}

/** A short message for a screen that has no room for a `Message`. */
export function NoticeLine({ text, color, icon, leading }: NoticeLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {icon ? <Icon name={icon} color={color} size={16} /> : leading}
      <Text aria-live="polite" variant="strong" color={color} isDense className="flex-1 text-sm">
        {text}
      </Text>
    </View>
  );
}
