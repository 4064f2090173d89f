import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import {
  SessionManager,
  type Account,
  type AccountStore,
  type ClientServices,
  type SyncStatus,
} from "@rodbook/client";
import { BoreLogRepository, RodRepository } from "@rodbook/client/bores";
import { ProjectRepository } from "@rodbook/client/projects";
import { FakeNetwork } from "@rodbook/dev/stand-ins/fake-network";
import {
  createNodeClientServices,
  openNodeDatabase,
} from "@rodbook/dev/stand-ins/node-client-services";
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from "axios";

export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: AxiosAdapter,
) => Promise<AxiosResponse>;

const openDevices = new Set<TestDevice>();

afterEach(() => {
  for (const device of openDevices) device.dispose();
});

/** A real client on real SQLite files, with a controllable network, clock and disk. */
export class TestDevice {
  readonly dataDirectory = mkdtempSync(join(tmpdir(), "rodbook-device-"));
  readonly network = new FakeNetwork();
  readonly services: ClientServices;
  session: SessionManager;
  clockOffsetMs = 0;
  /** While true, every statement that would store data fails as it does on a full disk. */
  isDiskFull = false;
  /** Replaces the transport of each JSON request. */
  interceptRequest: RequestInterceptor | null = null;
  private connections = [];

  constructor(apiUrl: string) {
    const nodeServices = createNodeClientServices(apiUrl, this.dataDirectory, this.network);
    const sendRequest = nodeServices.httpAdapter as AxiosAdapter;
    this.services = {
      ...nodeServices,
      httpAdapter: async (config) =>
        this.interceptRequest ? this.interceptRequest(config, sendRequest) : sendRequest(config),
      openDatabase: (fileName) => this.openConnection(fileName),
      getDeviceTimeMs: () => Date.now() + this.clockOffsetMs,
    };
    this.session = new SessionManager(this.services);
    openDevices.add(this);
  }

  get account(): Account {
    return this.session.getAccount();
  }

  get store(): AccountStore {
    return this.account.store;
  }

  get projects(): ProjectRepository {
    return new ProjectRepository(this.store);
  }

  get boreLogs(): BoreLogRepository {
    return new BoreLogRepository(this.store);
  }

  get rods(): RodRepository {
    return new RodRepository(this.store);
  }

  getSyncStatus(): SyncStatus {
    return this.account.sync.getStatus();
  }

  syncNow(): Promise<void> {
    return this.account.sync.syncNow();
  }

  /** Signs in and waits for the first sync. */
  async signIn(user: { username: string; password: string }): Promise<void> {
    await this.session.restoreSession();
    await this.session.signIn(user.username, user.password);
    await this.account.sync.requestSync();
  }

  /** Stops the client as a process kill would: nothing more is written or sent. */
  kill(): void {
    for (const connection of this.connections) connection.executeScript("PRAGMA query_only = ON");
    this.session.getAccount()?.close();
    this.session = new SessionManager(this.services);
  }

  async restart(): Promise<void> {
    this.kill();
    await this.session.restoreSession();
  }

  dispose(): void {
    this.kill();
    openDevices.delete(this);
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  private openConnection(fileName: string) {
    const connection = openNodeDatabase(join(this.dataDirectory, fileName));
    this.connections.push(connection);
    return {
      ...connection,
      runStatement: (sql, parameters) => {
        if (this.isDiskFull) throw new Error("database or disk is full");
        connection.runStatement(sql, parameters);
      },
    };
  }
}

export async function createSignedInDevice(
  apiUrl: string,
  user: { username: string; password: string },
): Promise<TestDevice> {
  const device = new TestDevice(apiUrl);
  await device.signIn(user);
  return device;
}
