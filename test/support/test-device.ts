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
import type { MediaRequest } from "@rodbook/client/media";
import { PhotoRepository } from "@rodbook/client/photos";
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

type SendMediaRequest = (request: MediaRequest) => Promise<{ status: number; body?: string }>;

export type MediaInterceptor = (
  request: MediaRequest,
  sendRequest: SendMediaRequest,
) => ReturnType<SendMediaRequest>;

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
  /** While true, every statement and file write fails as it does on a full disk. */
  isDiskFull = false;
  /** Replaces the transport of each JSON request. */
  interceptRequest: RequestInterceptor | null = null;
  interceptUpload: MediaInterceptor | null = null;
  interceptDownload: MediaInterceptor | null = null;
  private connections = [];

  constructor(apiUrl: string) {
    const nodeServices = createNodeClientServices(apiUrl, this.dataDirectory, this.network);
    const sendRequest = nodeServices.httpAdapter as AxiosAdapter;
    const { fileStore } = nodeServices;
    const { uploadFile, downloadFile } = nodeServices.mediaTransport;
    this.services = {
      ...nodeServices,
      httpAdapter: async (config) =>
        this.interceptRequest ? this.interceptRequest(config, sendRequest) : sendRequest(config),
      openDatabase: (fileName) => this.openConnection(fileName),
      fileStore: {
        ...fileStore,
        writeBytes: this.requireDiskSpace(fileStore.writeBytes),
        copyFile: this.requireDiskSpace(fileStore.copyFile),
      },
      mediaTransport: {
        uploadFile: (request) => this.interceptUpload?.(request, uploadFile) ?? uploadFile(request),
        downloadFile: this.requireDiskSpace(
          (request) => this.interceptDownload?.(request, downloadFile) ?? downloadFile(request),
        ),
      },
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

  get photos(): PhotoRepository {
    return new PhotoRepository(this.store);
  }

  getSyncStatus(): SyncStatus {
    return this.account.sync.getStatus();
  }

  syncNow(): Promise<void> {
    return this.account.sync.syncNow();
  }

  /** Syncs records, then waits until each upload and download has had one attempt. */
  async syncWithMedia(): Promise<void> {
    await this.account.sync.media.waitUntilIdle();
    await this.syncNow();
    await this.account.sync.media.waitUntilIdle();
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
    rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  private requireDiskSpace(writeFile) {
    return async (...parameters) => {
      if (this.isDiskFull) throw new Error("ENOSPC: no space left on device");
      return writeFile(...parameters);
    };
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
