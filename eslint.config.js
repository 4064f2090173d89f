const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/__tests__/**", "test/**"];
const PHONE_FILES = ["apps/mobile/**/*.{ts,tsx}", "packages/**/*.{ts,tsx}"];

const UNSHIPPED_IMPORTS = {
  regex: "^(\\.\\./)+(dev|test|bench)/",
  message: "Shipped code must not import dev/, test/ or bench/.",
};
const REACT_IMPORTS = {
  regex: "^(react|@react-native|expo|@expo)",
  message: "This package must not depend on React or Expo.",
};
const NODE_IMPORTS = { regex: "^node:", message: "Node modules do not exist on the phone." };
const DEVICE_IMPORTS = {
  regex:
    "^(expo-(?!router|image$|status-bar|font)|react-native-maps|@react-native-(community|documents)/)",
  message: "Import device modules in src/platform only, behind PlatformServices.",
};

/** Allows `files` to import only the workspaces in `allowedWorkspaces`, and none of `patterns`. */
function restrictImports(files, allowedWorkspaces, patterns) {
  const workspaceImports = {
    group: ["@rodbook/*", ...allowedWorkspaces.map((name) => `!@rodbook/${name}`)],
    message: `Allowed workspaces: ${allowedWorkspaces.join(", ") || "none"}.`,
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [workspaceImports, UNSHIPPED_IMPORTS, ...patterns] },
      ],
    },
  };
}

const MOBILE_WORKSPACES = ["client", "reports", "ui", "domain"];
const HERMES_MESSAGE = "Hermes does not implement this.";

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "apps/mobile/{ios,android}",
    "**/uniwind-types.d.ts",
    "**/expo-env.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-relative-packages": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports("packages/domain/**", [], [REACT_IMPORTS, NODE_IMPORTS]),
  restrictImports("packages/client/**", ["domain"], [REACT_IMPORTS, NODE_IMPORTS]),
  restrictImports("packages/reports/**", ["domain"], [REACT_IMPORTS, NODE_IMPORTS]),
  restrictImports("packages/ui/**", [], [DEVICE_IMPORTS, NODE_IMPORTS]),
  restrictImports("apps/server/**", ["reports", "domain"], [REACT_IMPORTS]),
  restrictImports("apps/mobile/{app,src}/**", MOBILE_WORKSPACES, [DEVICE_IMPORTS, NODE_IMPORTS]),
  restrictImports("apps/mobile/src/platform/**", MOBILE_WORKSPACES, [NODE_IMPORTS]),
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...["crypto", "Buffer", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Array", property: "fromAsync" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "ListFormat" },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object']):not([property.name='next'])",
          message: "Hermes has no iterator helpers; spread the iterator into an array first.",
        },
      ],
    },
  },
]);
