import { networkInterfaces } from "node:os";
import { join } from "node:path";

import { concurrently } from "concurrently";

import { ensureDatabase, getDatabaseUrl } from "./database";
import { startDevApi } from "./dev-api";
import { EXPO_ENVIRONMENT } from "./expo-environment";
import { DEV_PASSWORD, DEV_USERS } from "./seed/logins";

const API_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ??
    "127.0.0.1"
  );
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const lanAddress = findLanAddress();
  const lanApiUrl = `http://${lanAddress}:${API_PORT}`;
  const api = await startDevApi({
    databaseUrl,
    mediaDirectory: join(__dirname, ".media"),
    publicUrl: lanApiUrl,
    host: "0.0.0.0",
    port: API_PORT,
  });

  const usernames = Object.values(DEV_USERS).map((user) => user.username);
  console.log(`
  Browser preview  http://127.0.0.1:${PREVIEW_PORT}  (the first load bundles for about a minute)
  API              ${api.url}  (from a phone: ${lanApiUrl})
  Metro            http://${lanAddress}:${METRO_PORT}  (for a development build)
  Test logins      ${usernames.join(", ")}; password ${DEV_PASSWORD}

  Ctrl-C stops all three.
`);

  const { result } = concurrently(
    [
      {
        name: "metro",
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: join(__dirname, "../apps/mobile"),
        env: {
          ...EXPO_ENVIRONMENT,
          APP_VARIANT: "development",
          EXPO_PUBLIC_API_URL: lanApiUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      },
      {
        name: "preview",
        command: `expo start --port ${PREVIEW_PORT}`,
        cwd: join(__dirname, "preview"),
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: api.url,
          REACT_NATIVE_PACKAGER_HOSTNAME: "127.0.0.1",
        },
      },
    ],
    { killOthersOn: ["failure", "success"] },
  );
  // A failed command has already printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
  await api.stop();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
