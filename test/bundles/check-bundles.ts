import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { EXPO_ENVIRONMENT } from "@rodbook/dev/expo-environment";
import { DEV_PASSWORD, DEV_USERS } from "@rodbook/dev/seed/logins";

const PLATFORMS = ["ios", "android"];
const TEST_LOGIN_TEXTS = [DEV_PASSWORD, ...Object.values(DEV_USERS).map((user) => user.email)];
const UNSHIPPED_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\/__tests__\/|\/node_modules\/(sql\.js|better-sqlite3|react-native-web)\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments =
    process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...platformArguments,
      ...bytecodeArguments,
    ],
    {
      cwd: dirname(require.resolve("@rodbook/mobile/package.json")),
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: "https://rodbook.example.com",
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = join(outputDirectory, "_expo/static/js", platform);
  const [bundleName, sourceMapName] = readdirSync(directory).sort();
  const bundle = readFileSync(join(directory, bundleName));
  const { sources } = JSON.parse(readFileSync(join(directory, sourceMapName), "utf8"));
  if (!sources.includes("/apps/mobile/index.tsx"))
    throw new Error(`The ${platform} bundle lacks the production entry`);

  const leaks = [
    ...sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    ...TEST_LOGIN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  if (leaks.length > 0) throw new Error(`The ${platform} bundle contains ${leaks.join(", ")}`);
  console.log(
    `${platform}: ${sources.length} modules, ${bundle.length} bytes, no test login or stand-in`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), "rodbook-export-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
