import type { AddressInfo } from "node:net";

import cors from "@fastify/cors";
import {
  buildServer,
  closeDatabase,
  migrateDatabase,
  openDatabase,
  type Database,
} from "@rodbook/server";

import { seedCompany } from "./seed/seed-company";

const CORS_OPTIONS = {
  origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
  methods: ["GET", "POST", "PUT", "DELETE"],
};

interface DevApiOptions {
  databaseUrl: string;
  mediaDirectory: string;
  publicUrl: string;
  host: string;
  port: number;
}

export interface DevApi {
  /** The loopback address. */
  url: string;
  database: Database;
  stop(): Promise<void>;
}

/** Starts the real server on a migrated and seeded database, with CORS for the preview. */
export async function startDevApi({
  databaseUrl,
  mediaDirectory,
  publicUrl,
  host,
  port,
}: DevApiOptions): Promise<DevApi> {
  const database = openDatabase(databaseUrl);
  await migrateDatabase(database);
  const server = await buildServer({
    database,
    mediaDirectory,
    publicUrl,
    plugins: [(instance) => instance.register(cors, CORS_OPTIONS)],
  });
  await server.listen({ host, port });

  const url = `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  await seedCompany(database, url);
  return {
    url,
    database,
    stop: async () => {
      await server.close();
      await closeDatabase(database);
    },
  };
}
