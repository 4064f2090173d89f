import type { AccountStore } from "@rodbook/client";
import { PhotoRepository, type PhotoParent, type StagedPhoto } from "@rodbook/client/photos";

import type { PhotoServices } from "../../platform/photo/photo-services";
import { stageImages } from "./stage-images";

const OPEN_CAPTURE_KEY = "openPhotoCapture";

/** What receives a capture's photos: a stored record, or the form whose draft has `draftKey`. */
export type CaptureTarget = { parent: PhotoParent } | { draftKey: string };

interface OpenCapture {
  target: CaptureTarget;
  startedAtMs: number;
}

export interface CaptureRecovery {
  target: CaptureTarget;
  errors: unknown[];
}

function getRecoveredPhotosKey(draftKey: string): string {
  return `recoveredPhotos:${draftKey}`;
}

/** Stores `target` while `openPicker` runs, because Android may kill the app behind a picker. */
export async function runRecoverableCapture<Result>(
  { drafts, clock }: AccountStore,
  target: CaptureTarget,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  drafts.setValue(OPEN_CAPTURE_KEY, {
    target,
    startedAtMs: clock.getTimeMs(),
  } satisfies OpenCapture);
  return openPicker().finally(() => drafts.deleteValue(OPEN_CAPTURE_KEY));
}

/** Adds `photo` to a stored record, or holds it for `claimRecoveredPhotos`. */
export function deliverPhoto(store: AccountStore, target: CaptureTarget, photo: StagedPhoto): void {
  if ("parent" in target) {
    new PhotoRepository(store).addPhoto(target.parent, photo);
  } else {
    const key = getRecoveredPhotosKey(target.draftKey);
    store.drafts.setValue(key, [...(store.drafts.getValue<StagedPhoto[]>(key) ?? []), photo]);
  }
}

/** Delivers the photos of a capture that a kill interrupted. Returns null if there were none. */
export async function recoverInterruptedCapture(
  services: PhotoServices,
  store: AccountStore,
): Promise<CaptureRecovery | null> {
  const capture = store.drafts.getValue<OpenCapture>(OPEN_CAPTURE_KEY);
  if (!capture) return null;
  const images = await services.imagePicker.takePendingImages();
  if (images.length === 0) return null;

  const { target, startedAtMs } = capture;
  store.drafts.deleteValue(OPEN_CAPTURE_KEY);
  const errors = await stageImages(services, store, {
    images,
    capturedAtMs: startedAtMs,
    position: null,
    onPhoto: (photo) => deliverPhoto(store, target, photo),
  });
  return { target, errors };
}

/** Passes the photos recovered for the form `draftKey` to `addPhoto`, exactly once. */
export function claimRecoveredPhotos(
  { database, drafts }: AccountStore,
  draftKey: string,
  addPhoto: (photo: StagedPhoto) => void,
): void {
  const key = getRecoveredPhotosKey(draftKey);
  const photos = drafts.getValue<StagedPhoto[]>(key);
  if (!photos) return;
  database.runInTransaction(() => {
    drafts.deleteValue(key);
    for (const photo of photos) addPhoto(photo);
  });
}
