import {
  FileRepository,
  FolderRepository,
  type DocumentFile,
  type FolderNode,
} from "@rodbook/client/documents";
import { Button, RowGroup, Sheet, useShowToast } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";
import { useFolders } from "../use-documents";
import { Breadcrumbs } from "./breadcrumbs";
import { FolderRow } from "./folder-row";

export function MoveFileSheet({
  file,
  onClose,
}: {
  file: DocumentFile;
  onClose: () => void;
}): ReactNode {
  const fileRepository = useRepository(FileRepository);
  const folderRepository = useRepository(FolderRepository);
  const runWrite = useLocalWrite();
  const showToast = useShowToast();
  const [sourceFolderId] = useState(() =>
    folderRepository.getTree().resolveFolderId(file.folderId),
  );
  const [path, setPath] = useState<FolderNode[]>([]);
  const targetFolder = path.at(-1);
  const subfolders = useFolders(targetFolder?.id ?? null);
  const isSourceFolder = targetFolder?.id === sourceFolderId;

  function moveFile(folder: FolderNode): void {
    if (!runWrite(() => fileRepository.moveFile(file, folder.id))) return;
    showToast({ message: `Moved to ${folder.name}` });
    onClose();
  }

  return (
    <Sheet title={`Move ${file.name}`} onClose={onClose}>
      <Breadcrumbs path={path} onSelect={setPath} />
      {targetFolder && (
        <Button
          label={`${isSourceFolder ? "Already in" : "Move to"} ${targetFolder.name}`}
          isDisabled={isSourceFolder}
          onPress={() => moveFile(targetFolder)}
        />
      )}
      {subfolders.length > 0 && (
        <RowGroup>
          {subfolders.map((folder) => (
            <FolderRow key={folder.id} folder={folder} onOpen={() => setPath(folder.path)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
