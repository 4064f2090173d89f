import { INBOX_ID, type FolderSummary } from "@rodbook/client/documents";
import { formatCount } from "@rodbook/domain";
import { IconButton, ListRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { formatFolderPath } from "../describe-documents";
import { IconTile } from "./icon-tile";

interface FolderRowProps {
  folder: FolderSummary;
  isPathShown?: boolean;
  onOpen: () => void;
  onShowMenu?: () => void;
}

export function FolderRow({ folder, isPathShown, onOpen, onShowMenu }: FolderRowProps): ReactNode {
  const isInbox = folder.id === INBOX_ID;
  const countText = formatCount(folder.fileCount, "file");
  return (
    <ListRow
      leading={<IconTile icon={isInbox ? "inbox-arrow-down" : "folder"} isTinted />}
      title={folder.name}
      description={
        isPathShown ? `${countText} · In ${formatFolderPath(folder.path.slice(0, -1))}` : countText
      }
      onPress={onOpen}
      action={
        onShowMenu &&
        !isInbox && (
          <IconButton
            icon="dots-horizontal"
            label={`Options for ${folder.name}`}
            color="muted-foreground"
            onPress={onShowMenu}
          />
        )
      }
    />
  );
}
