import { spawn } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { createTemporaryDatabase } from "./database";
import { startDevApi } from "./dev-api";
import { EXPO_ENVIRONMENT } from "./expo-environment";
import { findFreePort } from "./free-port";

const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  url: string;
  /** Lets a script sign in more often than the rate limit allows. */
  clearSignInAttempts(): Promise<unknown>;
  stop(): Promise<void>;
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the preview on a free port, with its own API and a seeded temporary database. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "rodbook-media-"));
  const api = await startDevApi({
    databaseUrl: database.url,
    mediaDirectory,
    publicUrl: "https://rodbook.example.com",
    host: "127.0.0.1",
    port: 0,
  });

  const port = await findFreePort();
  const metro = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--port", String(port)],
    {
      cwd: join(__dirname, "preview"),
      // CI turns off file watching, so that an edit does not reload a page in use.
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        NODE_ENV: "development",
        CI: "1",
        EXPO_PUBLIC_API_URL: api.url,
        REACT_NATIVE_PACKAGER_HOSTNAME: "127.0.0.1",
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );

  async function stop(): Promise<void> {
    metro.kill();
    await api.stop();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  const url = `http://127.0.0.1:${port}`;
  while (!(await isAnswering(`${url}/status`))) {
    if (metro.exitCode !== null) {
      await stop();
      throw new Error(`The preview's bundler exited with code ${metro.exitCode}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return {
    url,
    clearSignInAttempts: () => api.database.$client.query("delete from login_attempts"),
    stop,
  };
}
