import type { FileItem } from "@rodbook/domain";

import { Repository } from "../records/repository";
import { toRecordName } from "./file-names";
import { FolderTree, toStoredFolderId, type FolderNode } from "./folder-tree";
import { filterByName } from "./name-search";
import { findUniqueName, sortByName } from "./unique-names";

export interface FolderSummary extends FolderNode {
  /** From the top level down to this folder. */
  path: FolderNode[];
  /** Includes the files of its subfolders. */
  fileCount: number;
}

export interface FolderContents {
  subfolderCount: number;
  privateFileCount: number;
  projectFileCount: number;
}

/** A `parentId` of null is the top level, which holds only folders. */
export class FolderRepository extends Repository {
  getTree(): FolderTree {
    return new FolderTree(this.store.records.listRecords("folder"));
  }

  listFolders(parentId: string | null): FolderSummary[] {
    const tree = this.getTree();
    return this.summarizeFolders(tree, tree.listChildren(parentId));
  }

  searchFolders(query: string): FolderSummary[] {
    const tree = this.getTree();
    const matches = filterByName(tree.listDescendants(null), query);
    return this.summarizeFolders(tree, sortByName(matches));
  }

  /** Returns the new folder's id. */
  createFolder(parentId: string | null, name: string): string {
    const { records, userId, generateId } = this.store;
    return records.createRecord("folder", generateId(), {
      userId,
      parentId: parentId && toStoredFolderId(parentId, userId),
      name: findUniqueName(toRecordName(name), this.getTree().listChildren(parentId)),
    }).id;
  }

  /** Returns the id of the top-level folder named `name`, which is created if there is none. */
  ensureTopLevelFolder(name: string): string {
    const nameKey = toRecordName(name).toLowerCase();
    const folders = this.getTree().listChildren(null);
    const folder = folders.find((candidate) => candidate.name.toLowerCase() === nameKey);
    return folder?.id ?? this.createFolder(null, name);
  }

  renameFolder(folderId: string, name: string): void {
    const tree = this.getTree();
    const siblings = tree.listChildren(tree.getPath(folderId).at(-1)?.parentId ?? null);
    this.store.records.updateRecord("folder", folderId, {
      name: findUniqueName(toRecordName(name), siblings, folderId),
    });
  }

  countContents(folderId: string): FolderContents {
    const folderIds = this.getTree().listSubtreeIds(folderId);
    const files = this.listFileRecords(folderIds);
    const projectFileCount = files.filter((file) => file.projectId !== null).length;
    return {
      subfolderCount: folderIds.length - 1,
      privateFileCount: files.length - projectFileCount,
      projectFileCount,
    };
  }

  /** Deletes the folder, its subfolders and their private files. Project files then show in Inbox. */
  deleteFolder(folderId: string): void {
    const { database, records } = this.store;
    const folderIds = this.getTree().listSubtreeIds(folderId);
    const fileIds = this.listFileRecords(folderIds)
      .filter((file) => file.projectId === null)
      .map((file) => file.id);
    database.runInTransaction(() => {
      records.deleteRecords("fileItem", fileIds);
      records.deleteRecords("folder", folderIds);
    });
  }

  private listFileRecords(folderIds: readonly string[]): FileItem[] {
    return folderIds.flatMap((folderId) => this.store.records.listByParent("fileItem", folderId));
  }

  private summarizeFolders(tree: FolderTree, folders: readonly FolderNode[]): FolderSummary[] {
    if (folders.length === 0) return [];
    const rows = this.store.database.selectRows<{ storedFolderId: string; fileCount: number }>(
      `SELECT parent_id AS storedFolderId, count(*) AS fileCount
       FROM records INDEXED BY records_by_entity
       WHERE entity = 'fileItem' AND deleted = 0 AND payload ->> 'userId' = ? GROUP BY parent_id`,
      [this.store.userId],
    );
    const countsByFolderId = new Map<string, number>();
    for (const { storedFolderId, fileCount } of rows) {
      const folderId = tree.resolveFolderId(storedFolderId);
      countsByFolderId.set(folderId, (countsByFolderId.get(folderId) ?? 0) + fileCount);
    }
    return folders.map((folder) => ({
      ...folder,
      path: tree.getPath(folder.id),
      fileCount: tree
        .listSubtreeIds(folder.id)
        .reduce((total, id) => total + (countsByFolderId.get(id) ?? 0), 0),
    }));
  }
}
