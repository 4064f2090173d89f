import { compressImage } from "./compress-image";
import { imagePicker } from "./image-picker";
import type { PhotoServices } from "./photo-services";

export function createPhotoServices(): PhotoServices {
  return { imagePicker, compressImage };
}
