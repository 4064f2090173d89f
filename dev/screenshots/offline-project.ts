import type { PreviewPage } from "../preview-page";

export const LONG_PROJECT_NAME =
  "Northwest Industrial Parkway and Old Highway 141 Feeder Relocation, Segment 12";

/** Turns airplane mode on first, so that the project does not reach other scenes. */
export async function createOfflineProject(phone: PreviewPage): Promise<void> {
  await phone.pressDeviceControl("Airplane mode");
  await phone.pressControls("New project");
  await phone.fillField("Project name", LONG_PROJECT_NAME);
  await phone.pressControls("Create");
  await phone.waitForText("Bores");
}
