import type { PhotoServices } from "@rodbook/mobile/src/platform/photo/photo-services";

export function createPreviewPhotoServices(): PhotoServices {
  return {};
}
