import type { FakeNetwork } from "@rodbook/dev/stand-ins/fake-network";
import { JsTabNavigator } from "@rodbook/dev/stand-ins/js-tab-navigator";
import { addOfflineFailures } from "@rodbook/dev/stand-ins/offline-media-transport";
import { addRequestCompression } from "@rodbook/dev/stand-ins/request-compression";
import { version } from "@rodbook/mobile/package.json";
import { parseApiUrl } from "@rodbook/mobile/src/platform/core/api-url";
import type { CoreServices } from "@rodbook/mobile/src/platform/core/core-services";
import { getAdapter } from "axios";
import { Platform } from "react-native";

import { addToggleControl } from "../controls";
import { BrowserDateTimeField } from "./browser-date-time-field";
import { createBrowserFileStore } from "./browser-file-store";
import { createBrowserMediaTransport } from "./browser-media-transport";
import { createDatabaseOpener } from "./browser-sqlite";

function gzipText(text: string): Promise<ArrayBuffer> {
  return new Response(
    new Blob([text]).stream().pipeThrough(new CompressionStream("gzip")),
  ).arrayBuffer();
}

function doNothing(): void {}

export async function createPreviewCoreServices(network: FakeNetwork): Promise<CoreServices> {
  addToggleControl("Airplane mode", (isChecked) => network.setOnline(!isChecked));
  const fileStore = await createBrowserFileStore();
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requireHttps: false }),
    httpAdapter: network.wrapAdapter(addRequestCompression(getAdapter("xhr"), gzipText)),
    openDatabase: await createDatabaseOpener(),
    fileStore,
    mediaTransport: addOfflineFailures(createBrowserMediaTransport(fileStore), network),
    tokenStore: {
      read: async () => localStorage.getItem("tokens"),
      write: async (value) => localStorage.setItem("tokens", value),
      clear: async () => localStorage.removeItem("tokens"),
    },
    networkMonitor: network,
    generateId: () => crypto.randomUUID(),
    getDeviceTimeMs: Date.now,
    appVersion: version,
    platform: Platform.OS,
    playHaptic: doNothing,
    keepScreenAwake: () => doNothing,
    hideSplashScreen: doNothing,
    setWindowBackgroundColor: doNothing,
    DateTimeField: BrowserDateTimeField,
    TabNavigator: JsTabNavigator,
  };
}
