import { FONT_FAMILIES, useThemeColor } from "@rodbook/ui";
import type { NativeStackNavigationOptions } from "expo-router";

export function useHeaderOptions(titleFontSize: number = 18): NativeStackNavigationOptions {
  const titleColor = useThemeColor("foreground");
  return {
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerTintColor: useThemeColor("primary"),
    headerTitleStyle: {
      color: titleColor,
      fontFamily: FONT_FAMILIES.heading,
      fontSize: titleFontSize,
    },
  };
}
