import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createTemporaryDatabase } from "@rodbook/dev/database";

import { startServerProcess, type ServerProcess } from "./server-process";

export interface TemporaryServer extends ServerProcess {
  databaseUrl: string;
  mediaDirectory: string;
  /** Ends the process, then deletes its database and media directory. */
  dispose(): Promise<void>;
}

/** Starts a server process on a new database and media directory. */
export async function startTemporaryServer(nodeOptions?: string[]): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "rodbook-media-"));
  const storage = { databaseUrl: database.url, mediaDirectory };

  async function deleteStorage(): Promise<void> {
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  try {
    const server = await startServerProcess({ ...storage, nodeOptions });
    return { ...server, ...storage, dispose: () => server.kill().then(deleteStorage) };
  } catch (error) {
    await deleteStorage();
    throw error;
  }
}
