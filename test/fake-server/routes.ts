import type { IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

import {
  cloneBodySchema,
  diagnosticsRequestSchema,
  idSchema,
  loginRequestSchema,
  logoutRequestSchema,
  MAX_PUSH_BYTES,
  mediaIdListSchema,
  pullQuerySchema,
  recordVersionsQuerySchema,
  refreshRequestSchema,
  VERSION_PAGE_SIZE,
} from "@rodbook/domain";
import { ApiError, parseInput, readBearerToken } from "@rodbook/server/protocol";

import type { TestUser } from "../support/server/test-user";
import type { FakeAccounts } from "./fake-accounts";
import type { FakeDiagnostics } from "./fake-diagnostics";
import type { FakeMedia } from "./fake-media";
import type { FakeRecords } from "./fake-records";
import type { FakeShares } from "./fake-shares";

const MEDIA_ROUTE_PATTERN = /^(?:GET|PUT) \/media\/(.+)$/;
const RESOURCE_PATH_PATTERN = /^\/(\w+)\/([^/]+)(\/\w+)?$/;

export interface FakeStores {
  accounts: FakeAccounts;
  records: FakeRecords;
  media: FakeMedia;
  shares: FakeShares;
  diagnostics: FakeDiagnostics;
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

/** Returns the status of a successful reply that has a body. */
export function getSuccessStatus({ method, path }: FakeRequest): number {
  return method === "POST" && path.endsWith("/shares") ? 201 : 200;
}

/** Returns the JSON or stream of a reply or undefined for a 204, or throws an `ApiError`. */
export async function routeRequest(
  { accounts, records, media, shares, diagnostics }: FakeStores,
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
        ...records.pushItems(accounts.authenticateUser(sessionToken), body, query.since),
        serverTime,
      };
    case "POST /sync/missing-media": {
      const user = accounts.authenticateUser(sessionToken);
      const { recordIds } = parseInput(mediaIdListSchema, body);
      const missingFlags = await Promise.all(recordIds.map((id) => media.isMissing(user.id, id)));
      return { recordIds: recordIds.filter((_id, index) => missingFlags[index]) };
    }
    case "POST /diagnostics":
      diagnostics.storeEntries(
        accounts.authenticateUser(sessionToken).id,
        parseInput(diagnosticsRequestSchema, body).entries,
      );
      return undefined;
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

  const [, collection, parameter, action = ""] = RESOURCE_PATH_PATTERN.exec(path) ?? [];
  const getUser = (): TestUser => accounts.authenticateUser(sessionToken);
  const parseId = (): string => parseInput(idSchema, parameter);
  switch (`${method} /${collection}/:parameter${action}`) {
    case "GET /records/:parameter/versions": {
      const { offset } = parseInput(recordVersionsQuerySchema, query);
      const versions = records.listVersions(getUser().id, parseId()).slice(offset);
      return {
        versions: versions.slice(0, VERSION_PAGE_SIZE),
        hasMore: versions.length > VERSION_PAGE_SIZE,
      };
    }
    case "POST /projects/:parameter/shares":
      return shares.createShare(getUser(), parseId());
    case "GET /projects/:parameter/shares":
      return { shares: shares.listShares(getUser(), parseId()) };
    case "DELETE /shares/:parameter":
      shares.revokeShare(getUser(), parseId());
      return undefined;
    case "GET /shares/:parameter":
      return shares.previewShare(getUser(), parameter);
    case "POST /shares/:parameter/clone": {
      const user = getUser();
      const { projectId } = parseInput(cloneBodySchema, body);
      shares.cloneShare(user, parameter, projectId);
      return { projectId };
    }
  }
  throw new ApiError(404, "not_found", `No ${method} route matches the path`);
}
