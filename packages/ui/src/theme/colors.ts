import { useCSSVariable } from "uniwind";

export type ThemeColor =
  | "background"
  | "card"
  | "foreground"
  | "muted-foreground"
  | "primary"
  | "primary-foreground"
  | "accent"
  | "border"
  | "destructive"
  | "warning"
  | "success";

/** Returns a token's value in the current theme, for props that take no classes. */
export function useThemeColor(color: ThemeColor): string {
  return String(useCSSVariable(`--color-${color}`));
}
