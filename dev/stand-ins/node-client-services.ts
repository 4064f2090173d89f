import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import type { ClientServices, SqlConnection, SqlValue, TokenStore } from "@rodbook/client";
import { getAdapter, type AxiosAdapter } from "axios";
import SqliteDatabase from "better-sqlite3";

import { FakeNetwork } from "./fake-network";
import { createNodeFileStore } from "./node-file-store";
import { createNodeMediaTransport } from "./node-media-transport";
import { addOfflineFailures } from "./offline-media-transport";
import { addRequestCompression } from "./request-compression";

export function openNodeDatabase(filePath: string): SqlConnection {
  const database = new SqliteDatabase(filePath);
  const statementsBySql = new Map<string, SqliteDatabase.Statement>();

  function prepareStatement(sql: string): SqliteDatabase.Statement {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    executeScript: (sql) => void database.exec(sql),
    runStatement: (sql, parameters) => void prepareStatement(sql).run(parameters),
    selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
      prepareStatement(sql).all(parameters) as Row[],
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    clear: async () => {
      storedValue = null;
    },
  };
}

/** Connects directly, whatever proxy the environment names: every address here is loopback. */
export const nodeHttpAdapter: AxiosAdapter = addRequestCompression(
  (config) => getAdapter("http")({ ...config, proxy: false }),
  promisify(gzip),
);

/** Returns the services of a headless client whose databases and media are in `dataDirectory`. */
export function createNodeClientServices(
  apiUrl: string,
  dataDirectory: string,
  network: FakeNetwork = new FakeNetwork(),
): ClientServices {
  return {
    apiUrl,
    httpAdapter: network.wrapAdapter(nodeHttpAdapter),
    openDatabase: (fileName) => openNodeDatabase(join(dataDirectory, fileName)),
    fileStore: createNodeFileStore(dataDirectory),
    mediaTransport: addOfflineFailures(createNodeMediaTransport(dataDirectory), network),
    tokenStore: createMemoryTokenStore(),
    networkMonitor: network,
    generateId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
  };
}
