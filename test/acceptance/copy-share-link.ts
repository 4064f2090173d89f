import { pressControls, type TestPhone } from "../support/app";

/** Creates a link from Project Home, copies it, and returns the path on the clipboard. */
export async function copyShareLink(phone: TestPhone, projectId: string) {
  await phone.openApp(`/projects/${projectId}`);
  await pressControls("Share project", "Create link", "Copy");
  return new URL(await phone.platformServices.readClipboardText()).pathname;
}
