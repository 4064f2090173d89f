import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

const OPEN_DETAILS = [/^Maple Street/, /^Bores/, /^HH-3 to HH-4/, "Details"];

/** Opens the bore's photos, and turns the network off once they have downloaded. */
async function openPhotosOffline(phone: PreviewPage): Promise<void> {
  await phone.pressControls(...OPEN_DETAILS);
  await phone.getControl(/^Photo 1,.*Uploaded/).waitFor();
  await phone.getControl(/^Photo 2,.*Uploaded/).waitFor();
  await phone.pressDeviceControl("Airplane mode");
}

async function openAbsentPhotos(phone: PreviewPage): Promise<void> {
  await phone.page.route("**/media/**", (route) => route.abort());
  await phone.signIn(DEV_USERS.locator.username);
  await phone.pressControls(...OPEN_DETAILS);
}

function createOfflineScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    prepareScreen: async (phone) => {
      await openPhotosOffline(phone);
      await phone.pressControls(...labels);
      await phone.getControl("Working").waitFor({ state: "detached" });
    },
  };
}

export default [
  createOfflineScene("photos-pending", "Gallery"),
  createOfflineScene("photos-limit", "Gallery", "Gallery", "Camera", "Camera"),
  createOfflineScene("photos-viewer", /^Photo 1,/),
  createOfflineScene("photos-viewer-zoomed", /^Photo 1,/, "Next photo", "Zoom in or out"),
  createOfflineScene("photos-caption", /^Photo 1,/, "Edit caption"),
  createOfflineScene("photos-undo", /^Photo 1,/, "Delete photo"),
  {
    name: "photos-camera-denied",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Deny camera");
      await phone.pressControls(...OPEN_DETAILS, "Camera");
    },
  },
  { name: "photos-absent", username: null, prepareScreen: openAbsentPhotos },
  {
    name: "photos-viewer-absent",
    username: null,
    prepareScreen: async (phone) => {
      await openAbsentPhotos(phone);
      await phone.pressControls(/^Photo 1,/);
    },
  },
] satisfies Scene[];
