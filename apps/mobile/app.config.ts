import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "com.rodbook.app.development" : "com.rodbook.app";

const config: ExpoConfig = {
  name: isDevelopment ? "Rodbook Dev" : "Rodbook",
  slug: "rodbook",
  scheme: "rodbook",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: applicationId, supportsTablet: false },
  android: { package: applicationId },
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
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
