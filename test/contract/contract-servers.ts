import type { Diagnostic } from "@rodbook/domain";

import { startFakeServer, type FakeServer } from "../fake-server";
import {
  assignTestProject,
  createTestUser,
  disableTestUser,
  expireRefreshTokens,
  expireSessionTokens,
  expireShare,
  getTestServerUrl,
  unassignTestProject,
  type TestUser,
  type TestUserOptions,
} from "../support/server";
import { openApiSession } from "../support/server/api-session";
import { listTestDiagnostics } from "../support/server/diagnostics";
import { buildRecord } from "../support/server/record-builders";

export interface ContractServer extends Pick<FakeServer, "url" | "close"> {
  addUser(options?: TestUserOptions): TestUser | Promise<TestUser>;
  assignProject(projectId: string, userId: string): void | Promise<void>;
  unassignProject(projectId: string, userId: string): void | Promise<void>;
  disableUser(userId: string): void | Promise<void>;
  expireSessionTokens(userId: string): void | Promise<void>;
  expireRefreshTokens(userId: string): void | Promise<void>;
  expireShare(shareId: string): void | Promise<void>;
  listDiagnostics(userId: string): Diagnostic[] | Promise<Diagnostic[]>;
}

export function getRealServer(): ContractServer {
  return {
    url: getTestServerUrl(),
    addUser: createTestUser,
    assignProject: assignTestProject,
    unassignProject: unassignTestProject,
    disableUser: disableTestUser,
    expireSessionTokens,
    expireRefreshTokens,
    expireShare,
    listDiagnostics: listTestDiagnostics,
    // Jest's global teardown stops this server.
    close: async () => {},
  };
}

/** Defines the tests once for each server. `server` is filled in before the first test runs. */
export function describeContract(defineTests: (server: ContractServer) => void) {
  describe.each([
    ["real server", getRealServer],
    ["fake server", startFakeServer],
  ])("%s", (_name, startServer) => {
    const server = {} as ContractServer;
    beforeAll(async () => Object.assign(server, await startServer()));
    afterAll(() => server.close());
    defineTests(server);
  });
}

export async function signInNewUser(server: ContractServer, options?: TestUserOptions) {
  return openApiSession(server.url, await server.addUser(options));
}

/** Stores a project with one bore and one rod, owned by a new user of a new company. */
export async function createProjectFixture(server: ContractServer) {
  const owner = await signInNewUser(server);
  const project = buildRecord("project", { ownerId: owner.id });
  const projectId = project.payload.id;
  const bore = buildRecord("boreLog", { projectId });
  const buildRod = (fields = {}) =>
    buildRecord("rod", { projectId, boreLogId: bore.payload.id, ...fields });
  const rod = buildRod();
  await owner.pushRecords(project, bore, rod);

  const addColleague = () =>
    signInNewUser(server, { companyId: owner.companyId, name: "Crew Locator" });
  async function addMember() {
    const member = await addColleague();
    await server.assignProject(projectId, member.id);
    return member;
  }
  async function addOtherProject() {
    const otherProject = buildRecord("project", { ownerId: owner.id });
    await owner.pushRecord(otherProject);
    return otherProject.payload.id;
  }
  return {
    owner,
    project,
    projectId,
    bore,
    rod,
    buildRod,
    addColleague,
    addMember,
    addOtherProject,
  };
}

export const FORBIDDEN_RESULT = { status: "rejected", error: { code: "forbidden" } };

export function buildInvalidResult(field: string) {
  return { status: "rejected", error: { code: "invalid_record", field } };
}
