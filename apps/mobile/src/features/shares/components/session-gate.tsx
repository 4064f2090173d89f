import { Button, EmptyState, ScrollScreen } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useSession, useSessionState } from "../../../state/app-context";

/** Renders `children`, which call the server, unless the user is working without a session. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  if (useSessionState().status === "signedIn") return children;
  return (
    <ScrollScreen>
      <EmptyState
        icon="account-lock-outline"
        title="Sign in again"
        description="Share links work only while you are signed in."
      >
        <Button label="Sign in" onPress={() => session.requestSignIn()} />
      </EmptyState>
    </ScrollScreen>
  );
}
