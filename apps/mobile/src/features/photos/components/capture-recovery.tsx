import { useCaptureRecovery } from "../use-capture-recovery";

/** Collects an interrupted camera result at start, whichever screen opens first. */
export function CaptureRecovery(): null {
  useCaptureRecovery();
  return null;
}
