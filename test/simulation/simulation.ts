import assert from "node:assert/strict";
import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { ApiError, isStorageFullError, WriteForbiddenError } from "@rodbook/client";
import { CopyNotPulledError, UnsentChangesError } from "@rodbook/client/shares";
import type { InstalledClock } from "@sinonjs/fake-timers";

import { installDeterministicGlobals } from "./deterministic-globals";
import { ProcessKilledError } from "./device-process";
import type { EventLog } from "./event-log";
import { Model } from "./model";
import { Random } from "./random";
import { SimulatedDevice, type Replica } from "./simulated-device";
import { SimulatedNetwork } from "./simulated-network";
import type { SimulatedServer } from "./simulated-server";

/** A user's operation or a fault. It logs an event if, and only if, it takes effect. */
export interface Action {
  weight: number;
  run(simulation: Simulation, device: SimulatedDevice): unknown;
}

const EXPECTED_ERROR_TYPES = [
  ProcessKilledError,
  ApiError,
  WriteForbiddenError,
  CopyNotPulledError,
  UnsentChangesError,
];
const MAX_DELIVERIES_PER_DRAIN = 1_000;

/** The state of one seed. Nothing in it runs unless the caller advances the clock or the network. */
export class Simulation {
  readonly random: Random;
  readonly model = new Model();
  readonly network: SimulatedNetwork;
  readonly userIds: string[];
  readonly devices: SimulatedDevice[];
  readonly shareTokens: string[] = [];

  private readonly clock: InstalledClock;
  private readonly unexpectedErrors: unknown[] = [];

  constructor(
    seed: number,
    readonly server: SimulatedServer,
    readonly dataDirectory: string,
    readonly log: EventLog,
  ) {
    this.random = new Random(seed);
    this.clock = installDeterministicGlobals(this.random);
    this.network = new SimulatedNetwork(server, log);
    this.userIds = [this.random.generateUuid(), this.random.generateUuid()];
    this.devices = [
      new SimulatedDevice(this, "phone-1", [this.userIds[0]]),
      new SimulatedDevice(this, "phone-2", [this.userIds[1]]),
      new SimulatedDevice(this, "shared-phone", this.userIds),
    ];
    process.on("unhandledRejection", this.reportUncaughtError);
  }

  /** Fails the seed unless `error` is one that an injected fault or a refusal explains. */
  readonly reportError = (error: unknown): void => {
    const isExpected =
      isStorageFullError(error) || EXPECTED_ERROR_TYPES.some((type) => error instanceof type);
    if (!isExpected) this.unexpectedErrors.push(error);
  };

  private readonly reportUncaughtError = (error: unknown): void => {
    if (!(error instanceof ProcessKilledError)) this.unexpectedErrors.push(error);
  };

  /** Fires the timers that are due, restarts killed devices, and runs each client until it waits. */
  async advanceTime(durationMs: number): Promise<void> {
    await flushMicrotasks();
    try {
      this.clock.tick(durationMs);
    } catch (error) {
      this.reportUncaughtError(error);
    }
    await flushMicrotasks();
    for (const device of this.devices) {
      while (device.process.isKilled) {
        device.restartProcess();
        await flushMicrotasks();
      }
    }
    if (this.unexpectedErrors.length > 0) throw this.unexpectedErrors[0];
  }

  /** Delivers requests and replies, without faults, until every client is idle. */
  async drainNetwork(): Promise<void> {
    for (let deliveryCount = 0; deliveryCount < MAX_DELIVERIES_PER_DRAIN; deliveryCount++) {
      await this.advanceTime(1);
      const [exchange] = this.network.exchanges;
      if (exchange) await this.network.advanceExchange(exchange);
      else if (!this.isSyncing()) return;
    }
    assert.fail(`A client is still syncing after ${MAX_DELIVERIES_PER_DRAIN} deliveries`);
  }

  isSyncing(): boolean {
    return this.devices.some((device) => device.account?.sync.getStatus().isSyncing);
  }

  readReplicas(): Replica[] {
    return this.devices.flatMap((device) =>
      device.userIds.map((userId) => device.readReplica(userId)),
    );
  }

  async dispose(): Promise<void> {
    for (const device of this.devices) device.dispose();
    await flushMicrotasks();
    process.off("unhandledRejection", this.reportUncaughtError);
    this.clock.uninstall();
  }
}
