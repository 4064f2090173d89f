import { Icon } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsAutomaticGpsEnabled } from "../../bores/use-automatic-gps";
import { useLocationAccess } from "../../location/use-location-access";

/** Shows that each rod stores a waypoint, or that it should but location access is missing. */
export function AutomaticGpsIndicator({ boreLogId }: { boreLogId: string }): ReactNode {
  const isEnabled = useIsAutomaticGpsEnabled(boreLogId);
  const access = useLocationAccess({ isEnabled });
  if (!isEnabled || access === null) return null;
  return access === "granted" ? (
    <View accessible role="img" aria-label="GPS with each rod is on">
      <Icon name="crosshairs-gps" color="primary" size={18} />
    </View>
  ) : (
    <View accessible role="img" aria-label="GPS with each rod needs your location">
      <Icon name="crosshairs-off" color="warning" size={18} />
    </View>
  );
}
