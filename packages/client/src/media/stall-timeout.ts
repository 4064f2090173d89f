import { ApiError } from "../api/api-error";
import type { MediaRequest } from "./media-transport";

const STALL_TIMEOUT_MS = 45_000;

type TransferControls = Pick<MediaRequest, "signal" | "onProgress">;

/**
 * Runs `transfer`, and aborts it when `signal` aborts or when it has reported no progress
 * for `STALL_TIMEOUT_MS`. A slow transfer can therefore take any time.
 */
export async function runWithStallTimeout<Result>(
  { signal, onProgress }: TransferControls,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  // On Android, the promise of a download that is cancelled between two reads never settles.
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () =>
      reject(new ApiError("timeout", `No bytes were transferred for ${STALL_TIMEOUT_MS} ms`)),
    );
  });

  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isSettled = false;
  function handleProgress(transferredBytes: number): void {
    if (isSettled) return;
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress(transferredBytes);
  }

  signal.addEventListener("abort", abortTransfer);
  try {
    return await Promise.race([
      abortRejection,
      transfer({ signal: controller.signal, onProgress: handleProgress }),
    ]);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal.removeEventListener("abort", abortTransfer);
  }
}
