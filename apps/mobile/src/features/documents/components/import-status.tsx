import type { ImportProgress } from "@rodbook/client/documents";
import { formatCount } from "@rodbook/domain";
import { Button, Message, Modal, ProgressBar, Sheet, Spinner, Text } from "@rodbook/ui";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { describeImport, describeImportFailure } from "../describe-documents";
import type { FileImport } from "../use-file-import";

/** A shorter import would only flash the dialog. */
const PROGRESS_DELAY_MS = 250;

/** Modal, so that the screen that reports the result stays mounted. */
function ProgressDialog({ fileName, fileIndex, fileCount }: ImportProgress): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;

  return (
    <Modal isOpen className="size-full justify-center px-6">
      <Modal.Backdrop aria-hidden className="absolute inset-0 bg-black/60" />
      <Modal.Content aria-label="Adding files" className="gap-3 rounded-3xl bg-card p-5">
        <View className="flex-row items-center gap-3">
          <Spinner />
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {fileName}
          </Text>
        </View>
        <ProgressBar
          label={`Adding file ${fileIndex + 1} of ${fileCount}`}
          fraction={fileIndex / fileCount}
        />
      </Modal.Content>
    </Modal>
  );
}

interface ImportStatusProps {
  fileImport: FileImport;
  /** Replaces the OK button under the failures. */
  children?: ReactNode;
}

/** Shows an import's progress, then the files that it could not add. */
export function ImportStatus({ fileImport, children }: ImportStatusProps): ReactNode {
  const { progress, failedResult, destinationName, dismissFailures } = fileImport;
  if (progress) return <ProgressDialog {...progress} />;
  if (!failedResult) return null;

  const { failures, importedNames } = failedResult;
  return (
    <Sheet title={`${formatCount(failures.length, "file")} not added`} onClose={dismissFailures}>
      {failures.map((failure, index) => (
        <Message key={index} tone="error" text={describeImportFailure(failure)} />
      ))}
      {importedNames.length > 0 && (
        <Message tone="success" text={describeImport(importedNames, destinationName)} />
      )}
      {children || <Button label="OK" onPress={dismissFailures} />}
    </Sheet>
  );
}
