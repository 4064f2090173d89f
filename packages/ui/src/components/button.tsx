import { createButton } from "@gluestack-ui/core/button/creator";
import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import type { ThemeColor } from "../theme/colors";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text, type TextColor } from "./text";

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

type ButtonVariant = "primary" | "tinted" | "card" | "plain" | "destructive";

const getButtonClasses = tva({
  base: "min-h-14 flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 data-[active=true]:opacity-70 data-[disabled=true]:opacity-50",
  variants: {
    variant: {
      primary: "bg-primary",
      tinted: "bg-accent",
      card: "bg-card",
      plain: "min-h-12 min-w-12 gap-1 px-3",
      destructive: "bg-destructive-tint",
    },
  },
});

const CONTENT_COLORS: Record<ButtonVariant, TextColor> = {
  primary: "primary-foreground",
  tinted: "primary",
  card: "primary",
  plain: "primary",
  destructive: "destructive",
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers where it is ambiguous out of context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Caps the label's font scale inside a container of fixed height. */
  isDense?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  isDense,
  className,
}: ButtonProps): ReactNode {
  const color = CONTENT_COLORS[variant];
  return (
    <BaseButton
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, class: className })}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} size={22} />}
      <Text
        variant="heading"
        color={color}
        isDense={isDense}
        numberOfLines={3}
        className="shrink text-center"
      >
        {label}
      </Text>
    </BaseButton>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ThemeColor;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "primary",
}: IconButtonProps): ReactNode {
  return (
    <BaseButton
      aria-label={label}
      onPress={() => onPress()}
      className="size-12 items-center justify-center rounded-full data-[active=true]:bg-accent"
    >
      <Icon name={icon} color={color} size={26} />
    </BaseButton>
  );
}
