import type { ClientServices } from "@rodbook/client";
import type { IconName } from "@rodbook/ui";
import type { ComponentType } from "react";

interface TabDefinition {
  /** The name of the tab's route directory. */
  name: string;
  label: string;
  icon: IconName;
  badgeText?: string;
}

export interface TabNavigatorProps {
  tabs: readonly TabDefinition[];
}

export interface DateTimeFieldProps {
  mode: "date" | "time";
  /** The accessible name. */
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
}

export interface CoreServices extends ClientServices {
  appVersion: string;
  platform: string;
  playHaptic(kind: "success" | "error"): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  hideSplashScreen(): void;
  setWindowBackgroundColor(color: string): void;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  TabNavigator: ComponentType<TabNavigatorProps>;
}
