import { isConnectionError, isRefusal } from "@rodbook/client";
import { findShareToken, LINK_INVALID_MESSAGE } from "@rodbook/domain";
import { Button, EmptyState, Message, ScrollScreen, Spinner, Text } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";
import { SessionGate } from "./components/session-gate";
import { ShareContents } from "./components/share-contents";
import { describeShareError } from "./describe-shares";
import { usePendingLink } from "./use-pending-link";
import { useReceivedShare } from "./use-received-share";

function openCopy(projectId: string): void {
  router.dismissTo(`/projects/${projectId}`, { withAnchor: true });
}

function InvalidLink(): ReactNode {
  return (
    <EmptyState
      icon="link-variant-off"
      title={LINK_INVALID_MESSAGE}
      description="Ask the project's owner for a new one."
    >
      <Button label="Go back" onPress={router.back} />
    </EmptyState>
  );
}

function ReceivedShare({ token }: { token: string }): ReactNode {
  const { preview, cloning, copyId } = useReceivedShare(token);

  function addCopy(options: { isAdditional: boolean }): void {
    cloning.mutate(options, { onSuccess: openCopy });
  }

  if ([preview.error, cloning.error].some((error) => isRefusal(error, 410))) return <InvalidLink />;
  if (preview.isPending) {
    return (
      <EmptyState
        icon="link-variant"
        title="Opening the link"
        description="Getting the project's details."
      >
        <Spinner />
      </EmptyState>
    );
  }
  if (preview.isError) {
    const isOffline = isConnectionError(preview.error);
    return (
      <EmptyState
        icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
        title={isOffline ? "No connection" : "The link did not open"}
        description={describeShareError(preview.error, "open this link")}
      >
        <Button label="Try again" onPress={() => void preview.refetch()} />
      </EmptyState>
    );
  }

  return (
    <>
      <ShareContents preview={preview.data} />
      {copyId && !cloning.isPending && !cloning.isSuccess ? (
        <>
          <Message tone="success" text="You already added a copy from this link." />
          <Button label="Open copy" onPress={() => openCopy(copyId)} />
          <Button
            label="Add another copy"
            variant="card"
            onPress={() => addCopy({ isAdditional: true })}
          />
        </>
      ) : (
        <>
          {cloning.error && (
            <Message tone="error" text={describeShareError(cloning.error, "add the copy")} />
          )}
          <Button
            label="Add copy"
            icon="plus"
            isBusy={cloning.isPending}
            onPress={() => addCopy({ isAdditional: false })}
          />
          <Text color="muted-foreground" className="px-1 text-center">
            The copy is yours: changes to it never reach the original. Photos and files follow in
            the background.
          </Text>
        </>
      )}
    </>
  );
}

/** `rawToken` is the link's last path segment, which can be truncated or end in punctuation. */
export function AcceptShareScreen({ rawToken }: { rawToken: string }): ReactNode {
  usePendingLink(rawToken);
  const token = findShareToken(`/s/${rawToken}`);
  return (
    <>
      <ScreenHeader title="Accept Share" />
      <SessionGate>
        <ScrollScreen>{token ? <ReceivedShare token={token} /> : <InvalidLink />}</ScrollScreen>
      </SessionGate>
    </>
  );
}
