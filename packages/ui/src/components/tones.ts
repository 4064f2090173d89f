import type { TextColor } from "./text";

export type Tone = "info" | "success" | "warning" | "error";

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  info: "bg-accent",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  error: "bg-destructive-tint",
};

export const TONE_COLORS: Record<Tone, TextColor> = {
  info: "primary",
  success: "success",
  warning: "warning",
  error: "destructive",
};
