import type { SessionManager } from "@rodbook/client";
import { Uniwind } from "uniwind";

const APPEARANCE_KEY = "appearance";

export const APPEARANCE_LABELS = { system: "System", light: "Light", dark: "Dark" };
export type Appearance = keyof typeof APPEARANCE_LABELS;

export function getAppearance(session: SessionManager): Appearance {
  return session.getDevicePreferences().getValue<Appearance>(APPEARANCE_KEY) ?? "system";
}

export function applyStoredAppearance(session: SessionManager): void {
  Uniwind.setTheme(getAppearance(session));
}

export function saveAppearance(session: SessionManager, appearance: Appearance): void {
  session.getDevicePreferences().setValue(APPEARANCE_KEY, appearance);
  applyStoredAppearance(session);
}
