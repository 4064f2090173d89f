import { ReceivedShares, ShareLinks } from "@rodbook/client/shares";
import { assignProject, unassignProject } from "@rodbook/server";

import type { SimulatedDevice } from "./simulated-device";
import { PASSWORD } from "./server-storage";
import type { Action, Simulation } from "./simulation";

// An operation that needs the network is only started: its requests wait for later steps.

export function startSignIn(simulation: Simulation, device: SimulatedDevice, userId: string): void {
  device.session
    .signIn(userId, PASSWORD)
    .then(() => simulation.log.addEvent("signIn", `${device.name} ${userId}`))
    .catch(simulation.reportError);
}

export async function setAssigned(
  { server, model, log, userIds }: Simulation,
  projectId: string,
  isAssigned: boolean,
): Promise<void> {
  const [project] = await server.runQuery("select payload from records where id = $1", [projectId]);
  // A restore can lose a clone before its owner has pulled it.
  if (!project) return;
  const userId = userIds.find((id) => id !== project.payload.ownerId);
  await (isAssigned ? assignProject : unassignProject)(server.database, { projectId, userId });
  model.setAssigned(projectId, isAssigned);
  log.addEvent(isAssigned ? "assignProject" : "unassignProject", projectId);
}

async function assignRandomProject(simulation: Simulation): Promise<void> {
  const { server, model, random } = simulation;
  const rows = await server.runQuery("select id from records where entity = 'project' order by id");
  const project = random.pickItem(rows.filter(({ id }) => !model.assignedProjectIds.has(id)));
  if (project) await setAssigned(simulation, project.id, true);
}

async function unassignRandomProject(simulation: Simulation): Promise<void> {
  const projectId = simulation.random.pickItem([...simulation.model.assignedProjectIds]);
  if (projectId) await setAssigned(simulation, projectId, false);
}

function signInIfNeeded(simulation: Simulation, device: SimulatedDevice): void {
  const isSigningIn = [...simulation.network.exchanges].some(
    ({ deviceName, request }) => deviceName === device.name && request.path === "/auth/login",
  );
  if (isSigningIn || device.session.getState().status === "signedIn") return;
  startSignIn(simulation, device, simulation.random.pickItem(device.userIds));
}

async function signOut({ log }: Simulation, device: SimulatedDevice): Promise<void> {
  if (!device.account) return;
  await device.session.signOut();
  log.addEvent("signOut", device.name);
}

function startSync({ log }: Simulation, device: SimulatedDevice): void {
  if (!device.account) return;
  void device.account.sync.syncNow();
  log.addEvent("syncNow", device.name);
}

function startShare(simulation: Simulation, { account, name }: SimulatedDevice): void {
  if (!account) return;
  const { records, userId } = account.store;
  const project = simulation.random.pickItem(
    records.listRecords("project").filter(({ ownerId }) => ownerId === userId),
  );
  if (!project) return;
  new ShareLinks(account)
    .createLink(project.id)
    .then(({ url }) => {
      simulation.shareTokens.push(url.split("/").at(-1));
      simulation.log.addEvent("shareProject", `${name} ${project.id}`);
    })
    .catch(simulation.reportError);
}

function startClone(simulation: Simulation, { account, name }: SimulatedDevice): void {
  const token = simulation.random.pickItem(simulation.shareTokens);
  if (!account || !token) return;
  new ReceivedShares(account)
    .addCopy(token)
    .then((projectId) => simulation.log.addEvent("cloneProject", `${name} ${projectId}`))
    .catch(simulation.reportError);
}

async function expireTokens({ server, random, userIds, log }: Simulation): Promise<void> {
  const userId = random.pickItem(userIds);
  await server.runQuery(
    `update session_tokens set expires_at = 'epoch'
     where session_id in (select id from sessions where user_id = $1)`,
    [userId],
  );
  log.addEvent("expireSessionTokens", userId);
  if (random.generateBoolean(75)) return;
  await server.runQuery("update sessions set expires_at = 'epoch' where user_id = $1", [userId]);
  log.addEvent("expireRefreshTokens", userId);
}

export const ACCOUNT_ACTIONS: Record<string, Action> = {
  signIn: { weight: 40, run: signInIfNeeded },
  signOut: { weight: 2, run: signOut },
  syncNow: { weight: 10, run: startSync },
  shareProject: { weight: 5, run: startShare },
  cloneProject: { weight: 7, run: startClone },
  assignProject: { weight: 4, run: assignRandomProject },
  unassignProject: { weight: 3, run: unassignRandomProject },
  expireTokens: { weight: 2, run: expireTokens },
};
