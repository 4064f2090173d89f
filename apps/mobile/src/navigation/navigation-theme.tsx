import { useThemeColor } from "@rodbook/ui";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useUniwind } from "uniwind";

import { useServices } from "../state/app-context";

/** Passes the theme's tokens to the navigators, the status bar and the native window. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const isDark = useUniwind().theme === "dark";
  const background = useThemeColor("background");
  const colors = {
    background,
    card: background,
    primary: useThemeColor("primary"),
    text: useThemeColor("foreground"),
    border: useThemeColor("border"),
    notification: useThemeColor("destructive"),
  };

  useEffect(() => services.setWindowBackgroundColor(background), [services, background]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
