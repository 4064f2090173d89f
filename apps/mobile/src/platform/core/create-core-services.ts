import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Platform } from "react-native";

import { parseApiUrl } from "./api-url";
import type { CoreServices } from "./core-services";
import { createFileStore } from "./file-store";
import { createMediaTransport } from "./media-transport";
import { NativeDateTimeField } from "./native-date-time-field";
import { NativeTabNavigator } from "./native-tab-navigator";
import { networkMonitor } from "./network-monitor";
import { getPrivateDirectory } from "./private-directory";
import { openDatabase } from "./sqlite";
import { tokenStore } from "./token-store";

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** These calls are cosmetic, and reject on Android when the activity is gone. */
function ignoreRejection(nativeCall: Promise<void>): void {
  nativeCall.catch(() => undefined);
}

export function createCoreServices(): CoreServices {
  const fileStore = createFileStore(getPrivateDirectory());
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requireHttps: !__DEV__ }),
    httpAdapter: "xhr",
    openDatabase,
    fileStore,
    mediaTransport: createMediaTransport(fileStore),
    tokenStore,
    networkMonitor,
    generateId: randomUUID,
    getDeviceTimeMs: Date.now,
    appVersion: Constants.expoConfig?.version ?? "",
    platform: Platform.OS,
    playHaptic: (kind) => ignoreRejection(notificationAsync(HAPTIC_TYPES[kind])),
    keepScreenAwake: () => {
      const tag = randomUUID();
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
    hideSplashScreen,
    setWindowBackgroundColor: (color) => ignoreRejection(setBackgroundColorAsync(color)),
    DateTimeField: NativeDateTimeField,
    TabNavigator: NativeTabNavigator,
  };
}
