import { MAX_PHOTOS_PER_RECORD } from "@rodbook/domain";
import { useShowToast } from "@rodbook/ui";
import { useRef } from "react";

import { useServices } from "../../state/app-context";
import { isDoubleTap } from "../../state/double-tap";
import { useUndoableWrite } from "../../state/use-local-write";
import { PHOTO_LIMIT_MESSAGE } from "./describe-photos";
import type { PhotoEditor } from "./photo-editor";

/** Returns a function that deletes a photo, offers Undo, and returns its success. */
export function useDeletePhoto(editor: PhotoEditor): (photoId: string) => boolean {
  const runUndoableWrite = useUndoableWrite();
  const showToast = useShowToast();
  const services = useServices();
  const lastDeleteTimeMsRef = useRef(0);

  function restorePhoto(photoId: string, maxPhotoCount: number): void {
    if (editor.countPhotos() >= maxPhotoCount) {
      showToast({ message: PHOTO_LIMIT_MESSAGE });
    } else if (!editor.restorePhoto(photoId)) {
      showToast({ message: "That photo was never saved, so it can't be brought back." });
    }
  }

  return function deletePhoto(photoId) {
    const timeMs = services.getDeviceTimeMs();
    // The second press would delete the photo that replaces the deleted one.
    if (isDoubleTap(lastDeleteTimeMsRef.current, timeMs)) return false;
    lastDeleteTimeMsRef.current = timeMs;

    // Two phones can together exceed the limit; Undo may return to that count.
    const maxPhotoCount = Math.max(MAX_PHOTOS_PER_RECORD, editor.countPhotos());
    return runUndoableWrite({
      message: "Photo deleted",
      write: () => editor.deletePhoto(photoId),
      undo: () => restorePhoto(photoId, maxPhotoCount),
    });
  };
}
