import type { AccountStore } from "@rodbook/client";
import { RestoreRepository, type HiddenWork } from "@rodbook/client/history";
import type { FirstPhoto } from "@rodbook/client/photos";
import { formatCount, formatRelativeTimestamp, type SyncRecord } from "@rodbook/domain";
import type { IconName } from "@rodbook/ui";

import { describeRecord, findProject } from "../records/describe-record";
import { getEntityName } from "../records/entity-names";

export interface HiddenWorkDescription {
  recordId: string;
  text: string;
  isOwnerRequired: boolean;
}

interface DeletionDescription {
  title: string;
  icon: IconName;
  /** Set for a photo whose bytes are on this device. */
  photo?: FirstPhoto;
  detailsText: string;
  timeText: string;
  /** The titles of the deleted records that a restore also brings back. */
  ancestorTitles: string[];
}

/** Returns whether `record` is another user's project. */
export function isOwnerRequired(store: AccountStore, { entity, payload }: SyncRecord): boolean {
  return entity === "project" && payload.ownerId !== store.userId;
}

export function describeHiddenWork(
  store: AccountStore,
  work: HiddenWork,
  { isProjectNamed }: { isProjectNamed: boolean },
): HiddenWorkDescription {
  const { title } = describeRecord(store, work);
  const project = isProjectNamed && work.entity !== "project" && findProject(store, work);
  const subject = project ? `${title} in ${project.name}` : title;
  const contents = work.ownRodCount > 0 ? formatCount(work.ownRodCount, "rod") : "work";
  return {
    recordId: work.payload.id,
    text: `${subject} was deleted on another phone. It still holds ${contents} that you logged.`,
    isOwnerRequired: isOwnerRequired(store, work),
  };
}

/** Returns null if the record is not on this device. */
export function describeDeletion(
  store: AccountStore,
  recordId: string,
  today: string,
): DeletionDescription | null {
  const record = store.recordTable.findRecord(recordId);
  if (!record) return null;
  const { title, details } = describeRecord(store, record);
  const photos =
    record.entity === "photo" ? store.media.addFiles([{ id: recordId, photoCount: 1 }]) : [];
  return {
    title,
    photo: photos.find(({ file }) => file.uri),
    icon: getEntityName(record.entity).icon,
    detailsText: details.filter(Boolean).join(" · "),
    timeText: `Deleted ${formatRelativeTimestamp(record.payload.updatedAt, today)}`,
    ancestorTitles: new RestoreRepository(store)
      .listDeletedAncestors(record)
      .map((ancestor) => describeRecord(store, ancestor).title),
  };
}
