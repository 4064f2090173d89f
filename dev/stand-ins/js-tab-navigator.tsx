import type { TabNavigatorProps } from "@rodbook/mobile/src/platform/core/core-services";
import { FONT_FAMILIES, Icon, useThemeColor } from "@rodbook/ui";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

export function JsTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: useThemeColor("muted-foreground"),
    tabBarLabelPosition: "below-icon" as const,
    tabBarLabelStyle: { fontFamily: FONT_FAMILIES.bodySemibold, fontSize: 13 },
    tabBarStyle: { backgroundColor: useThemeColor("card"), height: 64, paddingTop: 4 },
  };
  return (
    <Tabs screenOptions={screenOptions}>
      {tabs.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            title: tab.label,
            tabBarAccessibilityLabel: [`${tab.label} tab`, tab.badgeText]
              .filter(Boolean)
              .join(", "),
            tabBarBadge: tab.badgeText,
            tabBarIcon: ({ focused }) => (
              <Icon name={tab.icon} color={focused ? "primary" : "muted-foreground"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
