import { groupBy, type Folder } from "@rodbook/domain";

import { sortWithUniqueNames } from "./unique-names";

/** Inbox has no record: it holds whatever has no live folder. */
export const INBOX_ID = "inbox";

export interface FolderNode {
  id: string;
  /** Null at the top level. */
  parentId: string | null;
  /** Unique among its siblings. */
  name: string;
}

const INBOX: FolderNode = { id: INBOX_ID, parentId: null, name: "Inbox" };

/** Returns the id that a record stores for `folderId`. Inbox is stored as its user's id. */
export function toStoredFolderId(folderId: string, userId: string): string {
  return folderId === INBOX_ID ? userId : folderId;
}

/** An immutable view of a user's live folders. */
export class FolderTree {
  private readonly nodesById = new Map<string, FolderNode>();
  private readonly childrenByParentId = new Map<string | null, FolderNode[]>();

  constructor(liveFolders: readonly Folder[]) {
    const liveIds = new Set(liveFolders.map(({ id }) => id));
    const nodes = liveFolders.map(({ id, name, parentId }) => ({
      id,
      name,
      parentId: parentId === null || liveIds.has(parentId) ? parentId : INBOX_ID,
    }));
    const nodesByParentId = groupBy(nodes, (node) => node.parentId);

    // A breadth-first traversal from the top level omits any folders that form a cycle.
    const parentIds: (string | null)[] = [null];
    for (const parentId of parentIds) {
      const siblings = nodesByParentId.get(parentId) ?? [];
      const children =
        parentId === null
          ? [INBOX, ...sortWithUniqueNames(siblings, [INBOX.name])]
          : sortWithUniqueNames(siblings);
      this.childrenByParentId.set(parentId, children);
      for (const child of children) {
        this.nodesById.set(child.id, child);
        parentIds.push(child.id);
      }
    }
  }

  /** Returns the id of the folder that shows a file whose record has `storedFolderId`. */
  resolveFolderId(storedFolderId: string): string {
    return this.nodesById.has(storedFolderId) ? storedFolderId : INBOX_ID;
  }

  listChildren(parentId: string | null): FolderNode[] {
    return this.childrenByParentId.get(parentId) ?? [];
  }

  /** Returns every folder under `parentId`, each after its parent. */
  listDescendants(parentId: string | null): FolderNode[] {
    return this.listChildren(parentId).flatMap((child) => [
      child,
      ...this.listDescendants(child.id),
    ]);
  }

  listSubtreeIds(folderId: string): string[] {
    return [folderId, ...this.listDescendants(folderId).map(({ id }) => id)];
  }

  /** Returns the folders from the top level down to `folderId`; empty if it is not in the tree. */
  getPath(folderId: string | null): FolderNode[] {
    const node = folderId === null ? undefined : this.nodesById.get(folderId);
    return node ? [...this.getPath(node.parentId), node] : [];
  }
}
