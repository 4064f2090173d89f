import { ACCOUNT_ACTIONS, setAssigned, startSignIn } from "./account-operations";
import * as historyChecks from "./history-checks";
import { BACKUP_FAULTS, createBackup, HOST_FAULTS } from "./host-faults";
import { NETWORK_FAULTS } from "./network-faults";
import { LONG_BORE_ACTIONS, RECORD_ACTIONS, RecordOperations } from "./record-operations";
import * as replicaChecks from "./replica-checks";
import { describeExchange } from "./simulated-network";
import type { Simulation } from "./simulation";

const NETWORK_STEP_PERCENT = 60;
const POLL_INTERVAL_MS = 60_000;
/** Each round lasts one poll interval, so these outlast the longest backoff of 10 minutes. */
const MAX_ROUND_COUNT = 15;

const CHECKS = [
  replicaChecks.checkUserIsolation,
  replicaChecks.checkOutboxesDrain,
  historyChecks.checkConfirmedSaves,
  historyChecks.checkFailedSaves,
  replicaChecks.checkReplicasEqualServer,
  replicaChecks.checkRodNumbers,
  replicaChecks.checkMediaBytes,
  historyChecks.checkHighestTimestampWins,
  historyChecks.checkSavesApplyOnce,
  historyChecks.checkEditsFollowTheirBase,
  historyChecks.checkCloneContents,
  historyChecks.checkConflictNotices,
];

/** Signs in each user of each device in turn. Sync runs from the client's own triggers only. */
async function runFaultFreeRound(simulation: Simulation): Promise<void> {
  await simulation.advanceTime(POLL_INTERVAL_MS);
  await simulation.drainNetwork();
  for (const device of simulation.devices) {
    const isSignedIn = device.session.getState().status === "signedIn";
    const syncedUserId = isSignedIn ? device.account.user.id : null;
    for (const userId of device.userIds.filter((id) => id !== syncedUserId)) {
      startSignIn(simulation, device, userId);
      await simulation.drainNetwork();
    }
  }
}

/** Puts one assigned project, with a bore and a utility, on every replica and in a backup. */
async function createInitialProject(simulation: Simulation): Promise<void> {
  await simulation.server.resetData(simulation.userIds);
  const [device] = simulation.devices;
  startSignIn(simulation, device, device.userIds[0]);
  await simulation.drainNetwork();
  const operations = new RecordOperations(simulation, device);
  for (const entity of ["project", "boreLog", "utility"]) operations.createRecord(entity);
  operations.addRod();
  void device.account.sync.syncNow();
  await simulation.drainNetwork();
  await setAssigned(simulation, simulation.model.saves[0].recordId, true);
  await runFaultFreeRound(simulation);
  await createBackup(simulation);
}

async function runNetworkStep(simulation: Simulation, faultPercent: number): Promise<void> {
  const { network, random, log } = simulation;
  const exchange = random.pickItem([...network.exchanges]);
  const faultName = random.generateBoolean(faultPercent) && random.pickWeightedKey(NETWORK_FAULTS);
  if (faultName && NETWORK_FAULTS[faultName].isApplicable(exchange)) {
    log.addEvent(faultName, describeExchange(exchange));
    await NETWORK_FAULTS[faultName].inject(simulation, exchange);
  } else {
    await network.advanceExchange(exchange);
  }
}

async function runRandomSteps(simulation: Simulation, stepCount: number): Promise<void> {
  const { network, random, devices } = simulation;
  const faultPercent = random.pickItem([20, 40, 60]);
  // Most seeds have no restore, since several checks hold only without one.
  const actions = {
    ...RECORD_ACTIONS,
    ...ACCOUNT_ACTIONS,
    ...HOST_FAULTS,
    ...(random.generateBoolean(40) && BACKUP_FAULTS),
    ...(random.generateBoolean(10) && LONG_BORE_ACTIONS),
  };
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    if (network.exchanges.size > 0 && random.generateBoolean(NETWORK_STEP_PERCENT)) {
      await runNetworkStep(simulation, faultPercent);
    } else {
      try {
        await actions[random.pickWeightedKey(actions)].run(simulation, random.pickItem(devices));
      } catch (error) {
        simulation.reportError(error);
      }
    }
    // A step of 0 ms lets two devices save with equal timestamps.
    await simulation.advanceTime(random.pickItem([0, 1, 50, 500]));
  }
}

/** The clocks stay skewed, and no network event announces the reconnection. */
async function stopFaults({ devices, network, log }: Simulation): Promise<void> {
  log.addEvent("stopFaults", "");
  for (const device of devices) {
    device.scheduledFault = null;
    device.storage.isFull = false;
    device.isOnline = true;
  }
  for (const exchange of network.lateExchanges) await network.deliverRequest(exchange);
}

function findCheckFailure(input: replicaChecks.CheckInput): Error | null {
  for (const runCheck of CHECKS) {
    try {
      runCheck(input);
    } catch (error) {
      return new Error(`${runCheck.name}: ${error.message}`);
    }
  }
  return null;
}

/** Runs rounds until one writes nothing to the server and leaves every check satisfied. */
async function waitForConvergence(
  simulation: Simulation,
  { isEveryMemberAssigned }: { isEveryMemberAssigned: boolean },
): Promise<void> {
  const { server, model, devices } = simulation;
  let failure: Error | null;
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    const commitId = await server.readCommitId();
    await runFaultFreeRound(simulation);
    if (commitId !== (await server.readCommitId())) {
      failure = new Error(`The clients still write after ${MAX_ROUND_COUNT} rounds`);
      continue;
    }
    const replicas = simulation.readReplicas();
    const state = await server.readState();
    failure = findCheckFailure({
      ...state,
      server,
      model,
      devices,
      replicas,
      isEveryMemberAssigned,
    });
    if (!failure) return;
  }
  throw failure;
}

/** Adds the final history and conflicts to the log, so that its counts and digest cover them. */
async function logOutcome(simulation: Simulation): Promise<void> {
  const { server, log } = simulation;
  for (const { status, entity, userId, payload } of (await server.readState()).versions) {
    log.addEvent(`version:${status}`, `${entity} by ${userId} ${JSON.stringify(payload)}`);
  }
  for (const { deviceName, conflicts } of simulation.readReplicas()) {
    for (const conflict of conflicts) {
      log.addEvent("reportConflict", `${deviceName} ${replicaChecks.describeRecord(conflict)}`);
    }
  }
}

/** Checks with the assignments as the faults left them, and again with every former member back. */
async function runChecks(simulation: Simulation): Promise<void> {
  const unassignedProjectIds = [...simulation.model.saveCountsAtUnassignment.keys()];
  if (unassignedProjectIds.length > 0) {
    await waitForConvergence(simulation, { isEveryMemberAssigned: false });
    for (const projectId of unassignedProjectIds) await setAssigned(simulation, projectId, true);
  }
  await waitForConvergence(simulation, { isEveryMemberAssigned: true });
}

/** Throws if a check fails, or if a client or the server raises an error that no fault explains. */
export async function runSeed(simulation: Simulation, stepCount: number): Promise<void> {
  await createInitialProject(simulation);
  try {
    await runRandomSteps(simulation, stepCount);
    await stopFaults(simulation);
    await runChecks(simulation);
  } finally {
    await logOutcome(simulation);
  }
}
