import type { AccountStore } from "@rodbook/client";
import { BoreLogRepository } from "@rodbook/client/bores";
import { PhotoRepository, type PhotoParent } from "@rodbook/client/photos";
import type { Coordinates } from "@rodbook/domain";
import { subMinutes } from "date-fns";
import { encode } from "jpeg-js";

import { drawJobsiteImage, type JobsiteSubject } from "../stand-ins/jobsite-images";
import type { SeedContext } from "./seed-context";

const JPEG_QUALITY_PCT = 70;

interface SeedPhoto {
  subject: JobsiteSubject;
  caption?: string;
  position?: Coordinates;
}

/** Adds drawn photos to any record, in the order given. */
export async function addSeedPhotos(
  store: AccountStore,
  parent: PhotoParent,
  photos: readonly SeedPhoto[],
): Promise<void> {
  const photoRepository = new PhotoRepository(store);
  for (const [index, { subject, caption = "", position }] of photos.entries()) {
    const { data, width, height } = encode(drawJobsiteImage(subject), JPEG_QUALITY_PCT);
    const stagedFile = await store.media.stageBytes(data);
    photoRepository.addPhoto(parent, {
      ...stagedFile,
      width,
      height,
      takenAt: subMinutes(Date.now(), photos.length - index).toISOString(),
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    });
    photoRepository.setCaption(stagedFile.id, caption);
  }
}

/** Adds the bores' photos, then uploads every file that has been seeded so far. */
export async function seedPhotos({
  account: { store, sync },
  projects,
}: SeedContext): Promise<void> {
  const projectId = projects.mapleStreet.id;
  const [currentBore, previousBore] = new BoreLogRepository(store).listBoreLogs(projectId);
  await addSeedPhotos(store, { projectId, parentType: "bore", parentId: currentBore.id }, [
    {
      subject: "rig",
      caption: "Rig set up at the entry pit",
      position: { lat: 41.5871, lng: -93.625 },
    },
    { subject: "pothole", caption: "Gas service exposed before drilling" },
  ]);
  await addSeedPhotos(store, { projectId, parentType: "bore", parentId: previousBore.id }, [
    { subject: "laneClosure" },
    { subject: "conduit", caption: "Conduit after pullback" },
    { subject: "vault", caption: "Slack coiled in HH-3" },
  ]);
  await sync.syncNow();
  await sync.media.waitUntilIdle();
}
