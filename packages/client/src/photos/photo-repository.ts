import { buildRemoteKey, type Photo, type PhotoParentType } from "@rodbook/domain";

import type { MediaFile } from "../media/media-store";
import { Repository } from "../records/repository";
import type { PhotoDraft, StagedPhoto } from "./photo-draft";

export type PhotoParent = Pick<Photo, "projectId" | "parentType" | "parentId">;

export type PhotoWithFile = Photo & { file: MediaFile };

export interface FirstPhoto {
  id: string;
  file: MediaFile;
  /** The number of photos that its parent has. */
  photoCount: number;
}

export class PhotoRepository extends Repository {
  /** Returns the live photos of a record in the order in which they were taken. */
  listPhotos(parentId: string): PhotoWithFile[] {
    const photos = this.store.records.listByParent("photo", parentId);
    return this.store.media.addFiles(
      photos.sort((left, right) => (left.takenAt + left.id < right.takenAt + right.id ? -1 : 1)),
    );
  }

  /** Returns, by parent id, the first of `listPhotos` for each of a project's records of one type. */
  getFirstPhotos(
    projectId: string,
    parentType: PhotoParentType,
  ): Record<string, FirstPhoto | undefined> {
    // With min(), SQLite takes the bare `id` column from the row that holds the minimum.
    const rows = this.store.database.selectRows<{
      id: string;
      parentId: string;
      photoCount: number;
    }>(
      `SELECT id, parentId, photoCount FROM (
         SELECT id, parent_id AS parentId, count(*) AS photoCount, min((payload ->> 'takenAt') || id)
         FROM records
         WHERE entity = 'photo' AND project_id = ? AND deleted = 0 AND payload ->> 'parentType' = ?
         GROUP BY parent_id
       )`,
      [projectId, parentType],
    );
    return Object.fromEntries(
      this.store.media.addFiles(rows).map(({ parentId, ...firstPhoto }) => [parentId, firstPhoto]),
    );
  }

  /**
   * Creates the record of `stagedPhoto` and queues its upload. The photo limit applies before a
   * capture: a teammate's photo that arrives meanwhile must not cost this one.
   */
  addPhoto(parent: PhotoParent, stagedPhoto: StagedPhoto): void {
    const { database, records, media } = this.store;
    const { id, ...fields } = stagedPhoto;
    const remoteKey = buildRemoteKey(parent.projectId, id);
    database.runInTransaction(() => {
      records.createRecord("photo", id, { ...parent, ...fields, remoteKey });
      media.enqueueUpload(stagedPhoto);
    });
  }

  setCaption(photoId: string, caption: string): void {
    this.store.records.updateRecord("photo", photoId, { caption });
  }

  /** Keeps the bytes, and still uploads them, so that the photo can be restored on any device. */
  deletePhoto(photoId: string): void {
    this.store.records.deleteRecords("photo", [photoId]);
  }

  restorePhoto(photoId: string): void {
    this.store.records.restoreRecords("photo", [photoId]);
  }

  /** Returns whether the photo has a record, deleted or not. */
  hasPhoto(photoId: string): boolean {
    return this.store.records.getRecord("photo", photoId) !== null;
  }

  /** Applies a form's changes. Call it in the transaction that saves `parent`'s record. */
  savePhotoDraft(
    parent: PhotoParent,
    { stagedPhotos, deletedIds, captionsById }: PhotoDraft,
  ): void {
    this.store.database.runInTransaction(() => {
      for (const stagedPhoto of stagedPhotos) {
        if (!deletedIds.includes(stagedPhoto.id)) this.addPhoto(parent, stagedPhoto);
      }
      for (const [photoId, caption] of Object.entries(captionsById)) {
        if (this.hasPhoto(photoId)) this.setCaption(photoId, caption);
      }
      for (const photoId of deletedIds) {
        if (this.hasPhoto(photoId)) this.deletePhoto(photoId);
      }
    });
  }

  /** Deletes the staged files. Call it after the form's stored draft is removed. */
  discardPhotoDraft({ stagedPhotos }: PhotoDraft): Promise<void> {
    return this.store.media.deleteUnreferencedFiles(stagedPhotos.map((photo) => photo.id));
  }
}
