import { execFile } from "node:child_process";
import { dirname } from "node:path";
import { promisify } from "node:util";

/** Runs the config plugins as a native build does. No request is sent to `apiUrl`. */
async function introspectConfig(apiUrl, variant = "production") {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: dirname(require.resolve("@rodbook/mobile/package.json")),
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        APP_VARIANT: variant,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const [mainActivity] = android.manifest.manifest.application[0].activity;
  const intentFilters = mainActivity["intent-filter"].map((filter) => ({
    action: filter.action[0].$["android:name"],
    isVerified: filter.$?.["android:autoVerify"] === "true",
    data: filter.data?.map((element) => element.$),
  }));
  return { config, ios, android, intentFilters };
}

describe("a build with an https server", () => {
  let build;

  beforeAll(async () => {
    build = await introspectConfig("https://rodbook.test/api");
  });

  test("asks for no iOS permission besides the camera, photos and location in use", () => {
    const usageKeys = Object.keys(build.ios.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    // The motion text is required by Apple, and the local network text is removed from release builds.
    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("keeps only the Android permissions that it uses", () => {
    const permissions = build.android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has a share extension in the app's group", () => {
    const entitlements = { "com.apple.security.application-groups": ["group.com.rodbook.app"] };

    expect(build.config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
      { bundleIdentifier: "com.rodbook.app.expo-sharing-extension", entitlements },
    ]);
    expect(build.ios.entitlements).toMatchObject(entitlements);
    expect(build.ios.infoPlist.ExpoShareIntoAppGroupId).toBe("group.com.rodbook.app");
  });

  test("activates the share extension for files, images and movies only", () => {
    const [, options] = build.config.plugins.find(([name]) => name === "expo-sharing");

    expect(options.ios.activationRule).toEqual({
      supportsFileWithMaxCount: 100,
      supportsImageWithMaxCount: 100,
      supportsMovieWithMaxCount: 100,
    });
  });

  test("shows its Documents directory in the Files app", () => {
    expect(build.ios.infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test.each(["SEND", "SEND_MULTIPLE"])("accepts %s intents of every type", (action) => {
    expect(build.intentFilters).toContainEqual({
      action: `android.intent.action.${action}`,
      isVerified: false,
      data: [{ "android:mimeType": "*/*" }],
    });
  });

  test("opens Android shares under the app's scheme", () => {
    const resource = build.android.strings.resources.string.find(
      ({ $ }) => $.name === "share_into_scheme",
    );

    expect(resource._).toBe("rodbook");
  });

  test("associates the server's domain on iOS", () => {
    expect(build.ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:rodbook.test",
    ]);
  });

  test("verifies the server's share links on Android", () => {
    expect(build.intentFilters.filter((filter) => filter.isVerified)).toMatchObject([
      {
        action: "android.intent.action.VIEW",
        data: [
          {
            "android:scheme": "https",
            "android:host": "rodbook.test",
            "android:pathPrefix": "/s/",
          },
        ],
      },
    ]);
  });
});

test("a build with an http server claims no domain", async () => {
  const { ios, intentFilters } = await introspectConfig("http://127.0.0.1:3000", "development");

  expect(ios.entitlements["com.apple.developer.associated-domains"] ?? []).toEqual([]);
  expect(intentFilters.filter((filter) => filter.isVerified)).toEqual([]);
});

test("a production build refuses an http server", async () => {
  await expect(introspectConfig("http://127.0.0.1:3000")).rejects.toMatchObject({ code: 1 });
});
