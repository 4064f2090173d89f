import { INBOX_ID, SerialTaskRunner, ShareReceipts } from "@rodbook/client/documents";
import { MediaTooLargeError } from "@rodbook/client/media";
import { useShowToast } from "@rodbook/ui";
import { useEffect, useEffectEvent, useState } from "react";

import type { IncomingShare } from "../../platform/document/document-services";
import { useAccount } from "../../state/account-context";
import { useServices, useSession } from "../../state/app-context";
import { useForegroundEffect } from "../../state/use-foreground-effect";
import { useFileImport, type FileImport } from "./use-file-import";

const REDELIVERY_MESSAGE =
  "That share was already added on this phone. To add it again, share it once more.";
const READ_FAILURE_MESSAGE = "That share couldn't be read. Share it again.";

interface ShareImport {
  fileImport: FileImport;
  /** Whether a share is kept because a retry could fix one of its failures. */
  isRetryable: boolean;
  requestImport(): void;
  discardShare(): void;
}

/** Imports other apps' shares into Inbox: on mount, on foreground, and as they arrive. */
export function useShareImport(onEmptyShare: () => void): ShareImport {
  const { shareReceiver } = useServices();
  const session = useSession();
  const { store } = useAccount();
  const showToast = useShowToast();
  const fileImport = useFileImport({ folderId: INBOX_ID }, "Inbox");
  const [taskRunner] = useState(() => new SerialTaskRunner());
  const [retainedShare, setRetainedShare] = useState<IncomingShare | null>(null);

  async function importWaitingShare(): Promise<void> {
    const share = await shareReceiver.readShare();
    if (!share || session.getAccount()?.store !== store) return;

    const receipts = new ShareReceipts(session.getDevicePreferences());
    const newFiles = share.files.filter((file) => !receipts.hasReceipt(file));
    if (share.files.length === 0) onEmptyShare();
    else if (newFiles.length === 0) showToast({ message: REDELIVERY_MESSAGE });

    const { failures } = await fileImport.addFiles(newFiles, (file) => receipts.addReceipt(file));
    const isRetryable = failures.some(({ error }) => !(error instanceof MediaTooLargeError));
    setRetainedShare(isRetryable ? share : null);
    if (!isRetryable) share.clearShare();
  }

  function requestImport(): void {
    taskRunner
      .runTask(importWaitingShare)
      .catch(() => showToast({ message: READ_FAILURE_MESSAGE }));
  }

  function discardShare(): void {
    retainedShare?.clearShare();
    setRetainedShare(null);
    fileImport.dismissFailures();
  }

  const handleShare = useEffectEvent(requestImport);
  useEffect(() => {
    handleShare();
    return shareReceiver.subscribe(() => handleShare());
  }, [shareReceiver]);
  useForegroundEffect(requestImport);

  return { fileImport, isRetryable: retainedShare !== null, requestImport, discardShare };
}
