import { MAX_MEDIA_BYTES } from "@rodbook/domain";

import type { LocalDatabase } from "../storage/local-database";
import type { FileStore } from "./file-store";
import { MediaTooLargeError } from "./media-errors";
import type { MediaTable, UploadState } from "./media-table";
import { TransferProgress } from "./transfer-progress";

/** A file in the media directory that has no record yet. The record must take its `id`. */
export interface StagedFile {
  id: string;
  sizeBytes: number;
}

/** `absent` means that the bytes have not reached this device. */
export type MediaFile = { state: UploadState; uri: string } | { state: "absent"; uri: null };

/**
 * The bytes of one user's media records, each in a file named by its record's id. To add one, stage
 * it, then create its record and call `enqueueUpload` in one transaction.
 */
export class MediaStore {
  readonly progress = new TransferProgress();

  private readonly directoryPath: string;
  /** The files that this process created. A form can hold one that no stored draft names. */
  private readonly createdIds = new Set<string>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly mediaTable: MediaTable,
    private readonly fileStore: FileStore,
    private readonly generateId: () => string,
    userId: string,
  ) {
    this.directoryPath = `media/${userId}`;
  }

  /** Returns the `FileStore` path of a record's bytes or of a staged file. */
  getPath(id: string): string {
    return `${this.directoryPath}/${id}`;
  }

  getUri(id: string): string {
    return this.fileStore.getUri(this.getPath(id));
  }

  /** Returns each of `records` with its `file`, using one query. Its change topic is `media`. */
  addFiles<Item extends { id: string }>(records: readonly Item[]): (Item & { file: MediaFile })[] {
    const statesById = this.mediaTable.getUploadStates(records.map((record) => record.id));
    return records.map((record) => {
      const state = statesById.get(record.id);
      return {
        ...record,
        file: state ? { state, uri: this.getUri(record.id) } : { state: "absent", uri: null },
      };
    });
  }

  /** Stages the file at `sourceUri`, which the app owns, by moving it. */
  stageMovedFile(sourceUri: string): Promise<StagedFile> {
    return this.stageFile((path) => this.fileStore.moveFile(sourceUri, path));
  }

  stageCopiedFile(sourceUri: string): Promise<StagedFile> {
    return this.stageFile((path) => this.fileStore.copyFile(sourceUri, path));
  }

  stageBytes(bytes: Uint8Array): Promise<StagedFile> {
    return this.stageFile((path) => this.fileStore.writeBytes(path, bytes));
  }

  /**
   * Has `writeFile` create a file under a new id, which survives a restart only if a record has that
   * id or a draft contains it. A failure, such as `MediaTooLargeError`, leaves no file.
   */
  async stageFile(writeFile: (path: string) => Promise<void>): Promise<StagedFile> {
    const id = this.generateId();
    const path = this.getPath(id);
    this.createdIds.add(id);
    try {
      await writeFile(path);
      const sizeBytes = await this.fileStore.getSizeBytes(path);
      if (sizeBytes === null) throw new Error(`writeFile did not create ${path}`);
      if (sizeBytes > MAX_MEDIA_BYTES) throw new MediaTooLargeError(sizeBytes);
      return { id, sizeBytes };
    } catch (error) {
      await this.fileStore.deleteFile(path);
      throw error;
    }
  }

  enqueueUpload(stagedFile: StagedFile): void {
    this.mediaTable.addPendingUpload(stagedFile.id);
  }

  /**
   * Deletes those of the files `ids` that no record, deleted or not, and no draft refers to. A file
   * that cannot be deleted is left for `reconcileFiles` at the next start.
   */
  async deleteUnreferencedFiles(ids: readonly string[]): Promise<void> {
    const rows = this.database.selectRows<{ id: string }>(
      `SELECT file.value AS id FROM json_each(?) AS file
       WHERE NOT EXISTS (SELECT 1 FROM records WHERE records.id = file.value)
         AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(drafts.value, file.value))`,
      [JSON.stringify(ids)],
    );
    await Promise.allSettled(rows.map(({ id }) => this.fileStore.deleteFile(this.getPath(id))));
  }

  /** Deletes the orphaned files of earlier processes, and lets lost files download again. */
  async reconcileFiles(): Promise<void> {
    // Read first: a download that finishes during the listing must not count as lost.
    const uploadedIds = this.mediaTable.listUploadedIds();
    const fileIds = new Set(await this.fileStore.listFileNames(this.directoryPath));
    await this.deleteUnreferencedFiles([...fileIds].filter((id) => !this.createdIds.has(id)));

    const lostIds = uploadedIds.filter((id) => !fileIds.has(id));
    if (lostIds.length > 0) this.mediaTable.removeRows(lostIds);
  }
}
