import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";

import type { Diagnostic, RecordPayload, SyncRecord } from "@rodbook/domain";
import { ApiError } from "@rodbook/server/protocol";

import type { TestUser, TestUserOptions } from "../support/server/test-user";
import { FakeAccounts } from "./fake-accounts";
import { FakeDiagnostics } from "./fake-diagnostics";
import { FakeMedia } from "./fake-media";
import { FakeRecords } from "./fake-records";
import { FakeShares } from "./fake-shares";
import { getSuccessStatus, readRequest, routeRequest, type FakeRequest } from "./routes";

/**
 * - `slow` handles a request at once and replies after `slowDelayMs` of real time.
 * - `offline` closes the connection without handling the request.
 * - `refusing` replies 503 `unavailable` without handling the request.
 */
export type FakeServerMode = "normal" | "slow" | "offline" | "refusing";

export interface FakeServer {
  url: string;
  /** Every request with a readable body, in any mode, oldest first. */
  requests: FakeRequest[];
  addUser(options?: TestUserOptions): TestUser;
  assignProject(projectId: string, userId: string): void;
  unassignProject(projectId: string, userId: string): void;
  disableUser(userId: string): void;
  expireSessionTokens(userId: string): void;
  expireRefreshTokens(userId: string): void;
  getRecord(id: string): RecordPayload | undefined;
  /** Returns the stored payloads, deleted ones included, in the order of their last write. */
  listRecords(entity: string): RecordPayload[];
  /** Stores `record` without validation, as a newer server version could. */
  putRecord(userId: string, record: SyncRecord): void;
  expireShare(shareId: string): void;
  listDiagnostics(userId: string): Diagnostic[];
  setMode(mode: FakeServerMode): void;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  response.writeHead(statusCode, { "content-type": "application/json" }).end(JSON.stringify(body));
}

function sendBytes(response: ServerResponse, bytes: Buffer): void {
  response.writeHead(200, {
    "content-type": "application/octet-stream",
    "content-length": bytes.length,
    "content-disposition": "attachment",
    "x-content-type-options": "nosniff",
  });
  response.end(bytes);
}

/** Starts an in-memory implementation of the API on a free loopback port. */
export async function startFakeServer({ slowDelayMs = 1_000 } = {}): Promise<FakeServer> {
  const accounts = new FakeAccounts();
  const records = new FakeRecords();
  const media = new FakeMedia(records);
  const shares = new FakeShares(records, media);
  const diagnostics = new FakeDiagnostics();
  const requests: FakeRequest[] = [];
  let mode: FakeServerMode = "normal";

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message);
    requests.push(request);
    if (mode === "offline") {
      response.destroy();
      return;
    }
    if (mode === "refusing") throw new ApiError(503, "unavailable", 'The mode is "refusing"');

    let body: object | undefined;
    try {
      body = await routeRequest(
        { accounts, records, media, shares, diagnostics },
        request,
        message,
      );
    } finally {
      if (mode === "slow") await delay(slowDelayMs, undefined, { ref: false });
    }
    if (body instanceof Readable) sendBytes(response, await buffer(body));
    else if (body) sendJson(response, getSuccessStatus(request), body);
    else response.writeHead(204).end();
  }

  const server = createServer((message, response) => {
    handleRequest(message, response).catch((error: Partial<ApiError>) => {
      sendJson(response, error.statusCode ?? 500, {
        code: error.code ?? "internal_error",
        message: error.message,
      });
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    addUser: (options) => accounts.addUser(options),
    assignProject: (projectId, userId) => records.setAssignment({ projectId, userId }, true),
    unassignProject: (projectId, userId) => records.setAssignment({ projectId, userId }, false),
    disableUser: (userId) => accounts.disableUser(userId),
    expireSessionTokens: (userId) => accounts.expireTokens(userId, "session"),
    expireRefreshTokens: (userId) => accounts.expireTokens(userId, "refresh"),
    getRecord: (id) => records.findRecord(id)?.payload,
    listRecords: (entity) => records.listRecords(entity),
    putRecord: (userId, record) => records.putRecord(userId, record),
    expireShare: (shareId) => shares.expireShare(shareId),
    listDiagnostics: (userId) => diagnostics.listEntries(userId),
    setMode: (nextMode) => {
      mode = nextMode;
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
      await media.deleteDirectory();
    },
  };
}
