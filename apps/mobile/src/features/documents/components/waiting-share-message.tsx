import { Message } from "@rodbook/ui";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";

import { useServices } from "../../../state/app-context";

function describeWaitingFiles(fileCount: number): string {
  return fileCount === 1
    ? "A shared file is waiting. Sign in to add it to Inbox."
    : `${fileCount} shared files are waiting. Sign in to add them to Inbox.`;
}

/** Says that other apps' shares wait for a sign-in. It needs no account. */
export function WaitingShareMessage(): ReactNode {
  const { shareReceiver } = useServices();
  // Reading a share also makes the receiver keep it when the next one arrives.
  const { data: fileCount = 0, refetch } = useQuery({
    queryKey: ["waitingSharedFileCount"],
    queryFn: async () => (await shareReceiver.readShare())?.files.length ?? 0,
  });
  useEffect(() => shareReceiver.subscribe(() => void refetch()), [shareReceiver, refetch]);

  return fileCount > 0 && <Message icon="tray-arrow-down" text={describeWaitingFiles(fileCount)} />;
}
