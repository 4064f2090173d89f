import { randomUUID } from "node:crypto";

import {
  assignTestProject,
  createTestCompany,
  createTestUser,
  disableTestUser,
  getTestDatabaseUrl,
  getTestServerUrl,
  queryTestDatabase,
} from "../support/server";
import { openApiSession, sendRequest } from "../support/server/api-session";
import { buildDiagnostic, sendDiagnostics } from "../support/server/diagnostics";
import { buildRecord } from "../support/server/record-builders";
import { generateUserFields } from "../support/server/test-user";
import { runEntryPoint } from "./run-entry-point";

function runAdmin(args: string[], stdin?: string) {
  return runEntryPoint("admin/main.ts", {
    args,
    stdin,
    env: { DATABASE_URL: getTestDatabaseUrl() },
  });
}

async function runAdminForJson(args: string[], stdin?: string) {
  return JSON.parse((await runAdmin([...args, "--json"], stdin)).stdout);
}

async function getLoginStatus(login: string, password: string) {
  const body = { login, password };
  return (await sendRequest(getTestServerUrl(), "POST /auth/login", { body })).status;
}

async function buildCreateUserArgs({ name, email, username } = generateUserFields()) {
  const { id } = await createTestCompany();
  return ["create-user", "--company", id, "--name", name, "--email", email, "--username", username];
}

async function createProjectFixture(name = "Elm Street fiber") {
  const owner = await openApiSession(getTestServerUrl(), await createTestUser());
  const colleague = await openApiSession(
    getTestServerUrl(),
    await createTestUser({ companyId: owner.companyId }),
  );
  const project = buildRecord("project", { ownerId: owner.id, name });
  await owner.pushRecord(project);
  return { owner, colleague, project, projectId: project.payload.id };
}

function expectFailure(result: object, expectedText: string) {
  expect(result).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(`^error: .*${expectedText}.*\n$`),
  });
}

test("create-company makes a company that its name identifies in any letter case", async () => {
  const name = `O'Neil Boring ${randomUUID()}`;

  expect(await runAdminForJson(["create-company", "--name", name])).toEqual({
    id: expect.any(String),
  });

  expect(await runAdminForJson(["list-users", "--company", ` ${name.toUpperCase()} `])).toEqual([]);
});

test("create-user reads a password from stdin and does not print it", async () => {
  const fields = generateUserFields();

  const output = await runAdminForJson(
    [...(await buildCreateUserArgs(fields)), "--password-stdin"],
    "two words \n",
  );

  expect(output).toEqual({ id: expect.any(String) });
  expect(await getLoginStatus(fields.email, "two words ")).toBe(200);
});

test("create-user prints a generated password", async () => {
  const fields = generateUserFields();

  const { password } = await runAdminForJson(await buildCreateUserArgs(fields));

  expect(await getLoginStatus(fields.username, password)).toBe(200);
});

test.each(["email", "username"] as const)("create-user refuses an existing %s", async (field) => {
  const existingUser = await createTestUser();
  const fields = { ...generateUserFields(), [field]: existingUser[field].toUpperCase() };

  expectFailure(await runAdmin(await buildCreateUserArgs(fields)), `${field} .* already exists`);
});

test.each([
  ["name", " "],
  ["email", "foreman"],
  ["username", "foreman@example.com"],
])("create-user refuses the %s %j", async (field, value) => {
  const args = await buildCreateUserArgs({ ...generateUserFields(), [field]: value });

  expectFailure(await runAdmin(args), `${field}: `);
});

test("create-user refuses an empty password", async () => {
  expectFailure(
    await runAdmin([...(await buildCreateUserArgs()), "--password-stdin"]),
    "password: ",
  );
});

test("disable-user refuses sign-in", async () => {
  const user = await createTestUser();

  await runAdmin(["disable-user", "--user", ` ${user.email.toUpperCase()}`]);

  expect(await getLoginStatus(user.email, user.password)).toBe(403);
});

test("enable-user restores sign-in", async () => {
  const user = await createTestUser();
  await disableTestUser(user.id);

  await runAdmin(["enable-user", "--user", user.id.toUpperCase()]);

  expect(await getLoginStatus(user.email, user.password)).toBe(200);
});

test("reset-password replaces the password", async () => {
  const user = await createTestUser();

  const { password } = await runAdminForJson(["reset-password", "--user", user.username]);

  expect(await getLoginStatus(user.email, user.password)).toBe(401);
  expect(await getLoginStatus(user.email, password)).toBe(200);
});

test("reset-password revokes the user's tokens", async () => {
  const user = await openApiSession(getTestServerUrl(), await createTestUser());

  await runAdmin(["reset-password", "--user", user.id]);

  const body = { refreshToken: user.refreshToken };
  expect((await user.sendRequest("GET /sync/pull")).status).toBe(401);
  expect((await user.sendRequest("POST /auth/refresh", { body })).status).toBe(401);
});

test("list-users lists one company's users without password hashes", async () => {
  const { id, name, email, username, companyId } = await createTestUser();

  const users = await runAdminForJson(["list-users", "--company", companyId]);

  expect(users).toEqual([{ id, name, email, username, isDisabled: false }]);
});

test("list-projects names each project's owner and members", async () => {
  const { owner, colleague, projectId } = await createProjectFixture();
  await assignTestProject(projectId, colleague.id);

  const projects = await runAdminForJson(["list-projects", "--company", owner.companyId]);

  expect(projects).toMatchObject([
    { id: projectId, owner: owner.username, members: [colleague.username] },
  ]);
});

test("list-projects prints no control character of a project's name", async () => {
  const { owner } = await createProjectFixture("Elm\u001b[2J\nStreet");

  const { stdout } = await runAdmin(["list-projects", "--company", owner.companyId]);

  expect(stdout).toContain("Elm [2J Street");
});

test("assign-project grants access", async () => {
  const { colleague, project, projectId } = await createProjectFixture();

  await runAdmin(["assign-project", "--project", projectId.toUpperCase(), "--user", colleague.id]);

  expect(await colleague.pullPayload(project)).toEqual(project.payload);
});

test("unassign-project removes access", async () => {
  const { colleague, project, projectId } = await createProjectFixture();
  await assignTestProject(projectId, colleague.id);

  await runAdmin(["unassign-project", "--project", projectId, "--user", colleague.id]);

  expect(await colleague.pullPayload(project)).toBeUndefined();
});

test("assign-project refuses a user of another company", async () => {
  const { projectId } = await createProjectFixture();
  const user = await createTestUser();

  expectFailure(
    await runAdmin(["assign-project", "--project", projectId, "--user", user.id]),
    "has no project",
  );
});

test.each([
  ["disable-user", "--user"],
  ["list-users", "--company"],
])("%s names an unknown %s", async (command, option) => {
  expectFailure(await runAdmin([command, option, "unknown"]), '"unknown"');
});

test("list-diagnostics prints a user's entries, newest first", async () => {
  const user = await openApiSession(getTestServerUrl(), await createTestUser());
  await sendDiagnostics(user, [
    buildDiagnostic({ occurrenceCount: 8 }),
    buildDiagnostic({
      source: "render",
      route: "projects",
      errorName: "TypeError",
      errorCode: undefined,
      stackFrames: ["ProjectRow@1:482"],
      lastOccurredAt: "2025-06-03T09:00:00.000Z",
    }),
  ]);

  const { stdout } = await runAdmin(["list-diagnostics", "--user", user.username]);

  expect(stdout.trimEnd().split("\n")).toEqual([
    "LAST                      COUNT  DEVICE    APP    SOURCE  ERROR             LOCATION",
    "2025-06-03T09:00:00.000Z  1      5d1c9a02  1.2.3  render  TypeError         projects ProjectRow@1:482",
    "2025-06-02T14:00:00.000Z  8      5d1c9a02  1.2.3  sync    ApiError timeout",
  ]);
});

test.each([
  ["a table", []],
  ["JSON", ["--json"]],
])("list-diagnostics prints no control character in %s", async (_format, formatArgs) => {
  const user = await createTestUser();
  const entry = buildDiagnostic({ route: "projects\u001b[2J\u009b2J\u007f\r" });
  await queryTestDatabase("insert into diagnostics (user_id, id, entry) values ($1, $2, $3)", [
    user.id,
    entry.id,
    entry,
  ]);

  const { stdout } = await runAdmin(["list-diagnostics", "--user", user.id, ...formatArgs]);

  expect(stdout.replaceAll("\n", "")).toMatch(/^\P{Cc}*projects\P{Cc}*$/u);
});
