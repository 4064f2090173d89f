import { FolderRepository, type FolderNode } from "@rodbook/client/documents";
import { ConfirmSheet } from "@rodbook/ui";
import type { ReactNode } from "react";

import { NameSheet } from "../../../forms/name-sheet";
import { useRepository } from "../../../state/account-context";
import { useLocalQuery } from "../../../state/use-local-query";
import { useLocalWrite } from "../../../state/use-local-write";
import { describeFolderDeletion } from "../describe-documents";
import { MenuSheet } from "./menu-sheet";

export interface FolderSelection {
  kind: "menu" | "rename" | "delete";
  folder: FolderNode;
}

function DeleteFolderSheet({
  folder,
  onClose,
}: {
  folder: FolderNode;
  onClose: () => void;
}): ReactNode {
  const folderRepository = useRepository(FolderRepository);
  const runWrite = useLocalWrite();
  const contents = useLocalQuery({
    queryKey: ["folderContents", folder.id],
    topics: ["folder", "fileItem"],
    readData: () => folderRepository.countContents(folder.id),
  });
  return (
    <ConfirmSheet
      title={`Delete ${folder.name}?`}
      message={describeFolderDeletion(contents)}
      confirmLabel="Delete folder"
      isDestructive
      onConfirm={() => runWrite(() => folderRepository.deleteFolder(folder.id))}
      onClose={onClose}
    />
  );
}

interface FolderOverlayProps extends FolderSelection {
  /** Null closes the overlay. */
  onSelect: (selection: FolderSelection | null) => void;
}

/** The open menu or sheet of a list's selected folder. */
export function FolderOverlay({ kind, folder, onSelect }: FolderOverlayProps): ReactNode {
  const folderRepository = useRepository(FolderRepository);
  const closeOverlay = (): void => onSelect(null);

  switch (kind) {
    case "delete":
      return <DeleteFolderSheet folder={folder} onClose={closeOverlay} />;
    case "rename":
      return (
        <NameSheet
          title="Rename folder"
          saveLabel="Save name"
          draftKey={`folder:${folder.id}`}
          stem={folder.name}
          onSave={(name) => folderRepository.renameFolder(folder.id, name)}
          onClose={closeOverlay}
        />
      );
    case "menu":
      return (
        <MenuSheet
          title={folder.name}
          items={[
            {
              title: "Rename",
              icon: "pencil-outline",
              onSelect: () => onSelect({ kind: "rename", folder }),
            },
            {
              title: "Delete",
              icon: "trash-can-outline",
              isDestructive: true,
              onSelect: () => onSelect({ kind: "delete", folder }),
            },
          ]}
          onClose={closeOverlay}
        />
      );
  }
}
