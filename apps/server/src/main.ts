import { mkdir } from "node:fs/promises";

import closeWithGrace from "close-with-grace";

import { parseInput } from "./api-error";
import { buildServer } from "./build-server";
import { closeDatabase, openDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { MediaStorage } from "./media/media-storage";
import { reportFailure } from "./report-failure";
import { serverSettingsSchema } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const settings = parseInput(serverSettingsSchema, process.env);
  const database = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(database);
  await mkdir(settings.MEDIA_DIRECTORY, { recursive: true });
  await new MediaStorage(settings.MEDIA_DIRECTORY).deleteStalePartialFiles();

  const server = await buildServer({
    database,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    publicUrl: settings.PUBLIC_URL,
    appIdentities: {
      iosAppIds: settings.IOS_APP_IDS,
      androidPackageName: settings.ANDROID_PACKAGE_NAME,
      androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL },
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, "Shutting down after an uncaught error");
    else server.log.info({ signal }, "Shutting down");
    await server.close();
    await closeDatabase(database);
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch(reportFailure);
