import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useThemeColor, type ThemeColor } from "../theme/colors";

export function Spinner({ color = "primary" }: { color?: ThemeColor }): ReactNode {
  return <ActivityIndicator aria-label="Working" color={useThemeColor(color)} />;
}
