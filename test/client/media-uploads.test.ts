import { cpSync, rmSync } from "node:fs";

import { FailedChangeRepository } from "@rodbook/client";

import { startFakeServer } from "../fake-server";
import {
  addPhoto,
  addPhotos,
  createPhotoParent,
  listMediaFileNames,
  listPhotoBytes,
  listPhotoStates,
} from "../support/photo-fixture";
import { createSignedInDevice, TestDevice } from "../support/test-device";

let server, user, device, parent;

beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = server.addUser();
  device = await createSignedInDevice(server.url, user);
  parent = createPhotoParent(device);
  await device.syncNow();
});

const failUpload = async () => {
  throw new Error("Connection reset");
};
const stallUpload = () => new Promise(() => {});

async function syncRepeatedly(syncedDevice, count) {
  for (let index = 0; index < count; index += 1) await syncedDevice.syncWithMedia();
}

async function downloadPhotoBytes() {
  const secondDevice = await createSignedInDevice(server.url, user);
  await secondDevice.syncWithMedia();
  return listPhotoBytes(secondDevice, parent);
}

function listFailedChanges({ store }) {
  return new FailedChangeRepository(store).listFailedChanges(10);
}

test("uploads a photo after its record", async () => {
  const { bytes } = await addPhoto(device, parent);

  await device.syncWithMedia();

  expect(listPhotoStates(device, parent)).toEqual(["uploaded"]);
  expect(await downloadPhotoBytes()).toEqual([bytes]);
});

test("counts an unsent photo as one change", async () => {
  await addPhoto(device, parent);

  expect(device.getSyncStatus().pendingCount).toBe(1);
  expect(device.projects.listProjects()).toMatchObject([{ pendingCount: 1 }]);
});

test("keeps counting a photo whose record is sent and whose bytes are not", async () => {
  await addPhoto(device, parent);
  device.interceptUpload = stallUpload;

  await device.syncNow();

  expect(device.getSyncStatus().pendingCount).toBe(1);
  expect(device.projects.listProjects()).toMatchObject([{ pendingCount: 1 }]);
});

test("sends a rod while every upload is stalled", async () => {
  await addPhotos(device, parent, 5);
  device.interceptUpload = stallUpload;
  await device.syncNow();

  const rod = device.rods.appendRod(parent.parentId, { depthIn: 54, pitchPct: -2 });
  await device.account.sync.requestSync();

  expect(server.getRecord(rod.id)).toMatchObject({ depthIn: 54 });
});

test("makes no attempt while offline", async () => {
  await addPhoto(device, parent);
  device.interceptUpload = jest.fn(failUpload);
  await device.syncWithMedia();

  device.network.setOnline(false);
  await device.syncWithMedia();

  expect(device.interceptUpload).toHaveBeenCalledTimes(1);
});

test("retries without a backoff when the device reconnects", async () => {
  await addPhoto(device, parent);
  device.interceptUpload = failUpload;
  await device.syncWithMedia();
  device.interceptUpload = null;
  device.network.isOnline = false;
  await device.account.sync.checkConnection();

  device.network.isOnline = true;
  await device.account.sync.checkConnection();
  await device.account.sync.media.waitUntilIdle();

  expect(listPhotoStates(device, parent)).toEqual(["uploaded"]);
});

test.each([
  [4, "pending"],
  [5, "failed"],
])("after %i failed attempts, the photo is %s", async (attemptCount, expectedState) => {
  await addPhoto(device, parent);
  device.interceptUpload = failUpload;

  await syncRepeatedly(device, attemptCount);

  expect(listPhotoStates(device, parent)).toEqual([expectedState]);
});

describe("a failed upload", () => {
  let photo;
  beforeEach(async () => {
    photo = await addPhoto(device, parent);
    device.interceptUpload = failUpload;
    await syncRepeatedly(device, 5);
  });

  test("is a failed change", () => {
    expect(device.getSyncStatus().failedCount).toBe(1);
    expect(listFailedChanges(device)).toMatchObject([
      { id: photo.id, entity: "photo", rejectionCode: null },
    ]);
  });

  test("is still retried", async () => {
    device.interceptUpload = null;

    await device.syncWithMedia();

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test("is pending again after a manual retry", () => {
    new FailedChangeRepository(device.store).retryChanges([photo.id]);

    expect(listPhotoStates(device, parent)).toEqual(["pending"]);
  });

  test("cannot be discarded", () => {
    new FailedChangeRepository(device.store).discardChange(photo.id);

    expect(listPhotoStates(device, parent)).toEqual(["failed"]);
  });
});

test.each([
  ["a 200 page", { status: 200, body: "<html>Sign in to Wi-Fi</html>" }],
  ["an empty 200", { status: 200, body: "" }],
  ["a 200 for another key", { status: 200, body: '{"key":"other","sizeBytes":2000}' }],
  ["a 401 page", { status: 401, body: "<html>Proxy sign-in</html>" }],
])("stays pending and signed in after %s", async (_name, reply) => {
  await addPhoto(device, parent);
  device.interceptUpload = async () => reply;

  await device.syncWithMedia();

  expect(listPhotoStates(device, parent)).toEqual(["pending"]);
  expect(device.session.getState().status).toBe("signedIn");
});

test("refreshes a session token that expires before the upload", async () => {
  await addPhoto(device, parent);
  device.interceptUpload = (request, sendRequest) => {
    device.interceptUpload = null;
    server.expireSessionTokens(user.id);
    return sendRequest(request);
  };

  await device.syncWithMedia();

  expect(listPhotoStates(device, parent)).toEqual(["uploaded"]);
});

test("uploads a deleted photo, so that another device can restore it", async () => {
  const photo = await addPhoto(device, parent);
  device.photos.deletePhoto(photo.id);
  await device.syncWithMedia();
  const secondDevice = await createSignedInDevice(server.url, user);

  secondDevice.photos.restorePhoto(photo.id);
  await secondDevice.syncWithMedia();

  expect(listPhotoBytes(secondDevice, parent)).toEqual([photo.bytes]);
});

test("resumes an upload that a kill interrupted", async () => {
  const { bytes } = await addPhoto(device, parent);
  device.interceptUpload = stallUpload;
  await device.syncNow();

  device.interceptUpload = null;
  await device.restart();
  await device.syncWithMedia();

  expect(await downloadPhotoBytes()).toEqual([bytes]);
});

test("shows and uploads pending photos after the app's root directory moves", async () => {
  const { bytes } = await addPhoto(device, parent);
  device.kill();
  const movedDevice = new TestDevice(server.url);
  cpSync(device.dataDirectory, movedDevice.dataDirectory, { recursive: true });
  rmSync(device.dataDirectory, { recursive: true });

  await movedDevice.signIn(user);
  await movedDevice.syncWithMedia();

  expect(listPhotoBytes(movedDevice, parent)).toEqual([bytes]);
  expect(await downloadPhotoBytes()).toEqual([bytes]);
});

test("keeps a pending photo through another user's session on the device", async () => {
  const { bytes } = await addPhoto(device, parent);
  await device.session.signOut();
  await device.signIn(server.addUser());
  expect(await listMediaFileNames(device)).toEqual([]);
  await device.session.signOut();

  await device.signIn(user);
  await device.syncWithMedia();

  expect(await downloadPhotoBytes()).toEqual([bytes]);
});

describe("a photo whose file is gone", () => {
  let lostPhoto;
  beforeEach(async () => {
    [lostPhoto] = await addPhotos(device, parent, 2);
    await device.services.fileStore.deleteFile(device.store.media.getPath(lostPhoto.id));
    await syncRepeatedly(device, 5);
  });

  test("does not block the next photo", () => {
    expect(listPhotoStates(device, parent)).toEqual(["failed", "uploaded"]);
  });

  test("fails with its reason", () => {
    expect(listFailedChanges(device)).toMatchObject([{ rejectionCode: "file_damaged" }]);
  });

  test("leaves the badge when it is discarded", () => {
    new FailedChangeRepository(device.store).discardChange(lostPhoto.id);

    expect(device.getSyncStatus().pendingCount).toBe(0);
  });
});

describe("a member who is unassigned", () => {
  let member, memberDevice;
  beforeEach(async () => {
    member = server.addUser({ companyId: user.companyId });
    server.assignProject(parent.projectId, member.id);
    memberDevice = await createSignedInDevice(server.url, member);
    await addPhoto(memberDevice, parent);
  });

  test("keeps the project, with the reason, while an upload is refused", async () => {
    memberDevice.interceptUpload = (request, sendRequest) => {
      server.unassignProject(parent.projectId, member.id);
      return sendRequest(request);
    };

    await syncRepeatedly(memberDevice, 5);

    expect(memberDevice.projects.listProjects()).toMatchObject([
      { role: "unassigned", pendingCount: 1 },
    ]);
    expect(listFailedChanges(memberDevice)).toMatchObject([{ rejectionCode: "forbidden" }]);
  });

  test("has nothing left to send after discarding the rejected photo", async () => {
    server.unassignProject(parent.projectId, member.id);
    await memberDevice.syncWithMedia();

    new FailedChangeRepository(memberDevice.store).discardChange(
      listFailedChanges(memberDevice)[0].id,
    );

    expect(memberDevice.getSyncStatus().pendingCount).toBe(0);
  });
});
