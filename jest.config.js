const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

/** Prefixes of the packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gluestack-ui",
  "@legendapp",
  "uniwind",
  "fractional-indexing",
  "nanoid",
  "cookie",
  "mime/",
  "d3-",
  "internmap",
  "@noble",
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const SOURCE_PATTERN = "\\.[jt]sx?$";
const COMPILED_SOURCE_PATTERN =
  "/(apps/mobile|packages/ui)/(?!.*(__tests__|node_modules)).*\\.tsx?$";

function createNativeProject(preset, displayName) {
  const { watchPlugins, ...projectPreset } = preset;
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  // Tests run the code as the React Compiler emits it for the phone.
  const sourceTransform = [transformer, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    ...projectPreset,
    ...sharedConfig,
    displayName,
    transform: {
      [COMPILED_SOURCE_PATTERN]: sourceTransform,
      ...preset.transform,
      "\\.mjs$": "babel-jest",
    },
    // The React Native build of axios has no adapter that can reach the test server.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^axios$": require.resolve("axios"),
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    testMatch: ["<rootDir>/apps/mobile/**/*.test.ts", "<rootDir>/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-setup.ts"],
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/support/global-setup.ts",
  globalTeardown: "<rootDir>/test/support/global-teardown.ts",
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      transform: { "\\.m?[jt]sx?$": "babel-jest" },
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/apps/mobile/"],
    },
    createNativeProject(iosPreset, "ios"),
    createNativeProject(androidPreset, "android"),
  ],
};
