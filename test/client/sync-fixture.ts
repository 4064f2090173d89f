import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { AxiosError } from "axios";

import { startFakeServer } from "../fake-server";
import { createBoreFixture } from "../support/bore-fixture";
import {
  createSignedInDevice,
  type RequestInterceptor,
  type TestDevice,
} from "../support/test-device";

const openServers = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const server of openServers.splice(0)) await server.close();
});

/** Starts a fake server and one device with a synced bore that holds a rod for each of `depthsIn`. */
export async function createSyncFixture({ depthsIn = [] } = {}) {
  const server = await startFakeServer();
  openServers.push(server);
  const user = server.addUser();
  const device = await createSignedInDevice(server.url, user);
  const bore = createBoreFixture(device, { depthsIn });
  await device.syncNow();

  return {
    server,
    user,
    device,
    ...bore,
    appendRod: (depthIn) => device.rods.appendRod(bore.boreLogId, { depthIn }).id,
    countRequests: (path) => server.requests.filter((request) => request.path === path).length,
    addTeammate: async () => {
      const teammate = server.addUser({ companyId: user.companyId });
      server.assignProject(bore.projectId, teammate.id);
      return { teammate, teammateDevice: await createSignedInDevice(server.url, teammate) };
    },
  };
}

/** Replaces timeouts, intervals and the date. Sockets keep working. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
}

/** Advances the fake timers, and lets each sync that they start finish. */
export async function advanceSeconds(device: TestDevice, secondCount: number): Promise<void> {
  for (let second = 0; second < secondCount; second++) {
    jest.advanceTimersByTime(1_000);
    do await yieldToEventLoop();
    while (device.account?.sync.getStatus().isSyncing);
  }
}

/** Applies `interceptor` to the requests for `path` and sends the others unchanged. */
export function interceptPath(path: string, interceptor: RequestInterceptor): RequestInterceptor {
  return (config, sendRequest) =>
    config.url === path ? interceptor(config, sendRequest) : sendRequest(config);
}

export async function failWithTimeout(): Promise<never> {
  throw new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT);
}

export const dropReply: RequestInterceptor = (config, sendRequest) =>
  sendRequest(config).then(failWithTimeout);

export function replyWith(status: number, data: string): RequestInterceptor {
  return async (config) => ({ status, statusText: "", headers: {}, config, data });
}

/** Runs `action` once, after the server answers a request for `path` and before the device reads it. */
export function runDuringRequest(device: TestDevice, path: string, action: () => unknown): void {
  device.interceptRequest = interceptPath(path, async (config, sendRequest) => {
    device.interceptRequest = null;
    const response = await sendRequest(config);
    await action();
    return response;
  });
}
