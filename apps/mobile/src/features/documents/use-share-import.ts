import { isStorageFullError } from "@rodbook/client";
import { INBOX_ID, SerialTaskRunner } from "@rodbook/client/documents";
import { useEffect, useEffectEvent, useState } from "react";

import { useAccount } from "../../state/account-context";
import { useServices, useSession } from "../../state/app-context";
import { useForegroundEffect } from "../../state/use-foreground-effect";
import { useFileImport, type FileImport } from "./use-file-import";

/** Imports other apps' shares into Inbox: on mount, on foreground, and as they arrive. */
export function useShareImport(onEmptyShare: () => void): FileImport {
  const { shareReceiver } = useServices();
  const session = useSession();
  const { store } = useAccount();
  const fileImport = useFileImport({ folderId: INBOX_ID }, "Inbox");
  const [taskRunner] = useState(() => new SerialTaskRunner());

  async function importWaitingShare(): Promise<void> {
    const share = await shareReceiver.readShare();
    if (!share || session.getAccount()?.store !== store) return;
    if (share.files.length === 0) onEmptyShare();

    const { failures } = await fileImport.addFiles(share.files);
    // The share is tried again when the user returns from freeing space.
    if (!failures.some(({ error }) => isStorageFullError(error))) share.clearShare();
  }

  function requestImport(): void {
    taskRunner.runTask(importWaitingShare).catch(onEmptyShare);
  }

  const handleShare = useEffectEvent(requestImport);
  useEffect(() => {
    handleShare();
    return shareReceiver.subscribe(() => handleShare());
  }, [shareReceiver]);
  useForegroundEffect(requestImport);

  return fileImport;
}
