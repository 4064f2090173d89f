import { Badge, ColorDot, Icon, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { SiteRecordSummary } from "../site-record-kind";

interface SiteRecordRowProps {
  summary: SiteRecordSummary;
  thumbnail: ReactNode;
  onPress: () => void;
}

export function SiteRecordRow({
  summary: { title, colorHex, details, badges },
  thumbnail,
  onPress,
}: SiteRecordRowProps): ReactNode {
  const description = details.filter(Boolean).join(" · ");
  const badgeLabels = badges.map(({ label }) => label);
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details, ...badgeLabels].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 bg-card p-3 active:bg-accent"
    >
      {thumbnail}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {colorHex ? <ColorDot colorHex={colorHex} /> : null}
          <Text variant="heading" className="shrink">
            {title}
          </Text>
        </View>
        {description ? <Text color="muted-foreground">{description}</Text> : null}
        {badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      <Icon name="chevron-right" color="muted-foreground" />
    </Pressable>
  );
}
