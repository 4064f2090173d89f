import { FakeLocationProvider } from "@rodbook/dev/stand-ins/fake-location-provider";
import { createElement } from "react";
import { View } from "react-native";

import type { TestDevice } from "../test-device";

/** Exposes its props on the element with the test id `waypoint-map`. */
function FakeWaypointMap(props) {
  return createElement(View, { testID: "waypoint-map", ...props });
}

export function createTestLocationServices(device: TestDevice) {
  return {
    locationProvider: new FakeLocationProvider(device.services.getDeviceTimeMs),
    WaypointMap: FakeWaypointMap,
  };
}
