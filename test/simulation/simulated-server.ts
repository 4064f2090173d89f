import { once } from "node:events";
import { request as createRequest } from "node:http";
import { join } from "node:path";

import { buildServer, closeDatabase, openDatabase, type Database } from "@rodbook/server";
import type { FastifyInstance } from "fastify";

import { ServerStorage } from "./server-storage";

/** The pool's timeouts are off because they would run on the simulated clock. */
const POOL_CONFIG = {
  connectionTimeoutMillis: 0,
  idleTimeoutMillis: 0,
  options: "-c synchronous_commit=off",
};

export interface HttpRequest {
  method: string;
  path: string;
  query?: Record<string, string | number | undefined>;
  headers: Record<string, string>;
  body?: Uint8Array | string;
}

export interface HttpReply {
  status: number;
  body: Buffer;
}

/** The real server, in this process so that it shares the simulated clock. */
export class SimulatedServer extends ServerStorage {
  /** The server crashes instead of running the SQL statement that follows this many. */
  remainingStatementCount = Infinity;

  private instance: { server: FastifyInstance; database: Database; url: string };

  constructor(
    private readonly databaseUrl: string,
    dataDirectory: string,
  ) {
    super(
      openDatabase(databaseUrl, POOL_CONFIG),
      join(dataDirectory, "media"),
      join(dataDirectory, "media-backup"),
    );
  }

  async start(): Promise<void> {
    this.remainingStatementCount = Infinity;
    const database = openDatabase(this.databaseUrl, POOL_CONFIG);
    database.$client.on("connect", (client) => {
      const runQuery = client.query.bind(client);
      client.query = (...parameters) => {
        this.remainingStatementCount -= 1;
        if (this.remainingStatementCount < 0) void client.end();
        return runQuery(...parameters);
      };
    });
    const { mediaDirectory } = this;
    const server = await buildServer({ database, mediaDirectory, publicUrl: "http://127.0.0.1" });
    this.instance = { server, database, url: await server.listen({ host: "127.0.0.1", port: 0 }) };
  }

  async stop(): Promise<void> {
    this.instance.server.server.closeAllConnections();
    await this.instance.server.close();
    await closeDatabase(this.instance.database);
  }

  async sendRequest({ method, path, query = {}, headers, body }: HttpRequest): Promise<HttpReply> {
    const url = new URL(path, this.instance.url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const [response] = await once(createRequest(url, { method, headers }).end(body), "response");
    return { status: response.statusCode, body: Buffer.concat(await response.toArray()) };
  }
}
