import { limitImageSize } from "@rodbook/client/photos";
import { drawJobsiteImage, JOBSITE_SUBJECTS } from "@rodbook/dev/stand-ins/jobsite-images";
import type {
  CompressedImage,
  CompressionOptions,
  PhotoServices,
  PickedImage,
} from "@rodbook/mobile/src/platform/photo/photo-services";

import { addToggleControl } from "../controls";

const GALLERY_SELECTION_COUNT = 3;
const DENY_CAMERA_LABEL = "Deny camera";

async function compressImage(
  sourceUri: string,
  { maxEdgePx, quality }: CompressionOptions,
): Promise<CompressedImage> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { width, height } = limitImageSize(bitmap, maxEdgePx);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return { uri: URL.createObjectURL(blob), width, height };
}

/** The camera and the gallery return drawn jobsite images at once. */
export function createPreviewPhotoServices(): PhotoServices {
  let imageCount = 0;
  let isCameraDenied = false;
  addToggleControl(DENY_CAMERA_LABEL, (isChecked) => {
    isCameraDenied = isChecked;
  });

  async function drawNextImage(): Promise<PickedImage> {
    const { data, width, height } = drawJobsiteImage(
      JOBSITE_SUBJECTS[imageCount % JOBSITE_SUBJECTS.length],
    );
    imageCount += 1;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.putImageData(new ImageData(data, width, height), 0, 0);
    return { uri: URL.createObjectURL(await canvas.convertToBlob()), exifDateTime: null };
  }

  return {
    imagePicker: {
      takePhoto: async () => (isCameraDenied ? "denied" : [await drawNextImage()]),
      pickImages: (maxCount) =>
        Promise.all(
          Array.from({ length: Math.min(maxCount, GALLERY_SELECTION_COUNT) }, drawNextImage),
        ),
      takePendingImages: async () => [],
      deleteImage: ({ uri }) => URL.revokeObjectURL(uri),
      openCameraSettings: async () =>
        window.alert(`A phone opens its settings here. Turn off "${DENY_CAMERA_LABEL}" instead.`),
    },
    compressImage,
  };
}
