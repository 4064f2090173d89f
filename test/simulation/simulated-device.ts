import { mkdtempSync, rmSync } from "node:fs";
import { join } from "node:path";

import { Emitter, SessionManager, type Account, type ClientServices } from "@rodbook/client";
import type { SyncRecord } from "@rodbook/domain";
import { AxiosError } from "axios";
import SqliteDatabase from "better-sqlite3";

import { createHttpAdapter, createMediaTransport } from "./client-transports";
import { DeviceProcess, type DeviceStorage } from "./device-process";
import type { Save } from "./model";
import type { Simulation } from "./simulation";

/** What one device stores for one user. */
export interface Replica {
  deviceName: string;
  userId: string;
  recordsById: Map<string, SyncRecord>;
  /** The outbox items and the unfinished uploads. */
  unsentChanges: { recordId: string; rejectionCode: string | null }[];
  /** The edits that the app reports as overwritten. */
  conflicts: SyncRecord[];
  readMediaBytes(recordId: string): Uint8Array | undefined;
}

export function findReplica(replicas: Replica[], save: Save): Replica {
  return replicas.find(
    ({ deviceName, userId }) => deviceName === save.deviceName && userId === save.userId,
  );
}

/** The real client, with its real triggers and backoff, on SQLite files. */
export class SimulatedDevice {
  readonly storage: DeviceStorage;
  process: DeviceProcess;
  session: SessionManager;
  readonly networkEvents = new Emitter();
  isOnline = true;
  clockOffsetMs = 0;
  /** Injected ahead of the storage write that follows `remainingWriteCount` others. */
  scheduledFault: { remainingWriteCount: number; inject(): void } | null = null;

  constructor(
    private readonly simulation: Simulation,
    readonly name: string,
    /** The users who sign in on this device. */
    readonly userIds: string[],
  ) {
    this.storage = {
      databaseDirectory: mkdtempSync(join(simulation.dataDirectory, "device-")),
      filesByPath: new Map(),
      serializedTokens: null,
      isFull: false,
    };
    this.startProcess();
  }

  get account(): Account | null {
    return this.session.getAccount();
  }

  restartProcess(): void {
    this.stopProcess();
    this.startProcess();
  }

  dispose(): void {
    this.stopProcess();
    rmSync(this.storage.databaseDirectory, { recursive: true });
  }

  /** Reads the committed data through its own connection, whoever is signed in. */
  readReplica(userId: string): Replica {
    const { databaseDirectory, filesByPath } = this.storage;
    const database = new SqliteDatabase(join(databaseDirectory, `account-${userId}.db`));
    const selectRecords = (source) =>
      database
        .prepare(`SELECT entity, payload FROM ${source}`)
        .all()
        .map(({ entity, payload }) => ({ entity, payload: JSON.parse(payload) }));
    const records = selectRecords("records");
    const conflicts = selectRecords("own_edits WHERE is_overwritten");
    const unsentChanges = database
      .prepare(
        `SELECT record_id AS recordId, rejection_code AS rejectionCode FROM outbox
         UNION ALL SELECT id, rejection_code FROM waiting_uploads`,
      )
      .all();
    database.close();
    return {
      deviceName: this.name,
      userId,
      recordsById: new Map(records.map((record) => [record.payload.id, record])),
      conflicts,
      unsentChanges,
      readMediaBytes: (recordId) => filesByPath.get(`media/${userId}/${recordId}`),
    };
  }

  private stopProcess(): void {
    this.process.kill();
    this.account?.close();
  }

  private startProcess(): void {
    this.process = new DeviceProcess(this.storage, () => this.injectScheduledFault());
    const session = new SessionManager(this.createServices(this.process));
    session.changes.subscribe(() => {
      const state = session.getState();
      if (state.status === "failed") this.simulation.reportError(state.error);
      session.getAccount()?.sync.failures.subscribe(this.simulation.reportError);
    });
    this.session = session;
    void session.restoreSession();
  }

  private injectScheduledFault(): void {
    const fault = this.scheduledFault;
    if (!fault) return;
    fault.remainingWriteCount -= 1;
    if (fault.remainingWriteCount >= 0) return;
    this.scheduledFault = null;
    fault.inject();
  }

  private createServices(process: DeviceProcess): ClientServices {
    const { network, random } = this.simulation;
    const fileStore = process.createFileStore();
    const sendRequest = async (request, signal) => {
      process.assertAlive();
      if (!this.isOnline) throw new AxiosError("The device is offline", AxiosError.ERR_NETWORK);
      return network.sendRequest(this.name, request, signal);
    };
    return {
      apiUrl: "",
      httpAdapter: createHttpAdapter(sendRequest),
      mediaTransport: createMediaTransport(sendRequest, fileStore),
      openDatabase: (fileName) => process.openDatabase(fileName),
      fileStore,
      tokenStore: process.createTokenStore(),
      networkMonitor: {
        isConnected: async () => this.isOnline,
        subscribe: this.networkEvents.subscribe,
      },
      generateId: () => random.generateUuid(),
      getDeviceTimeMs: () => Date.now() + this.clockOffsetMs,
    };
  }
}
