import { formatCount } from "@rodbook/domain";
import { MAX_MARKUP_BYTES } from "@rodbook/reports";

import { describeStorageError } from "../../state/describe-error";

const STEP_FAILURE_MESSAGES = {
  render: "This phone could not make the PDF. Close other apps and try again.",
  write: "The file could not be saved on this phone. Check its free space and try again.",
  preview: "The preview did not open. Try again, or send the file to another app.",
  share: "The share sheet did not open, so nothing was sent. Try again.",
};

type ExportStep = keyof typeof STEP_FAILURE_MESSAGES;

class ExportStepError extends Error {
  constructor(
    readonly step: ExportStep,
    cause: unknown,
  ) {
    super(`Export step ${step} failed: ${String(cause)}`, { cause });
    this.name = "ExportStepError";
  }
}

export class UnreadablePhotosError extends Error {
  constructor(readonly photoIds: readonly string[]) {
    super(`Cannot decode the files of photos ${photoIds.join(", ")}`);
    this.name = "UnreadablePhotosError";
  }
}

export class MarkupTooLargeError extends Error {
  constructor(sizeBytes: number) {
    super(`Markup of ${sizeBytes} bytes exceeds MAX_MARKUP_BYTES (${MAX_MARKUP_BYTES})`);
    this.name = "MarkupTooLargeError";
  }
}

/** Runs `action`, and records `step` in its error for `describeExportError`. */
export async function runStep<Result>(
  step: ExportStep,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    throw new ExportStepError(step, error);
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The export's signal was aborted");
}

/** Returns the user-facing text for a failed export. */
export function describeExportError(error: unknown): string {
  if (error instanceof UnreadablePhotosError) {
    return `${formatCount(error.photoIds.length, "photo")} could not be read and would print as an empty frame.`;
  }
  if (error instanceof MarkupTooLargeError) {
    return "This report is too large for one PDF. In Export project, pick fewer days or sections, or leave out the photos.";
  }
  const stepMessage = error instanceof ExportStepError ? STEP_FAILURE_MESSAGES[error.step] : null;
  return (
    describeStorageError(error) ??
    stepMessage ??
    "The records could not be read for this export. Try again."
  );
}
