import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { createBoreFixture } from "./bore-fixture";
import type { TestDevice } from "./test-device";

/** Creates a project with one bore, and returns the bore as a photo parent. */
export function createPhotoParent(device: TestDevice) {
  const { projectId, boreLogId } = createBoreFixture(device);
  return { projectId, parentType: "bore", parentId: boreLogId };
}

let stagedPhotoCount = 0;

/** Stages `bytes` as a photo that was taken after every one staged before it. */
export async function stagePhoto(device: TestDevice, bytes: Buffer = randomBytes(2_000)) {
  stagedPhotoCount += 1;
  const takenAt = new Date(Date.UTC(2026, 5, 2, 14, stagedPhotoCount)).toISOString();
  const stagedFile = await device.store.media.stageBytes(bytes);
  return { ...stagedFile, width: 1920, height: 1440, takenAt, lat: null, lng: null };
}

export async function addPhoto(device: TestDevice, parent, bytes: Buffer = randomBytes(2_000)) {
  const stagedPhoto = await stagePhoto(device, bytes);
  device.photos.addPhoto(parent, stagedPhoto);
  return { id: stagedPhoto.id, bytes };
}

export function addPhotos(device: TestDevice, parent, count: number) {
  return Promise.all(Array.from({ length: count }, () => addPhoto(device, parent)));
}

export function listPhotoStates(device: TestDevice, { parentId }) {
  return device.photos.listPhotos(parentId).map(({ file }) => file.state);
}

/** Returns the bytes at the URI that each photo is displayed from, or null if it has none. */
export function listPhotoBytes(device: TestDevice, { parentId }) {
  return device.photos
    .listPhotos(parentId)
    .map(({ file }) => file.uri && readFileSync(fileURLToPath(file.uri)));
}

export function listMediaFileNames(device: TestDevice) {
  return device.services.fileStore.listFileNames(`media/${device.store.userId}`);
}
