import { Button, Sheet, Text } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useMirrorUpdates } from "../use-mirror-updates";
import { useShareImport } from "../use-share-import";
import { ImportStatus } from "./import-status";

/** Runs the share import and the mirror, whichever screen is open. */
export function DocumentTasks(): ReactNode {
  const [hasEmptyShare, setHasEmptyShare] = useState(false);
  const { fileImport, isRetryable, requestImport, discardShare } = useShareImport(() =>
    setHasEmptyShare(true),
  );
  useMirrorUpdates();

  function handlePick(): void {
    setHasEmptyShare(false);
    fileImport.pickFiles();
  }

  return (
    <>
      <ImportStatus fileImport={fileImport}>
        {isRetryable && (
          <>
            <Button label="Try again" onPress={requestImport} />
            <Button label="Don't add" variant="card" onPress={discardShare} />
          </>
        )}
      </ImportStatus>
      {hasEmptyShare && (
        <Sheet title="No file came through" onClose={() => setHasEmptyShare(false)}>
          <Text className="px-1 pb-1">
            That share held no file that Rodbook could read. Save the file on this phone, then pick
            it here.
          </Text>
          <Button label="Pick the file" onPress={handlePick} />
        </Sheet>
      )}
    </>
  );
}
