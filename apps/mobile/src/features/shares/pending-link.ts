import type { SessionManager } from "@rodbook/client";

const PENDING_TOKEN_KEY = "pendingShareToken";

/** Returns the token of the link that was opened on this device and is neither accepted nor closed. */
export function getPendingToken(session: SessionManager): string | null {
  return session.getDevicePreferences().getValue<string>(PENDING_TOKEN_KEY);
}

export function setPendingToken(session: SessionManager, token: string | null): void {
  session.getDevicePreferences().setValue(PENDING_TOKEN_KEY, token);
}
