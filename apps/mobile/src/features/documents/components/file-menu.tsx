import { FileRepository, type DocumentFile } from "@rodbook/client/documents";
import { Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useAccount, useRepository } from "../../../state/account-context";
import { useLocalQuery } from "../../../state/use-local-query";
import { useUndoableWrite } from "../../../state/use-local-write";
import type { FileActions } from "../use-file-actions";
import { MenuSheet } from "./menu-sheet";

const READ_ONLY_MESSAGE =
  "You are no longer assigned to this file's project, so you can't rename, move or delete it. Ask your administrator to add you back.";

export function FileMenu({
  file,
  actions,
}: {
  file: DocumentFile;
  actions: FileActions;
}): ReactNode {
  const { user } = useAccount();
  const fileRepository = useRepository(FileRepository);
  const runUndoableWrite = useUndoableWrite();
  const isReadOnly = useLocalQuery({
    queryKey: ["isFileReadOnly", file.projectId],
    topics: ["project", "projectMember"],
    readData: () => fileRepository.isReadOnly(file),
  });
  const { showOverlay, closeOverlay } = actions;

  function deleteFile(): void {
    runUndoableWrite({
      write: () => fileRepository.deleteFile(file.id),
      undo: () => fileRepository.restoreFile(file.id),
      message: `${file.name} deleted${file.projectId ? " for everyone on the project" : ""}`,
    });
  }

  return (
    <MenuSheet
      title={file.name}
      items={[
        {
          title: "Send",
          icon: "share-variant-outline",
          onSelect: () => actions.sendFile(file),
        },
        {
          title: "Rename",
          icon: "pencil-outline",
          isHidden: isReadOnly,
          onSelect: () => showOverlay("rename", file),
        },
        {
          title: "Move",
          icon: "folder-move-outline",
          isHidden: isReadOnly || file.userId !== user.id,
          onSelect: () => showOverlay("move", file),
        },
        {
          title: "Delete",
          icon: "trash-can-outline",
          isDestructive: true,
          isHidden: isReadOnly,
          onSelect: deleteFile,
        },
      ]}
      onClose={closeOverlay}
    >
      {isReadOnly && <Message tone="warning" icon="lock-outline" text={READ_ONLY_MESSAGE} />}
    </MenuSheet>
  );
}
