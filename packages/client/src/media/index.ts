export type { FileStore } from "./file-store";
export { FILE_DAMAGED_CODE, MediaTooLargeError } from "./media-errors";
export type { MediaFile, StagedFile } from "./media-store";
export type { MediaRequest, MediaTransport } from "./media-transport";
