import { AxiosError } from "axios";

import { getMarker } from "./model";
import { findReplica, type SimulatedDevice } from "./simulated-device";
import { describeExchange } from "./simulated-network";
import type { Action, Simulation } from "./simulation";

const MINUTE_MS = 60_000;
/** On both sides of the 5 minutes by which the server lets a timestamp lead. */
const CLOCK_OFFSETS_MINUTES = [-1_440, -60, -4, 0, 4, 60, 1_440];
const DELAYS_MS = [2_000, 2_000, 2_000, 15_000, MINUTE_MS];
const MAX_WRITES_BEFORE_FAULT = 12;

function scheduleFault(
  { random, log }: Simulation,
  device: SimulatedDevice,
  eventName: string,
  injectFault: () => void,
): void {
  device.scheduledFault = {
    remainingWriteCount: random.generateInteger(0, MAX_WRITES_BEFORE_FAULT),
    inject: () => {
      log.addEvent(eventName, device.name);
      injectFault();
    },
  };
}

function killDevice(simulation: Simulation, device: SimulatedDevice): void {
  if (simulation.random.generateBoolean(75)) {
    scheduleFault(simulation, device, "killBetweenWrites", () => device.process.kill());
    return;
  }
  device.process.kill();
  simulation.log.addEvent("killWhileWaiting", device.name);
}

function fillDisk(simulation: Simulation, device: SimulatedDevice): void {
  scheduleFault(simulation, device, "fillDisk", () => {
    device.storage.isFull = true;
  });
}

function freeDisk({ log }: Simulation, device: SimulatedDevice): void {
  if (device.storage.isFull) log.addEvent("freeDisk", device.name);
  device.storage.isFull = false;
}

function setOnline({ random, log }: Simulation, device: SimulatedDevice, isOnline: boolean): void {
  if (device.isOnline === isOnline) return;
  device.isOnline = isOnline;
  log.addEvent(isOnline ? "goOnline" : "goOffline", device.name);
  // Android can miss the event.
  if (random.generateBoolean(70)) device.networkEvents.emit();
}

function skewClock({ random, log }: Simulation, device: SimulatedDevice): void {
  device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MINUTES) * MINUTE_MS;
  log.addEvent("skewClock", `${device.name} ${device.clockOffsetMs} ms`);
}

/** Fires the clients' timers while every request and reply stays in flight. */
function delayNetwork(simulation: Simulation): Promise<void> {
  const durationMs = simulation.random.pickItem(DELAYS_MS);
  simulation.log.addEvent("delayNetwork", `${durationMs} ms`);
  return simulation.advanceTime(durationMs);
}

async function deliverLateRequest({ network, random, log }: Simulation): Promise<void> {
  const exchange = random.pickItem([...network.lateExchanges]);
  if (!exchange) return;
  network.lateExchanges.delete(exchange);
  log.addEvent("deliverLateRequest", describeExchange(exchange));
  await network.deliverRequest(exchange);
}

export async function createBackup({ server, model, log }: Simulation): Promise<void> {
  await server.createBackup();
  model.assignedProjectIdsInBackup = new Set(model.assignedProjectIds);
  log.addEvent("createBackup", "");
}

/** A restore may lose a save that the server had and that its device has replaced with a newer one. */
async function removeUnrecoverableSaves(simulation: Simulation): Promise<void> {
  const { server, model } = simulation;
  const storedMarkers = new Set((await server.readState()).versions.map(getMarker));
  const replicas = simulation.readReplicas();
  for (const save of model.listRequiredSaves()) {
    const record = findReplica(replicas, save).recordsById.get(save.recordId);
    const isOnDevice =
      getMarker(record) === save.marker &&
      record.payload.deleted === (save.fields.deleted ?? record.payload.deleted);
    if (!isOnDevice && storedMarkers.has(save.marker)) model.removeRequiredSave(save);
  }
}

async function restoreBackup(simulation: Simulation): Promise<void> {
  const { server, network, model, log } = simulation;
  // The server is down for longer than any sync run lasts.
  do {
    for (const exchange of network.exchanges)
      network.failExchange(exchange, AxiosError.ERR_NETWORK);
    await simulation.advanceTime(1);
  } while (simulation.isSyncing());

  await removeUnrecoverableSaves(simulation);
  await server.restoreBackup();
  for (const projectId of model.assignedProjectIds) model.setAssigned(projectId, false);
  for (const projectId of model.assignedProjectIdsInBackup) model.setAssigned(projectId, true);
  model.hasRestoredBackup = true;
  log.addEvent("restoreBackup", "");
}

export const HOST_FAULTS: Record<string, Action> = {
  killDevice: { weight: 6, run: killDevice },
  fillDisk: { weight: 2, run: fillDisk },
  freeDisk: { weight: 25, run: freeDisk },
  goOffline: { weight: 2, run: (simulation, device) => setOnline(simulation, device, false) },
  goOnline: { weight: 15, run: (simulation, device) => setOnline(simulation, device, true) },
  skewClock: { weight: 3, run: skewClock },
  delayNetwork: { weight: 12, run: delayNetwork },
  deliverLateRequest: { weight: 8, run: deliverLateRequest },
};

export const BACKUP_FAULTS: Record<string, Action> = {
  createBackup: { weight: 2, run: createBackup },
  restoreBackup: { weight: 4, run: restoreBackup },
};
