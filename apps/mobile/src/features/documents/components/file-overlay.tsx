import { FileRepository, splitFileName } from "@rodbook/client/documents";
import type { ReactNode } from "react";

import { useAccount, useRepository } from "../../../state/account-context";
import { useUndoableWrite } from "../../../state/use-local-write";
import type { FileActions } from "../use-file-actions";
import { FilePreview } from "./file-preview";
import { MenuSheet } from "./menu-sheet";
import { MoveFileSheet } from "./move-file-sheet";
import { NameSheet } from "./name-sheet";

/** The open menu, sheet or preview of a list's selected file. */
export function FileOverlay({ actions }: { actions: FileActions }): ReactNode {
  const { user } = useAccount();
  const fileRepository = useRepository(FileRepository);
  const runUndoableWrite = useUndoableWrite();
  const { overlay, showOverlay, closeOverlay } = actions;
  if (!overlay) return null;

  const { kind, file } = overlay;

  function deleteFile(): void {
    runUndoableWrite({
      write: () => fileRepository.deleteFile(file.id),
      undo: () => fileRepository.restoreFile(file.id),
      message: `${file.name} deleted${file.projectId ? " for everyone on the project" : ""}`,
    });
  }

  switch (kind) {
    case "preview":
      return <FilePreview file={file} actions={actions} />;
    case "move":
      return <MoveFileSheet file={file} onClose={closeOverlay} />;
    case "rename":
      return (
        <NameSheet
          title="Rename file"
          submitLabel="Save name"
          draftKey={`fileItem:${file.id}`}
          {...splitFileName(file.name)}
          onSave={(name) => fileRepository.renameFile(file, name)}
          onClose={closeOverlay}
        />
      );
    case "menu":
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
              onSelect: () => showOverlay("rename", file),
            },
            {
              title: "Move",
              icon: "folder-move-outline",
              isHidden: file.userId !== user.id,
              onSelect: () => showOverlay("move", file),
            },
            {
              title: "Delete",
              icon: "trash-can-outline",
              isDestructive: true,
              onSelect: deleteFile,
            },
          ]}
          onClose={closeOverlay}
        />
      );
  }
}
