import { env } from "node:process";

import { createCompany, createUser, setUserDisabled } from "@rodbook/server/accounts";
import { openDatabase, type Database } from "@rodbook/server/database";
import { assignProject, unassignProject } from "@rodbook/server/projects";
import type { QueryResultRow } from "pg";

import {
  generateUserFields,
  TEST_COMPANY_NAME,
  type TestUser,
  type TestUserOptions,
} from "./test-user";

export { startServerProcess, type ServerProcess } from "./server-process";
export type { TestUser, TestUserOptions };

function readSetupVariable(name: string): string {
  const value = env[name];
  if (!value) throw new Error(`${name} is not set; Jest's globalSetup sets it`);
  return value;
}

export function getTestServerUrl(): string {
  return readSetupVariable("TEST_SERVER_URL");
}

export function getTestDatabaseUrl(): string {
  return readSetupVariable("TEST_DATABASE_URL");
}

/**
 * Returns a pool that closes each connection after one use. It therefore needs no `closeDatabase`,
 * and uses neither timers nor `process.nextTick`, both of which Jest's fake timers replace.
 */
export function openTestDatabase(databaseUrl = getTestDatabaseUrl()): Database {
  return openDatabase(databaseUrl, { maxUses: 1, connectionTimeoutMillis: 0 });
}

export function createTestCompany(database = openTestDatabase()): Promise<{ id: string }> {
  return createCompany(database, { name: TEST_COMPANY_NAME });
}

export async function createTestUser(
  options: TestUserOptions = {},
  database = openTestDatabase(),
): Promise<TestUser> {
  const companyId = options.companyId ?? (await createTestCompany(database)).id;
  const newUser = { companyId, ...generateUserFields(options.name) };
  const { id } = await createUser(database, newUser);
  return { id, ...newUser };
}

export function assignTestProject(projectId: string, userId: string): Promise<void> {
  return assignProject(openTestDatabase(), { projectId, userId });
}

export function unassignTestProject(projectId: string, userId: string): Promise<void> {
  return unassignProject(openTestDatabase(), { projectId, userId });
}

export function disableTestUser(userId: string): Promise<void> {
  return setUserDisabled(openTestDatabase(), userId, true);
}

export async function queryTestDatabase<Row extends QueryResultRow>(
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await openTestDatabase().$client.query<Row>(sql, parameters);
  return rows;
}

export async function expireSessionTokens(userId: string): Promise<void> {
  await queryTestDatabase(
    `update session_tokens set expires_at = now() - interval '1 second'
     where session_id in (select id from sessions where user_id = $1)`,
    [userId],
  );
}

/** Session tokens stay valid; call `expireSessionTokens` too to force a refused refresh. */
export async function expireRefreshTokens(userId: string): Promise<void> {
  await queryTestDatabase(
    "update sessions set expires_at = now() - interval '1 second' where user_id = $1",
    [userId],
  );
}

export async function expireShare(shareId: string): Promise<void> {
  await queryTestDatabase(
    "update share_links set expires_at = now() - interval '1 second' where id = $1",
    [shareId],
  );
}
