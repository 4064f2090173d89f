import { randomUUID } from "node:crypto";

import {
  cloneBodySchema,
  createdShareSchema,
  loginResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  recordVersionsResponseSchema,
  type SyncRecord,
} from "@rodbook/domain";

import type { TestUser } from "./test-user";

export interface RequestOptions {
  token?: string;
  /** A string or Buffer is sent as it is; any other value, as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `route` is a method and a path, such as "GET /health". */
export async function sendRequest(
  serverUrl: string,
  route: string,
  { token, body, headers }: RequestOptions = {},
) {
  const [method, path] = route.split(" ");
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "content-type": "application/json" }),
      ...headers,
    },
    body:
      typeof body === "string" || Buffer.isBuffer(body) ? (body as BodyInit) : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get("content-type")?.startsWith("application/json");
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson && text ? JSON.parse(text) : undefined,
  };
}

export function toItem({ entity, payload }: SyncRecord, id: string = randomUUID()) {
  return { id, entity, recordId: payload.id, op: payload.deleted ? "delete" : "upsert", payload };
}

/** Signs `user` in over HTTP. The session checks each successful reply against the contract. */
export async function openApiSession(serverUrl: string, user: TestUser) {
  const login = await sendRequest(serverUrl, "POST /auth/login", {
    body: { login: user.username, password: user.password },
  });
  const { sessionToken, refreshToken } = loginResponseSchema.parse(login.body);

  function sendAuthorizedRequest(route: string, options?: RequestOptions) {
    return sendRequest(serverUrl, route, { token: sessionToken, ...options });
  }

  async function fetchBody(route: string, body?: unknown): Promise<unknown> {
    const reply = await sendAuthorizedRequest(route, { body });
    if (reply.status >= 300) throw new Error(`${route} returned ${reply.status}: ${reply.text}`);
    return reply.body;
  }

  async function pushItems(items: unknown[]) {
    return pushResponseSchema.parse(await fetchBody("POST /sync/push", { items })).results;
  }

  async function pullPage(query: { since?: string; limit?: string } = {}) {
    return pullResponseSchema.parse(
      await fetchBody(`GET /sync/pull?${new URLSearchParams(query)}`),
    );
  }

  return {
    ...user,
    sessionToken,
    refreshToken,
    sendRequest: sendAuthorizedRequest,
    pushItems,
    pullPage,
    pushRecords: (...records: SyncRecord[]) => pushItems(records.map((record) => toItem(record))),
    pushRecord: async (record: SyncRecord) => (await pushItems([toItem(record)]))[0],
    /** Returns the payload that a first pull holds for the id of `record`. */
    pullPayload: async (record: SyncRecord) =>
      (await pullPage()).records.find(({ payload }) => payload.id === record.payload.id)?.payload,
    listVersions: async ({ payload }: SyncRecord) =>
      recordVersionsResponseSchema.parse(await fetchBody(`GET /records/${payload.id}/versions`))
        .versions,
    createShare: async (projectId: string) =>
      createdShareSchema.parse(await fetchBody(`POST /projects/${projectId}/shares`)),
    /** Returns the id of the copy. */
    cloneShare: async (token: string, projectId: string = randomUUID()) =>
      cloneBodySchema.parse(await fetchBody(`POST /shares/${token}/clone`, { projectId }))
        .projectId,
  };
}

export type ApiSession = Awaited<ReturnType<typeof openApiSession>>;
