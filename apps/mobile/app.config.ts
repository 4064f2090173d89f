import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "com.rodbook.app.development" : "com.rodbook.app";
/** Optional. An Android build without it shows the plan view in place of the map. */
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();
/** Share links are served by the API's host. They open the app only over https. */
const apiUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? "");
const linkHosts = apiUrl?.protocol === "https:" ? [apiUrl.hostname] : [];
const MAX_SHARED_FILE_COUNT = 100;

const config: ExpoConfig = {
  name: isDevelopment ? "Rodbook Dev" : "Rodbook",
  slug: "rodbook",
  scheme: "rodbook",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: false,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: applicationId,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/s/" }],
    })),
  },
  plugins: [
    "expo-router",
    "expo-background-task",
    "expo-sqlite",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Rodbook uses the camera for photos of the jobsite.",
        photosPermission: "Rodbook attaches the jobsite photos that you pick.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Rodbook uses your location to mark bore paths, utilities and photos on the jobsite.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, and Apple refuses an upload that lacks this string.
        motionUsagePermission: "Rodbook does not record your motion activity.",
      },
    ],
    ["expo-file-system", { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          appGroupId: `group.${applicationId}`,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["*/*"], multipleShareMimeTypes: ["*/*"] },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
