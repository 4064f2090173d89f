import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text, type TextColor } from "./text";

export interface ListRowProps {
  title: string;
  /** Muted text after the title, such as a count. */
  titleSuffix?: string;
  description?: string | null;
  color?: TextColor;
  descriptionColor?: TextColor;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  accessory?: ReactNode;
  /** An icon at the end of the row. Unlike `accessory`, it never wraps. */
  trailing?: ReactNode;
  /** A control beside the row's own touch target. It replaces the chevron. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const ROW_CLASSES = "min-h-16 flex-1 flex-row items-center gap-3 px-4 py-2.5";

export function ListRow({
  title,
  titleSuffix,
  description,
  color = "foreground",
  descriptionColor = "muted-foreground",
  icon,
  leading,
  accessory,
  trailing,
  action,
  hasChevron = true,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      {/* The accessory wraps under text that leaves it no room. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow">
          <Text variant="heading" color={color}>
            {title}
            {titleSuffix ? (
              <Text variant="heading" color="muted-foreground">{`  ${titleSuffix}`}</Text>
            ) : null}
          </Text>
          {description ? <Text color={descriptionColor}>{description}</Text> : null}
        </View>
        {accessory}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center bg-card">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={[title, titleSuffix, description].filter(Boolean).join(", ")}
          onPress={() => onPress()}
          className={`${ROW_CLASSES} active:bg-accent`}
        >
          {content}
          {hasChevron && !action && <Icon name="chevron-right" color="muted-foreground" />}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {action ? <View className="pr-2">{action}</View> : null}
    </View>
  );
}
