import { useEffect, useEffectEvent, useState } from "react";

import type { LocationAccess, LocationFix } from "../../platform/location/location-services";
import { useFreshFix } from "./use-fresh-fix";
import { useLocationAccess } from "./use-location-access";

/** Polling also notices a fix that goes stale, for which there is no event. */
const REFRESH_INTERVAL_MS = 250;

export interface LiveLocation {
  access: LocationAccess | null;
  /** The fix to display. Record the result of `getFreshFix`, which checks the age at that moment. */
  fix: LocationFix | null;
  getFreshFix: () => LocationFix | null;
}

/** Like `useFreshFix`, and renders when the fresh fix changes. */
export function useLiveLocation({ isEnabled }: { isEnabled: boolean }): LiveLocation {
  const access = useLocationAccess({ isEnabled });
  const getFreshFix = useFreshFix({ isEnabled });
  const [fix, setFix] = useState<LocationFix | null>(null);
  const refreshFix = useEffectEvent(() => setFix(getFreshFix()));

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => refreshFix(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);

  return { access, fix: isEnabled ? fix : null, getFreshFix };
}
