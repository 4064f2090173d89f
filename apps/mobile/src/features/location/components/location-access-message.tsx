import { Button, Message, useShowToast } from "@rodbook/ui";
import type { ReactNode } from "react";

import type { LocationAccess } from "../../../platform/location/location-services";
import { useServices } from "../../../state/app-context";
import { useRequestLocationAccess } from "../use-location-access";

const ACCESS_MESSAGES: Record<Exclude<LocationAccess, "granted">, string> = {
  undetermined:
    "Rodbook needs your location to capture a point. Allow it, or enter the point by hand.",
  denied:
    "Rodbook is not allowed to use your location. Allow it in Settings, or enter the point by hand.",
  approximate:
    "Rodbook only gets your approximate location. Turn on precise location in Settings, or enter the point by hand.",
  servicesOff:
    "Location is turned off on this phone. Turn it on in Settings, or enter the point by hand.",
};

/** Explains why no position can be captured. Renders nothing if one can. */
export function LocationAccessMessage({ access }: { access: LocationAccess | null }): ReactNode {
  const { locationProvider } = useServices();
  const requestLocationAccess = useRequestLocationAccess();
  const showToast = useShowToast();
  if (access === null || access === "granted") return null;

  function reportSettingsError(): void {
    showToast({ message: "Settings did not open. Open it from the phone's home screen." });
  }

  return (
    <Message tone="warning" icon="map-marker-off-outline" text={ACCESS_MESSAGES[access]}>
      <Button
        variant="plain"
        label="Open Settings"
        onPress={() => locationProvider.openSettings(access).catch(reportSettingsError)}
      />
      {access === "undetermined" && (
        <Button variant="plain" label="Allow location" onPress={requestLocationAccess} />
      )}
    </Message>
  );
}
