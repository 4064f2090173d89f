import { useShowToast } from "@rodbook/ui";

import type { LocationFix } from "../../platform/location/location-services";
import { useServices } from "../../state/app-context";
import type { LiveLocation } from "./use-live-location";

/** Returns a function that gives the fresh fix, or tells the user that there is none. */
export function useCaptureFix({ getFreshFix }: LiveLocation): () => LocationFix | null {
  const services = useServices();
  const showToast = useShowToast();
  return function captureFix() {
    const fix = getFreshFix();
    if (!fix) {
      services.playHaptic("error");
      showToast({ message: "No GPS position yet. Step into the open, or enter it by hand." });
    }
    return fix;
  };
}
