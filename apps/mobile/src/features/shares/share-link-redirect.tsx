import { Button, EmptyState } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { useSession } from "../../state/app-context";
import { describeShareError } from "./describe-shares";
import { setPendingToken } from "./pending-link";

function leaveRoute(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/**
 * Receives a link outside the protected routes, stores it, and returns to the app as it was.
 * `PendingLinkOpener` then opens Accept Share, at once or after sign-in.
 */
export function ShareLinkRedirect({ rawToken }: { rawToken: string }): ReactNode {
  const session = useSession();
  const { mutate: storeToken, error } = useMutation({
    mutationFn: async (token: string) => setPendingToken(session, token),
  });
  useEffect(() => storeToken(rawToken, { onSuccess: leaveRoute }), [storeToken, rawToken]);

  if (!error) return null;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="The link did not open"
      description={describeShareError(error, "open this link")}
    >
      <Button label="Close" onPress={leaveRoute} />
    </EmptyState>
  );
}
