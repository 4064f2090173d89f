import { useEffect, useEffectEvent, useRef } from "react";

import type { LocationFix } from "../../platform/location/location-services";
import { useServices } from "../../state/app-context";
import { useLocationAccess } from "./use-location-access";
import { watchFixes } from "./watch-fixes";

const MAX_FIX_AGE_MS = 10_000;

/**
 * Watches the position while `isEnabled` and precise location is already granted, with no prompt
 * and no render per fix. The returned function gives the latest fix, or null if there is none
 * within `MAX_FIX_AGE_MS`.
 */
export function useFreshFix({ isEnabled }: { isEnabled: boolean }): () => LocationFix | null {
  const services = useServices();
  const access = useLocationAccess({ isEnabled });
  const isWatching = isEnabled && access === "granted";
  const latestFixRef = useRef<LocationFix | null>(null);

  const storeFix = useEffectEvent((fix: LocationFix) => {
    // A timestamp ahead of the device's clock would otherwise stay fresh after the signal is lost.
    const timestampMs = Math.min(fix.timestampMs, services.getDeviceTimeMs());
    latestFixRef.current = { ...fix, timestampMs };
  });

  useEffect(() => {
    if (!isWatching) return;
    const stopWatching = watchFixes(services.locationProvider, (fix) => storeFix(fix));
    return () => {
      stopWatching();
      latestFixRef.current = null;
    };
  }, [isWatching, services]);

  return function getFreshFix() {
    const fix = latestFixRef.current;
    return fix && services.getDeviceTimeMs() - fix.timestampMs <= MAX_FIX_AGE_MS ? fix : null;
  };
}
