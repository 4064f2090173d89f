import type { LocationFix, LocationProvider } from "../../platform/location/location-services";

const RESTART_DELAY_MS = 2000;

/**
 * Reports fixes to `onFix` until the returned function is called. A watch that fails is restarted,
 * because iOS ends it on the first error.
 */
export function watchFixes(
  provider: LocationProvider,
  onFix: (fix: LocationFix) => void,
): () => void {
  let isStopped = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingWatch = startWatch();

  function startWatch(): Promise<(() => void) | void> {
    return provider.watchPosition(reportFix, scheduleRestart).catch(scheduleRestart);
  }

  function stopWatch(): void {
    void pendingWatch.then((unsubscribe) => unsubscribe?.());
  }

  function reportFix(fix: LocationFix): void {
    if (!isStopped) onFix(fix);
  }

  function scheduleRestart(): void {
    if (isStopped) return;
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      pendingWatch = startWatch();
    }, RESTART_DELAY_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(restartTimer);
    stopWatch();
  };
}
