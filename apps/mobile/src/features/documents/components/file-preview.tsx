import type { DocumentFile } from "@rodbook/client/documents";
import { Button, EmptyState, FullScreenContent, IconButton, Modal, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getPreviewKind } from "../file-kinds";
import type { FileActions } from "../use-file-actions";
import { ImagePreview } from "./image-preview";
import { TextPreview } from "./text-preview";

export function FilePreview({
  file,
  actions,
}: {
  file: DocumentFile;
  actions: FileActions;
}): ReactNode {
  const Content = getPreviewKind(file) === "image" ? ImagePreview : TextPreview;
  return (
    <Modal isOpen onClose={actions.closeOverlay} className="size-full">
      <FullScreenContent label="File preview">
        <View className="min-h-14 flex-row items-center gap-1 px-1">
          <IconButton icon="close" label="Close file" onPress={actions.closeOverlay} />
          <Text role="heading" variant="heading" isDense numberOfLines={2} className="flex-1">
            {file.name}
          </Text>
          <IconButton
            icon="share-variant-outline"
            label="Send"
            onPress={() => actions.sendFile(file)}
          />
        </View>
        <View className="flex-1 overflow-hidden bg-card">
          <Content
            fileId={file.id}
            errorState={
              <EmptyState
                icon="file-alert-outline"
                title="No preview"
                description="Rodbook can't show this file. Another app may open it."
              />
            }
          />
        </View>
        <Button
          variant="card"
          icon="open-in-new"
          label="Open in viewer"
          isDense
          className="mx-4 mt-3"
          onPress={() => actions.openInViewer(file)}
        />
      </FullScreenContent>
    </Modal>
  );
}
