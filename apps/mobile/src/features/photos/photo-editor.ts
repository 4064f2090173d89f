import type { MediaFile } from "@rodbook/client/media";
import type { StagedPhoto } from "@rodbook/client/photos";

import type { CaptureTarget } from "./interrupted-capture";

/** A stored photo, or one that is staged in a form. */
export interface DisplayedPhoto extends StagedPhoto {
  caption: string;
  file: MediaFile | { state: "staged"; uri: string };
}

export type PhotoState = DisplayedPhoto["file"]["state"];

/** Changes a record's photos, at once or in a form's draft. A method throws if its write fails. */
export interface PhotoEditor {
  captureTarget: CaptureTarget;
  /** Reads the current count, which a render's list can be behind. */
  countPhotos(): number;
  addPhoto(photo: StagedPhoto): void;
  setCaption(photoId: string, caption: string): void;
  deletePhoto(photoId: string): void;
  /** Returns false for a photo that was never saved and whose form has closed. */
  restorePhoto(photoId: string): boolean;
  /** Reports the time from opening a picker until its last photo is added. */
  onCapturingChange?(isCapturing: boolean): void;
}
