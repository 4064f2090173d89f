import { MediaTooLargeError } from "@rodbook/client/media";

import { startFakeServer } from "../fake-server";
import {
  addPhoto,
  addPhotos,
  createPhotoParent,
  listMediaFileNames,
  listPhotoBytes,
  stagePhoto,
} from "../support/photo-fixture";
import { createSignedInDevice } from "../support/test-device";

const EMPTY_DRAFT = { stagedPhotos: [], deletedIds: [], captionsById: {} };

let server, device, parent;

beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  device = await createSignedInDevice(server.url, server.addUser());
  parent = createPhotoParent(device);
});

function listPhotoIds() {
  return device.photos.listPhotos(parent.parentId).map((photo) => photo.id);
}

async function restartAndReconcile() {
  await device.restart();
  await device.store.media.reconcileFiles();
}

test("lists photos in the order in which they were taken", async () => {
  const earlierPhoto = await stagePhoto(device);
  const laterPhoto = await addPhoto(device, parent);

  device.photos.addPhoto(parent, earlierPhoto);

  expect(listPhotoIds()).toEqual([earlierPhoto.id, laterPhoto.id]);
});

test("returns each record's first live photo and photo count", async () => {
  const otherParent = { ...parent, parentId: device.boreLogs.createBoreLog(parent.projectId).id };
  const photos = await addPhotos(device, parent, 6);
  const otherPhoto = await addPhoto(device, otherParent);
  device.photos.deletePhoto(photos[0].id);

  expect(device.photos.getFirstPhotos(parent.projectId, "bore")).toMatchObject({
    [parent.parentId]: { id: photos[1].id, photoCount: 5, file: { state: "pending" } },
    [otherParent.parentId]: { id: otherPhoto.id, photoCount: 1 },
  });
});

test("restores a deleted photo with its bytes after a restart", async () => {
  const { id, bytes } = await addPhoto(device, parent);
  device.photos.deletePhoto(id);
  await restartAndReconcile();

  device.photos.restorePhoto(id);

  expect(listPhotoBytes(device, parent)).toEqual([bytes]);
});

describe("saving a draft", () => {
  test("adds a staged photo with its caption", async () => {
    const photo = await stagePhoto(device);

    device.photos.savePhotoDraft(parent, {
      ...EMPTY_DRAFT,
      stagedPhotos: [photo],
      captionsById: { [photo.id]: "Entry pit" },
    });

    expect(device.photos.listPhotos(parent.parentId)).toMatchObject([
      { caption: "Entry pit", file: { state: "pending" } },
    ]);
  });

  test("creates no record for a staged photo that was deleted", async () => {
    const photo = await stagePhoto(device);

    device.photos.savePhotoDraft(parent, {
      stagedPhotos: [photo],
      deletedIds: [photo.id],
      captionsById: { [photo.id]: "Blurry" },
    });

    expect(device.photos.hasPhoto(photo.id)).toBe(false);
  });

  test("deletes only the stored photos that the draft names", async () => {
    const [deletedPhoto, keptPhoto] = await addPhotos(device, parent, 2);

    device.photos.savePhotoDraft(parent, { ...EMPTY_DRAFT, deletedIds: [deletedPhoto.id] });

    expect(listPhotoIds()).toEqual([keptPhoto.id]);
  });

  test("keeps a staged photo although the record has reached ten meanwhile", async () => {
    const photo = await stagePhoto(device);
    await addPhotos(device, parent, 10);

    device.photos.savePhotoDraft(parent, { ...EMPTY_DRAFT, stagedPhotos: [photo] });

    expect(listPhotoIds()).toHaveLength(11);
  });
});

describe("a staged file", () => {
  test("is deleted at the next start if nothing refers to it", async () => {
    await stagePhoto(device);

    await restartAndReconcile();

    expect(await listMediaFileNames(device)).toEqual([]);
  });

  test("survives a restart if a draft refers to it", async () => {
    const photo = await stagePhoto(device);
    device.store.drafts.setValue("utility:new", { photos: { stagedPhotos: [photo] } });

    await restartAndReconcile();

    expect(await listMediaFileNames(device)).toEqual([photo.id]);
  });

  test("is never cleaned up by the process that staged it", async () => {
    const photo = await stagePhoto(device);

    await device.store.media.reconcileFiles();

    expect(await listMediaFileNames(device)).toEqual([photo.id]);
  });

  test("is refused and removed if it exceeds 50 MB", async () => {
    await expect(stagePhoto(device, Buffer.alloc(52_428_801))).rejects.toThrow(MediaTooLargeError);

    expect(await listMediaFileNames(device)).toEqual([]);
  });
});
