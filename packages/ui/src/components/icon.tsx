import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";

import { useThemeColor, type ThemeColor } from "../theme/colors";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  color?: ThemeColor;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = "foreground", size = 24 }: IconProps): ReactNode {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useThemeColor(color)} />
  );
}
