import { Button, FullScreenContent, IconButton, Modal, Text } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { DisplayedPhoto, PhotoEditor } from "../photo-editor";
import { useDeletePhoto } from "../use-delete-photo";
import { CaptionSheet } from "./caption-sheet";
import { PhotoDetails } from "./photo-details";
import { PhotoPager } from "./photo-pager";

interface PhotoViewerProps {
  photos: readonly DisplayedPhoto[];
  index: number;
  editor: PhotoEditor;
  isReadOnly: boolean;
  /** Null closes the viewer. */
  onSelect: (photoId: string | null) => void;
}

export function PhotoViewer({
  photos,
  index,
  editor,
  isReadOnly,
  onSelect,
}: PhotoViewerProps): ReactNode {
  const deletePhoto = useDeletePhoto(editor);
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const photo = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;

  function handleDelete(): void {
    const adjacentPhoto: DisplayedPhoto | undefined = photos[index + 1] ?? photos[index - 1];
    if (deletePhoto(photo.id)) onSelect(adjacentPhoto?.id ?? null);
  }

  return (
    <>
      <Modal
        isOpen
        onClose={() => onSelect(null)}
        isKeyboardDismissable={!isEditingCaption}
        className="size-full"
      >
        <FullScreenContent label="Photo viewer">
          <View className="h-14 flex-row items-center gap-1 px-1">
            <IconButton icon="close" label="Close photo" onPress={() => onSelect(null)} />
            <Text role="heading" aria-live="polite" variant="title" isDense className="flex-1">
              {title}
            </Text>
            {!isReadOnly && (
              <IconButton
                icon="trash-can-outline"
                label="Delete photo"
                color="destructive"
                onPress={handleDelete}
              />
            )}
          </View>
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={(nextIndex) => onSelect(photos[nextIndex].id)}
          />
          <PhotoDetails photo={photo} />
          {!isReadOnly && (
            <Button
              variant="card"
              icon="pencil-outline"
              label={photo.caption ? "Edit caption" : "Add caption"}
              isDense
              className="mx-4 mt-3"
              onPress={() => setIsEditingCaption(true)}
            />
          )}
        </FullScreenContent>
      </Modal>
      {isEditingCaption && (
        <CaptionSheet
          title={title}
          photo={photo}
          editor={editor}
          onClose={() => setIsEditingCaption(false)}
        />
      )}
    </>
  );
}
