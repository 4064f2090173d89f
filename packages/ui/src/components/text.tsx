import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const MAX_DENSE_FONT_SCALE = 1.3;

const getTextClasses = tva({
  base: "",
  variants: {
    isDense: { true: "dense" },
    variant: {
      display: "font-heading text-3xl",
      title: "font-heading text-xl",
      heading: "font-heading text-base",
      label: "font-heading text-sm",
      body: "font-body text-base",
      strong: "font-body-semibold text-base",
    },
    color: {
      foreground: "text-foreground",
      "muted-foreground": "text-muted-foreground",
      primary: "text-primary",
      "primary-foreground": "text-primary-foreground",
      background: "text-background",
      destructive: "text-destructive",
      warning: "text-warning",
      success: "text-success",
    },
  },
});

export type TextColor =
  | "foreground"
  | "muted-foreground"
  | "primary"
  | "primary-foreground"
  | "background"
  | "destructive"
  | "warning"
  | "success";

export interface TextProps extends NativeTextProps {
  variant?: "display" | "title" | "heading" | "label" | "body" | "strong";
  color?: TextColor;
  /** Caps the system's font scale, for text in a container that cannot grow or scroll. */
  isDense?: boolean;
}

export function Text({
  variant = "body",
  color = "foreground",
  isDense = false,
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={isDense ? MAX_DENSE_FONT_SCALE : undefined}
      className={getTextClasses({ variant, color, isDense, class: className })}
    />
  );
}
