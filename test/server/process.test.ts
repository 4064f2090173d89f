import { tmpdir } from "node:os";

import {
  createTemporaryDatabase,
  ensureDatabase,
  type TemporaryDatabase,
} from "@rodbook/dev/database";
import { migrateDatabase } from "@rodbook/server";

import { createTestUser, openTestDatabase, startServerProcess } from "../support/server";
import { openApiSession, sendRequest, type ApiSession } from "../support/server/api-session";
import { buildRecord } from "../support/server/record-builders";
import { startDatabaseProxy } from "./database-proxy";
import { runEntryPoint } from "./run-entry-point";

const UNAVAILABLE = { status: 503, body: { code: "unavailable" } };

let database: TemporaryDatabase;
const cleanups: (() => unknown)[] = [];

beforeEach(async () => {
  database = await createTemporaryDatabase();
  cleanups.push(database.drop);
});

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

const queryDatabase = (sql: string) => openTestDatabase(database.url).$client.query(sql);

async function startServerFixture() {
  const proxy = await startDatabaseProxy(database.url);
  cleanups.push(proxy.stop);
  const server = await startServerProcess({ databaseUrl: proxy.url, mediaDirectory: tmpdir() });
  cleanups.push(server.kill);
  const user = await openApiSession(
    server.url,
    await createTestUser({}, openTestDatabase(database.url)),
  );
  return { proxy, server, user };
}

/** Starts a push and returns once it waits for the company's lock, which `unblock` releases. */
async function startBlockedPush(user: ApiSession) {
  const client = await openTestDatabase(database.url).$client.connect();
  await client.query("begin; select from companies for update");
  const reply = user.sendRequest("POST /sync/push", { body: { items: [] } });
  const waitingSql =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  let isWaiting = false;
  while (!isWaiting) isWaiting = (await queryDatabase(waitingSql)).rowCount === 1;
  return { reply, unblock: () => client.release() };
}

async function getUnreachableDatabaseUrl() {
  const proxy = await startDatabaseProxy(database.url);
  proxy.stop();
  return proxy.url;
}

test("concurrent migrations apply each migration once", async () => {
  await Promise.all(
    Array.from({ length: 4 }, () => migrateDatabase(openTestDatabase(database.url))),
  );

  const { rows } = await queryDatabase(
    "select distinct count(*)::int as run_count from drizzle.__drizzle_migrations group by hash",
  );
  expect(rows).toEqual([{ run_count: 1 }]);
});

test("answers 503 while PostgreSQL is down", async () => {
  const { proxy, user } = await startServerFixture();

  proxy.stop();

  const body = { login: user.username, password: user.password, refreshToken: user.refreshToken };
  expect(await user.sendRequest("GET /health")).toMatchObject(UNAVAILABLE);
  expect(await user.sendRequest("GET /sync/pull")).toMatchObject(UNAVAILABLE);
  expect(await user.sendRequest("POST /auth/login", { body })).toMatchObject(UNAVAILABLE);
  expect(await user.sendRequest("POST /auth/refresh", { body })).toMatchObject(UNAVAILABLE);
});

test("recovers from a connection that is lost during a push", async () => {
  const { proxy, user } = await startServerFixture();
  const push = await startBlockedPush(user);

  proxy.stop();
  expect(await push.reply).toMatchObject(UNAVAILABLE);
  push.unblock();
  await proxy.restart();

  expect((await user.pushRecord(buildRecord("folder", { userId: user.id }))).status).toBe(
    "applied",
  );
});

test("finishes a request in flight before it exits on SIGTERM", async () => {
  const { server, user } = await startServerFixture();
  const push = await startBlockedPush(user);

  const exitCode = server.stop();
  while (!server.getOutput().includes("Shutting down")) await new Promise(setImmediate);
  push.unblock();

  expect((await push.reply).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("logs no credentials, URLs or record contents, also when a query fails", async () => {
  const { server, user } = await startServerFixture();
  await queryDatabase("alter table records add constraint always_fails check (false)");

  await sendRequest(server.url, `GET /unknown/${user.refreshToken}`);
  await expect(
    user.pushRecord(buildRecord("folder", { userId: user.id, name: "Payroll" })),
  ).rejects.toThrow("internal_error");
  await server.stop();

  expect(server.getOutput()).toContain("always_fails");
  for (const secret of [user.password, user.sessionToken, user.refreshToken, "Payroll"]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

async function shareNewProject(user: ApiSession) {
  const project = buildRecord("project", { ownerId: user.id });
  const projectId = project.payload.id;
  await user.pushRecords(project, buildRecord("fileItem", { projectId, userId: user.id }));
  return user.createShare(projectId);
}

test("neither logs nor stores a share token", async () => {
  const { server, user } = await startServerFixture();
  const { token } = await shareNewProject(user);
  await queryDatabase("alter table media_references add constraint always_fails check (false)");

  for (const path of [`/s/${token}`, `/s/${token}%`, `/shares/${token}`]) {
    await user.sendRequest(`GET ${path}`);
  }
  await expect(user.cloneShare(token)).rejects.toThrow("internal_error");
  await server.stop();

  expect(server.getOutput()).toContain("/shares/:share/clone");
  expect(server.getOutput()).not.toContain(token);
  expect(JSON.stringify((await queryDatabase("table share_links")).rows)).not.toContain(token);
});

test("a clone whose last statement fails stores nothing", async () => {
  const { user } = await startServerFixture();
  const { token } = await shareNewProject(user);
  await queryDatabase("alter table media_references add constraint always_fails check (false)");

  await expect(user.cloneShare(token)).rejects.toThrow("internal_error");

  expect((await user.pullPage()).records.map(({ entity }) => entity)).toEqual([
    "project",
    "fileItem",
  ]);
});

test("allows sign-in again when the rate limit's window ends", async () => {
  const { user } = await startServerFixture();
  await queryDatabase("update login_attempts set attempt_count = 10, expires_at = now()");

  const body = { login: user.username, password: user.password };
  expect((await user.sendRequest("POST /auth/login", { body })).status).toBe(200);
});

test("names the missing settings in one line", async () => {
  const { exitCode, stderr } = await runEntryPoint("main.ts", { env: {} });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^error: DATABASE_URL: .*MEDIA_DIRECTORY: .*PUBLIC_URL: .*\n$/);
});

test("exits with one line when PostgreSQL is down at startup", async () => {
  const env = {
    DATABASE_URL: await getUnreachableDatabaseUrl(),
    MEDIA_DIRECTORY: tmpdir(),
    PUBLIC_URL: "https://rodbook.test",
  };

  const { exitCode, stderr } = await runEntryPoint("main.ts", { env });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^error: PostgreSQL is unavailable at DATABASE_URL .*\n$/);
});

test("ensureDatabase names the address and the variable when PostgreSQL is down", async () => {
  const databaseUrl = await getUnreachableDatabaseUrl();

  await expect(ensureDatabase(databaseUrl)).rejects.toThrow(
    new Error(
      `PostgreSQL does not answer at ${new URL(databaseUrl).host}; start it, or set DATABASE_URL to its address.`,
    ),
  );
});
