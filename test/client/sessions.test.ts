import { createSignedInDevice, TestDevice } from "../support/test-device";
import {
  advanceSeconds,
  createSyncFixture,
  dropReply,
  installFakeTimers,
  interceptPath,
  runDuringRequest,
} from "./sync-fixture";

describe("when a user signs out with unsent work and a pull in flight", () => {
  async function switchUserDuringPull() {
    const fixture = await createSyncFixture();
    const { server, user, device, boreLogId, appendRod } = fixture;
    const otherDevice = await createSignedInDevice(server.url, user);
    otherDevice.rods.appendRod(boreLogId, { depthIn: 12 });
    await otherDevice.syncNow();
    runDuringRequest(device, "/sync/pull", async () => {
      appendRod(30);
      await device.session.signOut();
      await device.signIn(server.addUser({ companyId: user.companyId }));
    });
    await device.syncNow();
    await device.syncNow();
    return fixture;
  }

  test("the next user sees none of it", async () => {
    const { device } = await switchUserDuringPull();

    expect(device.store.database.selectRows("SELECT id FROM records")).toEqual([]);
  });

  test("the next user sends none of it", async () => {
    const { server } = await switchUserDuringPull();

    expect(JSON.stringify(server.requests)).not.toContain('"depthIn":30');
  });

  test("it syncs when its author returns", async () => {
    const { server, user, device } = await switchUserDuringPull();

    await device.session.signOut();
    await device.signIn(user);

    expect(server.listRecords("rod")).toMatchObject([{ depthIn: 12 }, { depthIn: 30 }]);
  });
});

test("an expired session token is refreshed once", async () => {
  const { server, user, device, appendRod, countRequests } = await createSyncFixture();
  server.expireSessionTokens(user.id);
  appendRod(30);

  await device.syncNow();

  expect([countRequests("/auth/refresh"), device.getSyncStatus().pendingCount]).toEqual([1, 0]);
});

test("after a lost refresh reply and 8 hours offline, sync resumes with no password", async () => {
  installFakeTimers();
  const { server, user, device, appendRod } = await createSyncFixture();
  server.expireSessionTokens(user.id);
  device.interceptRequest = interceptPath("/auth/refresh", dropReply);
  appendRod(30);
  await device.syncNow();
  device.interceptRequest = null;
  device.network.setOnline(false);
  await advanceSeconds(device, 8 * 3_600);

  device.network.setOnline(true);
  await advanceSeconds(device, 1);

  expect(server.listRecords("rod")).toHaveLength(1);
});

test("a refused refresh asks for sign-in and keeps the unsent work", async () => {
  const { server, user, device, appendRod } = await createSyncFixture();
  server.expireSessionTokens(user.id);
  server.expireRefreshTokens(user.id);
  appendRod(30);

  await device.syncNow();

  expect(device.session.getState().status).toBe("expired");
  expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test("a disabled account cannot reopen its data by restarting offline", async () => {
  const { server, user, device } = await createSyncFixture();
  server.disableUser(user.id);
  await device.syncNow();

  device.network.setOnline(false);
  await device.restart();

  expect(device.session.getAccount()).toBeNull();
});

test("a secure storage read error is not a sign-out", async () => {
  const { device } = await createSyncFixture();
  jest
    .spyOn(device.services.tokenStore, "read")
    .mockRejectedValueOnce(new Error("Keychain is locked"));
  await device.restart();
  expect(device.session.getState().status).toBe("failed");

  await device.session.restoreSession();

  expect(device.session.getState().status).toBe("signedIn");
});

test("tokens that outlive a reinstall sign nobody in", async () => {
  const { server, device } = await createSyncFixture();
  const reinstalledDevice = new TestDevice(server.url);
  await reinstalledDevice.services.tokenStore.write(await device.services.tokenStore.read());

  await reinstalledDevice.session.restoreSession();

  expect(reinstalledDevice.session.getState().status).toBe("signedOut");
});

test("signing out offline erases the tokens", async () => {
  const { device } = await createSyncFixture();
  device.network.setOnline(false);

  await device.session.signOut();

  expect(await device.services.tokenStore.read()).toBeNull();
});
