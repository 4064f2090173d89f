import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { FONT_FAMILIES, useThemeColor } from "@rodbook/ui";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";

import type { TabNavigatorProps } from "./core-services";

const { Trigger } = NativeTabs;

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const primaryColor = useThemeColor("primary");
  const mutedColor = useThemeColor("muted-foreground");
  const cardColor = useThemeColor("card");
  const accentColor = useThemeColor("accent");
  return (
    <NativeTabs
      backgroundColor={cardColor}
      indicatorColor={accentColor}
      tintColor={primaryColor}
      iconColor={{ default: mutedColor, selected: primaryColor }}
      labelStyle={{ fontFamily: FONT_FAMILIES.bodySemibold }}
      labelVisibilityMode="labeled"
    >
      {tabs.map((tab) => (
        <Trigger key={tab.name} name={tab.name}>
          <Trigger.Label>{tab.label}</Trigger.Label>
          <Trigger.Icon
            src={<Trigger.VectorIcon family={MaterialCommunityIcons} name={tab.icon} />}
          />
          {tab.badgeText ? <Trigger.Badge>{tab.badgeText}</Trigger.Badge> : null}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
