import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import type { CreateExport, ExportContext, ExportProgress } from "./export-context";
import { assertNotAborted, runStep } from "./export-errors";

const INITIAL_PROGRESS: ExportProgress = { label: "Gathering records", fraction: 0 };

type Destination = "preview" | "share";

interface ExportRequest {
  destination: Destination;
  createExport: CreateExport;
  isUnreadablePhotoAllowed: boolean;
}

export interface Exporter {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  error: Error | null;
  /** Does nothing while an export is running. */
  startExport(destination: Destination, createExport: CreateExport): void;
  /** Repeats the failed export, with a gap for each photo that cannot be decoded. */
  retryWithPhotoGaps(): void;
  cancelExport(): void;
}

async function runExport(
  { destination, createExport }: ExportRequest,
  context: ExportContext,
): Promise<void> {
  const { services, signal, onProgress } = context;
  // Building a file blocks the JavaScript thread, so let the progress bar render first.
  await new Promise(requestAnimationFrame);
  const file = await createExport(context);
  try {
    assertNotAborted(signal);
    onProgress({ label: "Ready", fraction: 1 });
    await runStep(destination, () =>
      destination === "preview" ? services.openFile(file) : services.shareFile(file),
    );
  } finally {
    services.temporaryFiles.deleteFile(file.uri);
  }
}

/** Runs one export at a time, and cancels it when the screen loses focus or the caller unmounts. */
export function useExporter(): Exporter {
  const account = useAccount();
  const services = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  function finishExport(): void {
    controllerRef.current = null;
    setProgress(null);
  }

  const { mutate, reset, error, variables } = useMutation({
    mutationFn: ({ signal, ...request }: ExportRequest & { signal: AbortSignal }) => {
      const { isUnreadablePhotoAllowed } = request;
      const context = {
        account,
        services,
        signal,
        isUnreadablePhotoAllowed,
        onProgress: setProgress,
      };
      const releaseScreen = services.keepScreenAwake();
      return runExport(request, context).finally(releaseScreen);
    },
    onSettled: (_result, _error, { signal }) => {
      if (!signal.aborted) finishExport();
    },
  });

  function submitRequest(request: ExportRequest): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    mutate({ ...request, signal: controllerRef.current.signal });
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    finishExport();
    reset();
  }

  const isFocused = useIsFocused();
  const handleLeave = useEffectEvent(cancelExport);
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);

  return {
    progress,
    error,
    startExport: (destination, createExport) =>
      submitRequest({ destination, createExport, isUnreadablePhotoAllowed: false }),
    retryWithPhotoGaps: () =>
      variables && submitRequest({ ...variables, isUnreadablePhotoAllowed: true }),
    cancelExport,
  };
}
