import { openSettings, sendIntent } from "expo-linking";
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from "expo-location";
import { Platform } from "react-native";

import type { LocationFix, LocationProvider } from "./location-services";

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Otherwise Android prompts for network location, and refuses GPS too if the user declines.
  mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }: LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    timestampMs: timestamp,
  };
}

export const locationProvider: LocationProvider = {
  async getAccess() {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await hasServicesEnabledAsync())) return "servicesOff";
    const { granted, canAskAgain, ios, android } = await getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? "undetermined" : "denied";
    return ios?.accuracy === "reduced" || android?.accuracy === "coarse"
      ? "approximate"
      : "granted";
  },

  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },

  async watchPosition(onFix, onError) {
    const subscription = await watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onFix(convertToFix(location)),
      onError,
    );
    return () => subscription.remove();
  },

  openSettings(access) {
    return access === "servicesOff" && Platform.OS === "android"
      ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : openSettings();
  },
};
