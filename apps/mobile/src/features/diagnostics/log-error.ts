import type { SessionManager } from "@rodbook/client";
import type { ErrorContext } from "@rodbook/client/diagnostics";

/** Adds `error` to the signed-in user's log. With no user, nothing is collected. */
export function logError(session: SessionManager, error: unknown, context: ErrorContext): void {
  session.getAccount()?.store.diagnostics.recordError(error, context);
}

/** Logs each uncaught error before React Native's own handler, which may end the process. */
export function logUncaughtErrors(session: SessionManager): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError(session, error, { source: "uncaught" });
    handleError(error, isFatal);
  });
}
