import {
  importFiles,
  type FileDestination,
  type ImportProgress,
  type ImportResult,
  type IncomingFile,
} from "@rodbook/client/documents";
import { useShowToast } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { describeImport } from "./describe-documents";

export interface FileImport {
  destinationName: string;
  /** Null while no import runs. */
  progress: ImportProgress | null;
  /** The last result, if it has failures that the user has not dismissed. */
  failedResult: ImportResult | null;
  addFiles<File extends IncomingFile>(
    files: readonly File[],
    onImported?: (file: File) => void,
  ): Promise<ImportResult>;
  /** Shows the document picker, and adds the picked files. */
  pickFiles(): void;
  dismissFailures(): void;
}

/** Imports files into `destination`. Render an `ImportStatus` with the result. */
export function useFileImport(destination: FileDestination, destinationName: string): FileImport {
  const { store } = useAccount();
  const services = useServices();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failedResult, setFailedResult] = useState<ImportResult | null>(null);

  async function addFiles<File extends IncomingFile>(
    files: readonly File[],
    onImported?: (file: File) => void,
  ): Promise<ImportResult> {
    setFailedResult(null);
    const result = await importFiles(store, files, destination, {
      onProgress: setProgress,
      onImported,
    });
    setProgress(null);
    if (result.failures.length > 0) {
      setFailedResult(result);
    } else if (result.importedNames.length > 0) {
      showToast({ message: describeImport(result.importedNames, destinationName) });
    }
    return result;
  }

  const picker = useMutation({
    mutationFn: () => services.pickFiles(),
    onSuccess: (files) => void addFiles(files),
    onError: () =>
      showToast({
        message: "The files couldn't be read. Download them to this phone, then try again.",
      }),
  });

  return {
    destinationName,
    progress,
    failedResult,
    addFiles,
    pickFiles: () => {
      if (!picker.isPending) picker.mutate();
    },
    dismissFailures: () => setFailedResult(null),
  };
}
