import { formatCount } from "@rodbook/domain";
import { Button, Message } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSession, useSessionState } from "../../../state/app-context";
import { LostWorkMessages } from "../../history/components/lost-work-messages";
import { appendPendingCount, describeSyncProblem } from "../describe-sync-status";
import { useSyncStatus } from "../use-sync-status";

/** Says why changes are not reaching the server. */
function SyncProblemMessages(): ReactNode {
  const session = useSession();
  const isWorkingOffline = useSessionState().status === "workingOffline";
  const status = useSyncStatus();
  const problemSummary = describeSyncProblem(status);

  if (isWorkingOffline) {
    return (
      <Message
        tone="warning"
        text={appendPendingCount("Sign in again to sync.", status.pendingCount)}
      >
        <Button variant="plain" label="Sign in" onPress={() => session.requestSignIn()} />
      </Message>
    );
  }
  return (
    <>
      {problemSummary && <Message {...problemSummary} />}
      {status.failedCount > 0 && (
        <Message
          tone="warning"
          text={`${formatCount(status.failedCount, "change")} failed to send.`}
        >
          <Button variant="plain" label="Review" onPress={() => router.push("/failed-changes")} />
        </Message>
      )}
    </>
  );
}

/** Renders nothing while sync is healthy and has displaced none of this device's work. */
export function SyncMessages(): ReactNode {
  return (
    <>
      <SyncProblemMessages />
      <LostWorkMessages />
    </>
  );
}
