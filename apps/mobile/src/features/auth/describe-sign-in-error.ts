import { isAccountDisabledError, isConnectionError, isRefusal } from "@rodbook/client";

import { describeStorageError } from "../../state/describe-error";

export const ACCOUNT_DISABLED_MESSAGE = "Account disabled — contact your administrator";

export function describeSignInError(error: unknown): string {
  if (isAccountDisabledError(error)) return ACCOUNT_DISABLED_MESSAGE;
  if (isRefusal(error, 401) || isRefusal(error, 400)) return "Invalid credentials";
  if (isRefusal(error, 429)) return "Too many tries. Wait a minute, then try again.";
  if (isConnectionError(error)) return "No connection. Signing in needs signal.";
  return describeStorageError(error) ?? "Signing in didn't work. Try again in a moment.";
}
