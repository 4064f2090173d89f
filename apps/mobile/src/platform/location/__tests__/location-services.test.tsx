import { render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { openSettings, sendIntent } from "expo-linking";
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
} from "expo-location";
import { Platform } from "react-native";

import { createLocationServices } from "../create-location-services";
import { locationProvider } from "../location-provider";
import { NativeWaypointMap } from "../native-waypoint-map";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

test.each([
  [true, { granted: true, ios: { accuracy: "full" } }, "granted"],
  [true, { granted: true, android: { accuracy: "fine" } }, "granted"],
  [true, { granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [true, { granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [true, { granted: false, canAskAgain: true }, "undetermined"],
  [true, { granted: false, canAskAgain: false }, "denied"],
  [false, { granted: false, canAskAgain: false }, "servicesOff"],
])(
  "services enabled %s with permission %j is %s",
  async (hasServices, permission, expectedAccess) => {
    jest.mocked(hasServicesEnabledAsync).mockResolvedValue(hasServices);
    (getForegroundPermissionsAsync as jest.Mock).mockResolvedValue(permission);
    expect(await locationProvider.getAccess()).toBe(expectedAccess);
  },
);

test("watches at the best accuracy, with no distance filter and no settings dialog", async () => {
  await locationProvider.watchPosition(jest.fn(), jest.fn());
  expect(jest.mocked(watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
    accuracy: 6,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [0.02, 0.02],
  [0, null],
  [-1, null],
  [null, null],
])("reports an external receiver's accuracy %s as %s", async (accuracy, expectedAccuracyM) => {
  const onFix = jest.fn();
  await locationProvider.watchPosition(onFix, jest.fn());
  const reportLocation = (watchPositionAsync as jest.Mock).mock.lastCall[1];

  reportLocation({
    coords: { latitude: 41.5, longitude: -93.6, accuracy },
    timestamp: 1000,
    mocked: true,
  });

  expect(onFix).toHaveBeenCalledWith({
    lat: 41.5,
    lng: -93.6,
    accuracyM: expectedAccuracyM,
    timestampMs: 1000,
  });
});

test("opens Android's location settings, or the app's settings on iOS, when services are off", async () => {
  await locationProvider.openSettings("servicesOff");
  const expectedIntents =
    Platform.OS === "android" ? [["android.settings.LOCATION_SOURCE_SETTINGS"]] : [];
  expect(jest.mocked(sendIntent).mock.calls).toEqual(expectedIntents);
  expect(openSettings).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("with no Maps key, only iOS has a map", () => {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey: false };
  expect(createLocationServices().WaypointMap).toBe(
    Platform.OS === "ios" ? NativeWaypointMap : null,
  );
});

test("with a Maps key, each platform has a map", () => {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey: true };
  expect(createLocationServices().WaypointMap).toBe(NativeWaypointMap);
});

test("passes MapView a region and flat children in its coordinate format", () => {
  const position = { lat: 41.5, lng: -93.6 };
  const onPress = jest.fn();
  render(
    <NativeWaypointMap
      region={{ ...position, latDelta: 0.1, lngDelta: 0.2 }}
      lines={[{ id: "bore", positions: [position], onPress }]}
      markers={[{ ...position, id: "gas", seq: null, label: "Gas", colorHex: "#FFD100", onPress }]}
      isSatellite
      isCurrentPositionShown={false}
    />,
  );

  const expectedCoordinate = { latitude: 41.5, longitude: -93.6 };
  expect(screen.toJSON()).toMatchObject({
    props: {
      mapType: "hybrid",
      region: { ...expectedCoordinate, latitudeDelta: 0.1, longitudeDelta: 0.2 },
    },
    children: [
      { type: "Polyline", props: { coordinates: [expectedCoordinate], onPress } },
      { type: "Marker", props: { coordinate: expectedCoordinate, onPress } },
    ],
  });
});
