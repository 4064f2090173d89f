import type { IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

import {
  idSchema,
  loginRequestSchema,
  logoutRequestSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  refreshRequestSchema,
} from "@rodbook/domain";
import { ApiError, parseInput, readBearerToken } from "@rodbook/server/protocol";

import type { FakeAccounts } from "./fake-accounts";
import type { FakeMedia } from "./fake-media";
import type { FakeRecords } from "./fake-records";

const MEDIA_ROUTE_PATTERN = /^(?:GET|PUT) \/media\/(.+)$/;

export interface FakeStores {
  accounts: FakeAccounts;
  records: FakeRecords;
  media: FakeMedia;
}

export interface FakeRequest {
  method: string;
  /** Without the query string. */
  path: string;
  query: Record<string, string>;
  headers: IncomingMessage["headers"];
  /** The inflated and parsed JSON, or undefined for an empty body or a media request. */
  body: unknown;
}

async function readJsonBody(message: IncomingMessage): Promise<unknown> {
  try {
    const sentBytes = await buffer(message);
    const bytes =
      message.headers["content-encoding"] === "gzip" ? gunzipSync(sentBytes) : sentBytes;
    if (bytes.length === 0) return undefined;
    if (bytes.length <= MAX_PUSH_BYTES) return JSON.parse(bytes.toString());
  } catch {
    throw new ApiError(400, "invalid_request", "Request body is not valid JSON");
  }
  throw new ApiError(413, "payload_too_large", `Request body exceeds ${MAX_PUSH_BYTES} bytes`);
}

export async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const url = new URL(message.url ?? "/", "http://127.0.0.1");
  const isMediaRequest = MEDIA_ROUTE_PATTERN.test(`${message.method} ${url.pathname}`);
  return {
    method: message.method ?? "GET",
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: isMediaRequest ? undefined : await readJsonBody(message),
  };
}

/** Returns the JSON or stream of a 200 reply or undefined for a 204, or throws an `ApiError`. */
export async function routeRequest(
  { accounts, records, media }: FakeStores,
  { method, path, query, headers, body }: FakeRequest,
  message: IncomingMessage,
): Promise<object | undefined> {
  const route = `${method} ${path}`;
  const sessionToken = readBearerToken(headers.authorization);
  const serverTime = new Date().toISOString();

  switch (route) {
    case "GET /health":
      return { status: "ok" };
    case "POST /auth/login":
      return accounts.createSession(parseInput(loginRequestSchema, body));
    case "POST /auth/refresh":
      return {
        sessionToken: accounts.refreshSession(parseInput(refreshRequestSchema, body).refreshToken),
      };
    case "POST /auth/logout":
      accounts.revokeSession(
        sessionToken,
        parseInput(logoutRequestSchema, body ?? {}).refreshToken,
      );
      return undefined;
    case "POST /sync/push":
      return {
        results: records.pushItems(accounts.authenticateUser(sessionToken), body),
        serverTime,
      };
    case "GET /sync/pull": {
      const user = accounts.authenticateUser(sessionToken);
      return { ...records.pullPage(user.id, parseInput(pullQuerySchema, query)), serverTime };
    }
  }

  const mediaKey = MEDIA_ROUTE_PATTERN.exec(route)?.[1];
  if (mediaKey) {
    const user = accounts.authenticateUser(sessionToken);
    return media.handleRequest(user.id, decodeURIComponent(mediaKey), message);
  }

  const recordId = /^GET \/records\/([^/]+)\/versions$/.exec(route)?.[1];
  if (recordId) {
    const user = accounts.authenticateUser(sessionToken);
    return { versions: records.listVersions(user.id, parseInput(idSchema, recordId)) };
  }
  throw new ApiError(404, "not_found", `No ${method} route matches the path`);
}
