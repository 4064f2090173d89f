import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { useSession } from "../../../state/app-context";
import { getPendingToken } from "../pending-link";

/** Opens the pending link when the account's routes gain focus: at start, after sign-in or a link. */
export function PendingLinkOpener(): ReactNode {
  const session = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    const token = isFocused && getPendingToken(session);
    if (token) router.navigate({ pathname: "/accept-share/[token]", params: { token } });
  }, [isFocused, session]);
  return null;
}
