import { router } from "expo-router";
import type { ReactNode } from "react";

import { MenuSheet } from "./menu-sheet";

interface AddProjectFileSheetProps {
  projectId: string;
  onPickFiles: () => void;
  onClose: () => void;
}

export function AddProjectFileSheet({
  projectId,
  onPickFiles,
  onClose,
}: AddProjectFileSheetProps): ReactNode {
  return (
    <MenuSheet
      title="Add project files"
      items={[
        { title: "Pick from this phone", icon: "file-plus-outline", onSelect: onPickFiles },
        {
          title: "Attach from Documents",
          icon: "paperclip",
          onSelect: () => router.navigate(`/attach-files/${projectId}`),
        },
      ]}
      onClose={onClose}
    />
  );
}
