import { randomBytes } from "node:crypto";

import { createBoreFixture } from "../support/bore-fixture";
import { addPhoto } from "../support/photo-fixture";
import { buildRecord, type WritableEntity } from "../support/server/record-builders";
import type { TestDevice } from "../support/test-device";

/** Creates a project with one record of every entity that a phone can write. */
export async function createFullProject(device: TestDevice) {
  const { records, media, userId } = device.store;
  const { projectId, boreLogId, rodIds } = createBoreFixture(device, { depthsIn: [30] });

  function addRecord(entity: WritableEntity, fields = {}) {
    const { payload } = buildRecord(entity, { projectId, ...fields });
    return records.createRecord(entity, payload.id, payload).id;
  }

  for (const entity of [
    "tieIn",
    "vaultInspection",
    "trafficPlan",
    "restoration",
    "locateTicket",
  ] as const) {
    addRecord(entity);
  }
  const utilityId = addRecord("utility");
  addRecord("crossing", { boreLogId, utilityId });
  addRecord("waypoint", { parentId: boreLogId, rodId: rodIds[0] });
  addRecord("signOff", { boreLogId });
  addRecord("timeEntry", { userId, hours: 8 });
  const photo = await addPhoto(device, { projectId, parentType: "utility", parentId: utilityId });

  const documentBytes = randomBytes(5_000);
  const stagedFile = await media.stageBytes(documentBytes);
  const folderId = addRecord("folder", { userId, projectId: undefined });
  addRecord("fileItem", {
    ...stagedFile,
    userId,
    folderId,
    remoteKey: `${userId}/${stagedFile.id}`,
  });
  media.enqueueUpload(stagedFile);

  return { projectId, photoBytes: photo.bytes, documentBytes };
}
