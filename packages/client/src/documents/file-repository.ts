import { buildRemoteKey, groupBy, type FileItem } from "@rodbook/domain";

import type { MediaFile, StagedFile } from "../media/media-store";
import { Repository } from "../records/repository";
import { ID_LIST, type SqlValue } from "../storage/sql-connection";
import { toRecordName } from "./file-names";
import { FolderRepository } from "./folder-repository";
import { INBOX_ID, toStoredFolderId, type FolderNode } from "./folder-tree";
import { filterByName } from "./name-search";
import { findUniqueName, sortByName, sortWithUniqueNames } from "./unique-names";

/** `name` is unique within the list that the file was read from. */
export interface DocumentFile extends FileItem {
  state: MediaFile["state"];
}

export interface FileWithPath extends DocumentFile {
  /** From the top level down to the file's folder. */
  path: FolderNode[];
}

/** A project's new file goes in the top-level folder named after the project. */
export type FileDestination = { folderId: string } | { projectId: string };

export class FileRepository extends Repository {
  private readonly folders = new FolderRepository(this.store);

  /** Returns the user's own files in a folder. Teammates' files show in their project only. */
  listFolderFiles(folderId: string): DocumentFile[] {
    if (folderId !== INBOX_ID)
      return sortWithUniqueNames(this.selectFiles("parent_id = ?", [folderId]));

    const folderIds = this.folders
      .getTree()
      .listDescendants(null)
      .map(({ id }) => id);
    return sortWithUniqueNames(
      this.selectFiles(`parent_id NOT IN ${ID_LIST} AND payload ->> 'userId' = ?`, [
        JSON.stringify(folderIds),
        this.store.userId,
      ]),
    );
  }

  listProjectFiles(projectId: string): DocumentFile[] {
    return sortWithUniqueNames(this.selectFiles("project_id = ?", [projectId]));
  }

  /** Returns the files of every folder, each under the name that its folder shows. */
  listOwnFiles(): FileWithPath[] {
    const tree = this.folders.getTree();
    const filesByFolderId = groupBy(
      this.selectFiles("payload ->> 'userId' = ?", [this.store.userId]),
      (file) => tree.resolveFolderId(file.folderId),
    );
    return [...filesByFolderId].flatMap(([folderId, files]) => {
      const path = tree.getPath(folderId);
      return sortWithUniqueNames(files).map((file) => Object.assign(file, { path }));
    });
  }

  searchFiles(query: string): FileWithPath[] {
    return sortByName(filterByName(this.listOwnFiles(), query));
  }

  /** Returns whether `file` is in a project from which the user was unassigned. */
  isReadOnly({ projectId }: FileItem): boolean {
    return projectId !== null && this.store.records.isUnassigned(projectId);
  }

  /** Creates the record of `stagedFile`, queues its upload, and returns the record. */
  addFile(
    stagedFile: StagedFile,
    { name, mime }: Pick<FileItem, "name" | "mime">,
    destination: FileDestination,
  ): FileItem {
    const { database, records, media, userId } = this.store;
    return database.runInTransaction(() => {
      const { folderId, projectId } = this.resolveDestination(destination);
      media.enqueueUpload(stagedFile);
      return records.createRecord("fileItem", stagedFile.id, {
        userId,
        folderId: toStoredFolderId(folderId, userId),
        projectId,
        name: findUniqueName(toRecordName(name), this.listSiblings(folderId, projectId)),
        mime,
        sizeBytes: stagedFile.sizeBytes,
        remoteKey: buildRemoteKey(projectId ?? userId, stagedFile.id),
      });
    });
  }

  renameFile(file: FileItem, name: string): void {
    const isOwnFile = file.userId === this.store.userId;
    const folderId = isOwnFile ? this.folders.getTree().resolveFolderId(file.folderId) : null;
    this.store.records.updateRecord("fileItem", file.id, {
      name: findUniqueName(
        toRecordName(name),
        this.listSiblings(folderId, file.projectId),
        file.id,
      ),
    });
  }

  /** `file` must be the user's own: a teammate's file stays in the teammate's folder. */
  moveFile(file: FileItem, folderId: string): void {
    const { records, userId } = this.store;
    if (file.userId !== userId) throw new Error(`File ${file.id} belongs to user ${file.userId}`);
    records.updateRecord("fileItem", file.id, {
      folderId: toStoredFolderId(folderId, userId),
      name: findUniqueName(file.name, this.listFolderFiles(folderId), file.id),
    });
  }

  /** Shares those of `fileIds` that have no project yet. The server never clears `projectId`. */
  attachFiles(fileIds: readonly string[], projectId: string): void {
    const { database, records } = this.store;
    database.runInTransaction(() => {
      for (const fileId of fileIds) {
        const isPrivate = records.getLiveRecord("fileItem", fileId)?.projectId === null;
        if (isPrivate) records.updateRecord("fileItem", fileId, { projectId });
      }
    });
  }

  /** Keeps the bytes, and still uploads them, so that the file can be restored on any device. */
  deleteFile(fileId: string): void {
    this.store.records.deleteRecords("fileItem", [fileId]);
  }

  restoreFile(fileId: string): void {
    this.store.records.restoreRecords("fileItem", [fileId]);
  }

  private resolveDestination(
    destination: FileDestination,
  ): Pick<FileItem, "folderId" | "projectId"> {
    if ("folderId" in destination) return { folderId: destination.folderId, projectId: null };
    const { projectId } = destination;
    const project = this.store.records.getRecord("project", projectId);
    if (!project) throw new Error(`Cannot add a file to project ${projectId}: no such record`);
    return { folderId: this.folders.ensureTopLevelFolder(project.name), projectId };
  }

  private listSiblings(folderId: string | null, projectId: string | null): DocumentFile[] {
    return [
      ...(folderId ? this.listFolderFiles(folderId) : []),
      ...(projectId ? this.listProjectFiles(projectId) : []),
    ];
  }

  /** Reads one aggregated row and builds no URIs: per-file costs dominate a large listing. */
  private selectFiles(condition: string, parameters: SqlValue[]): DocumentFile[] {
    const [{ filesJson, statesJson }] = this.store.database.selectRows<{
      filesJson: string;
      statesJson: string;
    }>(
      `SELECT '[' || coalesce(group_concat(payload), '') || ']' AS filesJson,
         json_group_array(coalesce(upload_state, 'absent')) AS statesJson
       FROM records LEFT JOIN media ON record_id = id
       WHERE entity = 'fileItem' AND deleted = 0 AND ${condition}`,
      parameters,
    );
    const files: DocumentFile[] = JSON.parse(filesJson);
    const states: DocumentFile["state"][] = JSON.parse(statesJson);
    files.forEach((file, index) => {
      file.projectId ??= null;
      file.state = states[index];
    });
    return files;
  }
}
