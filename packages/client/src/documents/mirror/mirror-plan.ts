import type { AccountStore } from "../../account-store";
import { toDiskName } from "../file-names";
import { FileRepository } from "../file-repository";
import { FolderRepository } from "../folder-repository";
import { NameSet } from "../unique-names";

/** iOS reserves `Documents/Inbox`, so the tree cannot start at the root. */
export const MIRROR_DIRECTORY_NAME = "Jobsite Files";

export interface PlannedEntry {
  name: string;
  path: string;
  /** The original's `FileStore` path, or null for a directory. */
  sourcePath: string | null;
  children: PlannedEntry[];
}

/** Returns the root's expected entries: the user's folders, and the files that are on this device. */
export function planMirror(store: AccountStore): PlannedEntry[] {
  const tree = new FolderRepository(store).getTree();
  const fileRepository = new FileRepository(store);

  function planDirectory(folderId: string | null, name: string, path: string): PlannedEntry {
    const diskNames = new NameSet();
    const directories = tree.listChildren(folderId).map((folder) => {
      const diskName = diskNames.addUniqueName(toDiskName(folder.name));
      return planDirectory(folder.id, diskName, `${path}/${diskName}`);
    });
    const files = (folderId === null ? [] : fileRepository.listFolderFiles(folderId))
      .filter((file) => file.state !== "absent")
      .map((file) => {
        const diskName = diskNames.addUniqueName(toDiskName(file.name));
        const sourcePath = store.media.getPath(file.id);
        return { name: diskName, path: `${path}/${diskName}`, sourcePath, children: [] };
      });
    return { name, path, sourcePath: null, children: [...directories, ...files] };
  }

  return [planDirectory(null, MIRROR_DIRECTORY_NAME, `/${MIRROR_DIRECTORY_NAME}`)];
}
