import { MAX_PHOTOS_PER_RECORD, type Coordinates } from "@rodbook/domain";
import { useShowToast } from "@rodbook/ui";
import { useIsFocused } from "expo-router";
import { useRef, useState } from "react";

import type { PickedImage } from "../../platform/photo/photo-services";
import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { describeStorageError } from "../../state/describe-error";
import { useFreshFix } from "../location/use-fresh-fix";
import { describeCaptureErrors } from "./describe-photos";
import { runRecoverableCapture } from "./interrupted-capture";
import type { PhotoEditor } from "./photo-editor";
import { stageImages } from "./stage-images";

/** Android pauses GPS behind the camera, so a capture this short takes the fix from before it. */
const MAX_STATIONARY_CAPTURE_MS = 30_000;

const CAMERA_FAILURE_MESSAGE = "The camera didn't open. Try again, or use the gallery.";
const GALLERY_FAILURE_MESSAGE =
  "The gallery couldn't load that. A photo kept in the cloud needs signal.";

interface PhotoCapture {
  isCapturing: boolean;
  isCameraDenied: boolean;
  takePhoto(): void;
  pickPhotos(): void;
}

export function usePhotoCapture(
  editor: PhotoEditor,
  { canAddPhotos }: { canAddPhotos: boolean },
): PhotoCapture {
  const services = useServices();
  const { store } = useAccount();
  const showToast = useShowToast();
  const getFreshFix = useFreshFix({ isEnabled: useIsFocused() && canAddPhotos });
  const [isCapturing, setIsCapturing] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  // A double tap arrives before the render that shows `isCapturing`.
  const isCapturingRef = useRef(false);

  async function addImages(images: PickedImage[], position: Coordinates | null): Promise<void> {
    const errors = await stageImages(services, store, {
      images,
      capturedAtMs: store.clock.getTimeMs(),
      position,
      onPhoto: editor.addPhoto,
    });
    if (errors.length > 0) showToast({ message: describeCaptureErrors(errors) });
  }

  async function addCameraPhoto(): Promise<void> {
    const startFix = getFreshFix();
    const startMs = services.getDeviceTimeMs();
    const result = await runRecoverableCapture(store, editor.captureTarget, () =>
      services.imagePicker.takePhoto(),
    );
    setIsCameraDenied(result === "denied");
    if (result === "denied") return;
    const isStationary = services.getDeviceTimeMs() - startMs <= MAX_STATIONARY_CAPTURE_MS;
    await addImages(result, getFreshFix() ?? (isStationary ? startFix : null));
  }

  async function addGalleryPhotos(maxCount: number): Promise<void> {
    const images = await runRecoverableCapture(store, editor.captureTarget, () =>
      services.imagePicker.pickImages(maxCount),
    );
    await addImages(images, null);
  }

  function setCapturing(value: boolean): void {
    isCapturingRef.current = value;
    setIsCapturing(value);
    editor.onCapturingChange?.(value);
  }

  function startCapture(
    capture: (maxCount: number) => Promise<void>,
    failureMessage: string,
  ): void {
    const maxCount = MAX_PHOTOS_PER_RECORD - editor.countPhotos();
    if (isCapturingRef.current || maxCount < 1) return;
    setCapturing(true);
    void capture(maxCount)
      .catch((error: unknown) =>
        showToast({ message: describeStorageError(error) ?? failureMessage }),
      )
      .finally(() => setCapturing(false));
  }

  return {
    isCapturing,
    isCameraDenied,
    takePhoto: () => startCapture(addCameraPhoto, CAMERA_FAILURE_MESSAGE),
    pickPhotos: () => startCapture(addGalleryPhotos, GALLERY_FAILURE_MESSAGE),
  };
}
