import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "com.rodbook.app.development" : "com.rodbook.app";
/** Optional. An Android build without it shows the plan view in place of the map. */
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();
/** Share links are served by the API's host. They open the app only over https. */
const apiUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? "");
const linkHosts = apiUrl?.protocol === "https:" ? [apiUrl.hostname] : [];
/** The stores require a higher number for each upload. */
const buildNumber = process.env.BUILD_NUMBER?.trim() || "1";

if (!isDevelopment && linkHosts.length === 0) {
  throw new Error("A production build requires an https EXPO_PUBLIC_API_URL");
}
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a positive integer; received "${buildNumber}"`);
}

const MAX_SHARED_FILE_COUNT = 100;
const COLLECTED_DATA_TYPES = [
  "PreciseLocation",
  "Name",
  "EmailAddress",
  "PhotosorVideos",
  "OtherUserContent",
  "UserID",
  "DeviceID",
  "CrashData",
  "OtherDiagnosticData",
];
/** Apple's codes for why the bundled libraries call each restricted API. */
const API_USAGE_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

const config: ExpoConfig = {
  name: isDevelopment ? "Rodbook Dev" : "Rodbook",
  slug: "rodbook",
  scheme: "rodbook",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    buildNumber,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    bundleIdentifier: applicationId,
    supportsTablet: false,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_USAGE_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
      backgroundColor: "#1B4798",
    },
    // Libraries declare these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/s/" }],
    })),
  },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 128,
        backgroundColor: "#F2F3F5",
        dark: { image: "./assets/logo.png", backgroundColor: "#121417" },
      },
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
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
