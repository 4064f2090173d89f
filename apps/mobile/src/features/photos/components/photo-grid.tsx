import { MAX_PHOTOS_PER_RECORD } from "@rodbook/domain";
import { Button, Field, Message } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useServices } from "../../../state/app-context";
import { PHOTO_LIMIT_MESSAGE, summarizePhotoStates } from "../describe-photos";
import type { DisplayedPhoto, PhotoEditor } from "../photo-editor";
import { usePhotoCapture } from "../use-photo-capture";
import { ActionTile, PhotoTile, SpinnerTile } from "./photo-tiles";
import { PhotoViewer } from "./photo-viewer";

interface PhotoGridProps {
  photos: readonly DisplayedPhoto[];
  editor: PhotoEditor;
  isReadOnly?: boolean;
  errorMessage?: string;
}

/** Thumbnails that open the viewer, followed by the Camera and Gallery buttons. */
export function PhotoGrid({
  photos,
  editor,
  isReadOnly = false,
  errorMessage,
}: PhotoGridProps): ReactNode {
  const { imagePicker } = useServices();
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const isFull = photos.length >= MAX_PHOTOS_PER_RECORD;
  const canAddPhotos = !isReadOnly && !isFull;
  const capture = usePhotoCapture(editor, { canAddPhotos });
  if (isReadOnly && photos.length === 0) return null;

  const viewedIndex = photos.findIndex((photo) => photo.id === viewedPhotoId);
  const countSuffix = photos.length <= MAX_PHOTOS_PER_RECORD ? ` of ${MAX_PHOTOS_PER_RECORD}` : "";
  const hintLines = [summarizePhotoStates(photos), isFull && !isReadOnly && PHOTO_LIMIT_MESSAGE];
  return (
    <>
      <Field
        label={`Photos · ${photos.length}${countSuffix}`}
        hint={hintLines.filter(Boolean).join("\n")}
        errorMessage={errorMessage}
      >
        {capture.isCameraDenied && canAddPhotos && (
          <Message
            tone="warning"
            icon="camera-off-outline"
            text="Rodbook isn't allowed to use the camera. Allow it in Settings, or pick photos from the gallery."
          >
            <Button variant="plain" label="Use gallery" onPress={capture.pickPhotos} />
            <Button
              variant="plain"
              label="Open Settings"
              onPress={() => void imagePicker.openCameraSettings()}
            />
          </Message>
        )}
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              photoNumber={index + 1}
              onPress={() => setViewedPhotoId(photo.id)}
            />
          ))}
          {capture.isCapturing && <SpinnerTile />}
          {canAddPhotos && !capture.isCapturing && (
            <>
              <ActionTile icon="camera-outline" label="Camera" onPress={capture.takePhoto} />
              <ActionTile icon="image-outline" label="Gallery" onPress={capture.pickPhotos} />
            </>
          )}
        </View>
      </Field>
      {viewedIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          index={viewedIndex}
          editor={editor}
          isReadOnly={isReadOnly}
          onSelect={setViewedPhotoId}
        />
      )}
    </>
  );
}
