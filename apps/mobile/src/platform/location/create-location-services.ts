import Constants from "expo-constants";
import { Platform } from "react-native";

import { locationProvider } from "./location-provider";
import type { LocationServices } from "./location-services";
import { NativeWaypointMap } from "./native-waypoint-map";

export function createLocationServices(): LocationServices {
  // On Android, mounting MapView with no Google Maps key is a native crash.
  const isMapAvailable =
    Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  return { locationProvider, WaypointMap: isMapAvailable ? NativeWaypointMap : null };
}
