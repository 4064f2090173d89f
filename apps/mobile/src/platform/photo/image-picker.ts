import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import { openSettings } from "expo-linking";

import type { ImagePicker, PickedImage } from "./photo-services";

// Full quality, because `compressImage` encodes the image again.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function listImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal ?? null,
  }));
}

export const imagePicker: ImagePicker = {
  takePhoto: async () => {
    if (!(await requestCameraPermissionsAsync()).granted) return "denied";
    try {
      return listImages(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Before Android 10, the launch also asks for the storage permission.
      if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
      throw error;
    }
  },
  pickImages: async (maxCount) =>
    listImages(
      await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        exif: true,
        shouldDownloadFromNetwork: true,
      }),
    ),
  takePendingImages: async () => {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listImages(result) : [];
  },
  deleteImage: ({ uri }) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  openCameraSettings: openSettings,
};
