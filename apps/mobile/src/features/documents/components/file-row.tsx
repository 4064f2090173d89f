import type { DocumentFile, FileWithPath } from "@rodbook/client/documents";
import { formatRelativeTimestamp } from "@rodbook/domain";
import { IconButton, ListRow, ProgressBar } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useToday } from "../../../state/use-today";
import { useTransferProgress } from "../../sync/use-transfer-progress";
import { formatFileSize, formatFolderPath } from "../describe-documents";
import { getFileIcon } from "../file-kinds";
import type { FileActions } from "../use-file-actions";
import { IconTile } from "./icon-tile";

const STATE_LABELS = {
  absent: "Not on this phone yet",
  pending: "Waiting to upload",
  failed: "Failed to upload",
};

interface FileRowProps {
  file: DocumentFile | FileWithPath;
  actions: FileActions;
  /** The name of the file's project, in a list that mixes private and project files. */
  projectName?: string;
}

export function FileRow({ file, actions, projectName }: FileRowProps): ReactNode {
  const fraction = useTransferProgress(file.id);
  const today = useToday();
  const isAbsent = file.state === "absent";
  const statusText =
    file.state === "uploaded"
      ? formatRelativeTimestamp(file.updatedAt, today)
      : STATE_LABELS[file.state];
  const descriptionLines = [
    `${formatFileSize(file.sizeBytes)} · ${statusText}`,
    "path" in file && `In ${formatFolderPath(file.path)}`,
    projectName && `Project: ${projectName}`,
  ];
  return (
    <>
      <ListRow
        leading={<IconTile icon={isAbsent ? "cloud-download-outline" : getFileIcon(file)} />}
        title={file.name}
        description={descriptionLines.filter(Boolean).join("\n")}
        descriptionColor={file.state === "failed" ? "destructive" : "muted-foreground"}
        onPress={() => actions.openFile(file)}
        action={
          <IconButton
            icon="dots-horizontal"
            label={`Options for ${file.name}`}
            color="muted-foreground"
            onPress={() => actions.showOverlay("menu", file)}
          />
        }
      />
      {fraction !== null && (
        <View className="px-4 pb-4">
          <ProgressBar label={isAbsent ? "Downloading" : "Uploading"} fraction={fraction} />
        </View>
      )}
    </>
  );
}
