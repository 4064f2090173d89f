import { randomBytes, randomUUID } from "node:crypto";

import {
  addPhoto,
  addPhotos,
  createPhotoParent,
  listMediaFileNames,
  listPhotoBytes,
  listPhotoStates,
} from "../support/photo-fixture";
import {
  assignTestProject,
  createTestUser,
  expireSessionTokens,
  getTestServerUrl,
  unassignTestProject,
} from "../support/server";
import { createSignedInDevice } from "../support/test-device";

let ownerDevice, member, memberDevice, parent;

beforeEach(async () => {
  const owner = await createTestUser();
  member = await createTestUser({ companyId: owner.companyId });
  ownerDevice = await createSignedInDevice(getTestServerUrl(), owner);
  parent = createPhotoParent(ownerDevice);
  await ownerDevice.syncNow();
  await assignTestProject(parent.projectId, member.id);
  memberDevice = await createSignedInDevice(getTestServerUrl(), member);
});

async function uploadPhoto(bytes?: Buffer) {
  const photo = await addPhoto(ownerDevice, parent, bytes);
  await ownerDevice.syncWithMedia();
  return photo;
}

test("a teammate has the same bytes later with no signal", async () => {
  const { bytes } = await uploadPhoto();
  await memberDevice.syncWithMedia();

  memberDevice.network.setOnline(false);
  await memberDevice.restart();

  expect(listPhotoBytes(memberDevice, parent)).toEqual([bytes]);
});

describe("when one of ten uploads is cut short", () => {
  let photos;
  beforeEach(async () => {
    photos = [
      await addPhoto(ownerDevice, parent, randomBytes(300_000)),
      ...(await addPhotos(ownerDevice, parent, 9)),
    ];
    ownerDevice.interceptUpload = (request, sendRequest) => {
      const controller = new AbortController();
      const onProgress = (sentBytes) => sentBytes > 150_000 && controller.abort();
      return sendRequest({ ...request, signal: controller.signal, onProgress });
    };
    await ownerDevice.syncWithMedia();
    await memberDevice.syncWithMedia();
  });

  test("that one stays pending", () => {
    expect(listPhotoStates(ownerDevice, parent)).toEqual(["pending", ...Array(9).fill("uploaded")]);
  });

  test("that one is absent for a teammate, whose sync reports no problem", () => {
    expect(listPhotoStates(memberDevice, parent)).toEqual(["absent", ...Array(9).fill("uploaded")]);
    expect(memberDevice.getSyncStatus()).toMatchObject({ pendingCount: 0, problem: null });
  });

  test("all ten match byte for byte in the end", async () => {
    ownerDevice.interceptUpload = null;

    await ownerDevice.syncWithMedia();
    await memberDevice.syncWithMedia();

    expect(listPhotoBytes(memberDevice, parent).map((bytes) => bytes.toString("base64"))).toEqual(
      photos.map(({ bytes }) => bytes.toString("base64")),
    );
  });
});

test.each([
  ["a proxy's page", () => Buffer.from("<html>Sign in to Wi-Fi</html>")],
  ["a short body", (bytes) => bytes.subarray(0, -1)],
])("stores nothing of %s with status 200", async (_name, buildBody) => {
  const { bytes } = await uploadPhoto();
  memberDevice.interceptDownload = async ({ path }) => {
    await memberDevice.services.fileStore.writeBytes(path, buildBody(bytes));
    return { status: 200 };
  };

  await memberDevice.syncWithMedia();

  expect(listPhotoStates(memberDevice, parent)).toEqual(["absent"]);
  expect(await listMediaFileNames(memberDevice)).toEqual([]);
});

test("refreshes a session token that expires before the download", async () => {
  const { bytes } = await uploadPhoto();
  memberDevice.interceptDownload = async (request, sendRequest) => {
    memberDevice.interceptDownload = null;
    await expireSessionTokens(member.id);
    return sendRequest(request);
  };

  await memberDevice.syncWithMedia();

  expect(listPhotoBytes(memberDevice, parent)).toEqual([bytes]);
});

test("stays signed in when a proxy answers downloads with 401", async () => {
  await uploadPhoto();
  memberDevice.interceptDownload = async () => ({ status: 401 });

  await memberDevice.syncWithMedia();

  expect(memberDevice.session.getState().status).toBe("signedIn");
});

test("reports a download's progress, then clears it", async () => {
  const { id } = await uploadPhoto(randomBytes(500_000));
  const { progress } = memberDevice.store.media;
  const fractions = [];
  progress.changes.subscribe(() => fractions.push(progress.getFraction(id)));

  await memberDevice.syncWithMedia();

  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.slice(-2)).toEqual([1, null]);
});

describe("when the disk fills during a download", () => {
  let photo;
  beforeEach(async () => {
    photo = await uploadPhoto();
    memberDevice.interceptDownload = async ({ path }) => {
      await memberDevice.services.fileStore.writeBytes(path, photo.bytes.subarray(0, 100));
      throw new Error("Unable to download a file: write failed: ENOSPC (No space left on device)");
    };
    await memberDevice.syncWithMedia();
  });

  test("the sync status says so", () => {
    expect(memberDevice.getSyncStatus().problem).toBe("storageFull");
  });

  test("no partial file is left", async () => {
    expect(await listMediaFileNames(memberDevice)).toEqual([]);
  });

  test("the photo arrives once there is space", async () => {
    memberDevice.interceptDownload = null;

    await memberDevice.syncWithMedia();

    expect(listPhotoBytes(memberDevice, parent)).toEqual([photo.bytes]);
    expect(memberDevice.getSyncStatus().problem).toBeNull();
  });
});

test.each([
  ["the photo is deleted", (photo) => ownerDevice.photos.deletePhoto(photo.id)],
  ["its bore is deleted", () => ownerDevice.boreLogs.deleteBoreLog(parent.parentId)],
  ["its project is deleted", () => ownerDevice.projects.deleteProject(parent.projectId)],
  ["the user is unassigned", () => unassignTestProject(parent.projectId, member.id)],
])("stops requesting a photo after %s", async (_name, hidePhoto) => {
  const photo = await uploadPhoto();
  memberDevice.interceptDownload = jest.fn(async () => ({ status: 503 }));
  await memberDevice.syncWithMedia();
  await hidePhoto(photo);
  await ownerDevice.syncNow();
  await memberDevice.syncWithMedia();
  memberDevice.interceptDownload.mockClear();

  await memberDevice.syncWithMedia();

  expect(memberDevice.interceptDownload).not.toHaveBeenCalled();
});

test("downloads a file again that the device has lost", async () => {
  const { id, bytes } = await uploadPhoto();
  await ownerDevice.services.fileStore.deleteFile(ownerDevice.store.media.getPath(id));

  await ownerDevice.store.media.reconcileFiles();
  await ownerDevice.syncWithMedia();

  expect(listPhotoBytes(ownerDevice, parent)).toEqual([bytes]);
});

test.each(["%PDF-1.7", ""])("transfers a project's file with the content %j", async (content) => {
  const { media, records, userId } = ownerDevice.store;
  const stagedFile = await media.stageBytes(Buffer.from(content));
  records.createRecord("fileItem", stagedFile.id, {
    userId,
    projectId: parent.projectId,
    folderId: randomUUID(),
    name: "plan.pdf",
    mime: "application/pdf",
    sizeBytes: stagedFile.sizeBytes,
    remoteKey: `${userId}/${stagedFile.id}`,
  });
  media.enqueueUpload(stagedFile);

  await ownerDevice.syncWithMedia();
  await memberDevice.syncWithMedia();

  const path = memberDevice.store.media.getPath(stagedFile.id);
  expect(String(await memberDevice.services.fileStore.readBytes(path))).toBe(content);
});
