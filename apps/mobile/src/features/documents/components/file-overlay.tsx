import { FileRepository, splitFileName } from "@rodbook/client/documents";
import type { ReactNode } from "react";

import { NameSheet } from "../../../forms/name-sheet";
import { useRepository } from "../../../state/account-context";
import type { FileActions } from "../use-file-actions";
import { FileMenu } from "./file-menu";
import { FilePreview } from "./file-preview";
import { MoveFileSheet } from "./move-file-sheet";

/** The open menu, sheet or preview of a list's selected file. */
export function FileOverlay({ actions }: { actions: FileActions }): ReactNode {
  const fileRepository = useRepository(FileRepository);
  const { overlay, closeOverlay } = actions;
  if (!overlay) return null;

  const { kind, file } = overlay;
  switch (kind) {
    case "preview":
      return <FilePreview file={file} actions={actions} />;
    case "move":
      return <MoveFileSheet file={file} onClose={closeOverlay} />;
    case "rename":
      return (
        <NameSheet
          title="Rename file"
          saveLabel="Save name"
          draftKey={`fileItem:${file.id}`}
          {...splitFileName(file.name)}
          onSave={(name) => fileRepository.renameFile(file, name)}
          onClose={closeOverlay}
        />
      );
    case "menu":
      return <FileMenu file={file} actions={actions} />;
  }
}
