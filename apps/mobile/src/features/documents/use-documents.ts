import {
  FileRepository,
  FolderRepository,
  type DocumentFile,
  type FileWithPath,
  type FolderNode,
  type FolderSummary,
} from "@rodbook/client/documents";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

export const FILE_TOPICS = ["folder", "fileItem", "media"];

export function useFolderPath(folderId: string | null): FolderNode[] {
  const folderRepository = useRepository(FolderRepository);
  return useLocalQuery({
    queryKey: ["folderPath", folderId],
    topics: ["folder"],
    readData: () => folderRepository.getTree().getPath(folderId),
  });
}

/** Returns the subfolders of `parentId` or, with a `query`, the matches in the whole tree. */
export function useFolders(parentId: string | null, query: string = ""): FolderSummary[] {
  const folderRepository = useRepository(FolderRepository);
  return useLocalQuery({
    queryKey: ["folders", parentId, query],
    topics: ["folder", "fileItem"],
    readData: () =>
      query ? folderRepository.searchFolders(query) : folderRepository.listFolders(parentId),
  });
}

/** Returns the files of `folderId` or, with a `query`, the matches in the whole tree. */
export function useFolderFiles(
  folderId: string | null,
  query: string,
): (DocumentFile | FileWithPath)[] {
  const fileRepository = useRepository(FileRepository);
  return useLocalQuery({
    queryKey: ["folderFiles", folderId, query],
    topics: FILE_TOPICS,
    readData: () => {
      if (query) return fileRepository.searchFiles(query);
      return folderId === null ? [] : fileRepository.listFolderFiles(folderId);
    },
  });
}

export function useProjectFiles(projectId: string): DocumentFile[] {
  const fileRepository = useRepository(FileRepository);
  return useLocalQuery({
    queryKey: ["projectFiles", projectId],
    topics: FILE_TOPICS,
    readData: () => fileRepository.listProjectFiles(projectId),
  });
}

/** Returns the user's files that match `query` and have no project. */
export function useAttachableFiles(query: string): FileWithPath[] {
  const fileRepository = useRepository(FileRepository);
  return useLocalQuery({
    queryKey: ["attachableFiles", query],
    topics: FILE_TOPICS,
    readData: () => fileRepository.searchFiles(query).filter((file) => file.projectId === null),
  });
}
