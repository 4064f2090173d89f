import type { PhotoServices } from "./photo-services";

export function createPhotoServices(): PhotoServices {
  return {};
}
