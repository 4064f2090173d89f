import {
  CopyNotPulledError,
  ReceivedShares,
  ShareLinks,
  UnsentChangesError,
} from "@rodbook/client/shares";
import { findShareToken } from "@rodbook/domain";

import { startFakeServer, type FakeServer } from "../fake-server";
import { createBoreFixture } from "../support/bore-fixture";
import { dropNextCloneReply } from "../support/share-fixture";
import { createSignedInDevice } from "../support/test-device";
import { writeUnvalidated } from "../support/unvalidated-write";

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer();
});

afterEach(() => server.close());

async function createOwnerFixture() {
  const user = server.addUser();
  const device = await createSignedInDevice(server.url, user);
  return {
    user,
    device,
    shareLinks: new ShareLinks(device.account),
    ...createBoreFixture(device, { depthsIn: [30] }),
  };
}

describe("creating a link", () => {
  test("pushes the waiting changes first, also during a backoff", async () => {
    const { device, shareLinks, projectId } = await createOwnerFixture();
    server.setMode("refusing");
    await device.syncNow();
    server.setMode("normal");

    await shareLinks.createLink(projectId);

    expect(server.listRecords("rod")).toHaveLength(1);
  });

  test("fails if the server refuses the push", async () => {
    const { shareLinks, projectId } = await createOwnerFixture();
    server.setMode("refusing");

    await expect(shareLinks.createLink(projectId)).rejects.toThrow(UnsentChangesError);
  });

  test("succeeds despite a rejected change, which it counts", async () => {
    const { device, shareLinks, projectId, rodIds } = await createOwnerFixture();
    writeUnvalidated(device, "rod", rodIds[0], { depthIn: 1201 });

    await shareLinks.createLink(projectId);

    expect(shareLinks.countUnsent(projectId).rejectedChangeCount).toBe(1);
  });
});

describe("listing links", () => {
  test("returns none for a project that is not pushed yet", async () => {
    const { shareLinks, projectId } = await createOwnerFixture();

    expect(await shareLinks.listLinks(projectId)).toEqual([]);
  });

  test("returns the URL after a restart", async () => {
    const { device, shareLinks, projectId } = await createOwnerFixture();
    const link = await shareLinks.createLink(projectId);

    await device.restart();

    expect(await new ShareLinks(device.account).listLinks(projectId)).toEqual([link]);
  });

  test("returns no URL on another device", async () => {
    const { user, shareLinks, projectId } = await createOwnerFixture();
    const link = await shareLinks.createLink(projectId);

    const { account } = await createSignedInDevice(server.url, user);

    expect(await new ShareLinks(account).listLinks(projectId)).toEqual([{ ...link, url: null }]);
  });
});

describe("adding a copy", () => {
  async function createRecipientFixture() {
    const { user, shareLinks, projectId } = await createOwnerFixture();
    const token = findShareToken((await shareLinks.createLink(projectId)).url);
    const device = await createSignedInDevice(
      server.url,
      server.addUser({ companyId: user.companyId }),
    );
    return { device, addCopy: () => new ReceivedShares(device.account).addCopy(token) };
  }

  test("makes one copy across a lost reply and a kill", async () => {
    const { device, addCopy } = await createRecipientFixture();
    dropNextCloneReply(device);
    await expect(addCopy()).rejects.toMatchObject({ kind: "network" });
    await device.restart();

    const copyId = await addCopy();

    expect(device.projects.listProjects().map(({ id }) => id)).toEqual([copyId]);
  });

  test("makes no copy if its id cannot be stored", async () => {
    const { device, addCopy } = await createRecipientFixture();
    device.isDiskFull = true;

    await expect(addCopy()).rejects.toThrow("disk is full");

    expect(server.listRecords("project")).toHaveLength(1);
  });

  test("reports a copy that was made but not pulled", async () => {
    const { device, addCopy } = await createRecipientFixture();
    device.interceptRequest = (config, sendRequest) =>
      config.url === "/sync/pull"
        ? Promise.reject(new Error("Connection reset"))
        : sendRequest(config);

    await expect(addCopy()).rejects.toThrow(CopyNotPulledError);
  });

  test("makes a new copy after the first is deleted", async () => {
    const { device, addCopy } = await createRecipientFixture();
    device.projects.deleteProject(await addCopy());

    const copyId = await addCopy();

    expect(device.projects.listProjects().map(({ id }) => id)).toEqual([copyId]);
  });
});
