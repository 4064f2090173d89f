import { PhotoRepository } from "@rodbook/client/photos";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { FormFieldProps } from "../../forms/form-field-props";
import { useAccount, useRepository } from "../../state/account-context";
import { useLocalWrite } from "../../state/use-local-write";
import { PhotoGrid } from "./components/photo-grid";
import { claimRecoveredPhotos, deliverPhoto } from "./interrupted-capture";
import type { PhotoEditor } from "./photo-editor";
import { applyPhotoDraft, type PhotosFieldValue } from "./photos-field-value";
import { useCaptureRecovery } from "./use-capture-recovery";
import { usePhotos } from "./use-photos";

interface PhotosFieldProps<Values extends FieldValues, Output> extends Pick<
  FormFieldProps<Values, Output, PhotosFieldValue>,
  "control" | "name"
> {
  /** The form's own `draftKey`, by which a photo returns to it after a kill behind the camera. */
  draftKey: string;
  /** The id of the record being edited. Omit it for a new record. */
  parentId?: string;
}

/**
 * Stages photo changes in a `useDraftForm` value. Pass that value to the `PhotoRepository`'s
 * `savePhotoDraft` in the form's `onSave`, and to `discardPhotoDraft` once its draft is discarded.
 */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  draftKey,
  parentId = "",
}: PhotosFieldProps<Values, Output>): ReactNode {
  const { store } = useAccount();
  const photoRepository = useRepository(PhotoRepository);
  const runWrite = useLocalWrite();
  const storedPhotos = usePhotos(parentId);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  // Captures and Undo finish after the render that started them, or after the form has closed.
  const latestValueRef = useRef<PhotosFieldValue>(value);
  const isMountedRef = useRef(false);
  const isDraftKeptRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      // An expired session unmounts the form with neither a save nor a discard.
      isDraftKeptRef.current =
        latestValueRef.current.isCapturing && store.drafts.getValue(draftKey) !== null;
    };
  }, [store, draftKey]);

  function updateValue(getChanges: (current: PhotosFieldValue) => Partial<PhotosFieldValue>): void {
    latestValueRef.current = { ...latestValueRef.current, ...getChanges(latestValueRef.current) };
    onChange(latestValueRef.current);
  }

  const editor: PhotoEditor = {
    captureTarget: { draftKey },
    countPhotos: () => {
      const photos = photoRepository.listPhotos(parentId);
      return (
        isMountedRef.current ? applyPhotoDraft(store, photos, latestValueRef.current) : photos
      ).length;
    },
    addPhoto: (photo) => {
      if (isMountedRef.current)
        updateValue(({ stagedPhotos }) => ({ stagedPhotos: [...stagedPhotos, photo] }));
      else if (isDraftKeptRef.current) deliverPhoto(store, { draftKey }, photo);
      else void store.media.deleteUnreferencedFiles([photo.id]);
    },
    setCaption: (photoId, caption) =>
      updateValue(({ captionsById }) => ({
        captionsById: { ...captionsById, [photoId]: caption },
      })),
    deletePhoto: (photoId) =>
      updateValue(({ deletedIds }) => ({ deletedIds: [...deletedIds, photoId] })),
    restorePhoto: (photoId) => {
      if (isMountedRef.current) {
        updateValue(({ deletedIds }) => ({
          deletedIds: deletedIds.filter((id) => id !== photoId),
        }));
        return true;
      }
      const isStored = photoRepository.hasPhoto(photoId);
      if (isStored) photoRepository.restorePhoto(photoId);
      return isStored;
    },
    onCapturingChange: (isCapturing) => updateValue(() => ({ isCapturing })),
  };

  function claimPhotos(): void {
    runWrite(() => claimRecoveredPhotos(store, draftKey, editor.addPhoto));
  }

  // A capture that an earlier mount started can finish after the form has opened again.
  const handleDraftsChange = useEffectEvent(claimPhotos);
  useEffect(
    () =>
      store.database.changes.subscribe((topics) => {
        if (topics.has("drafts")) handleDraftsChange();
      }),
    [store],
  );

  useCaptureRecovery(() => {
    claimPhotos();
    // A draft that was stored behind the camera still has the flag set.
    if (latestValueRef.current.isCapturing) updateValue(() => ({ isCapturing: false }));
  });

  return (
    <PhotoGrid
      photos={applyPhotoDraft(store, storedPhotos, value)}
      editor={editor}
      errorMessage={fieldState.error?.message}
    />
  );
}
