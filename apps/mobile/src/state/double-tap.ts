const DOUBLE_TAP_INTERVAL_MS = 600;

/** The interval is absolute, because the device's clock can be set back between two taps. */
export function isDoubleTap(previousTimeMs: number, timeMs: number): boolean {
  return Math.abs(timeMs - previousTimeMs) < DOUBLE_TAP_INTERVAL_MS;
}
