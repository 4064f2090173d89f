import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

/** Makes stored projects unreadable, so that the settings form throws when it opens. */
async function openFailingForm(phone: PreviewPage): Promise<void> {
  await phone.waitForText("Maple Street Fiber");
  await phone.pressDeviceControl("Airplane mode");
  await phone.pressControls(/^Maple Street/);
  await phone.waitForText("Bores");
  await phone.page.evaluate(`{
    const parseJson = JSON.parse;
    JSON.parse = (text) => parseJson(String(text).includes('"depthUnit"') ? "{" : text);
    undefined;
  }`);
  await phone.pressControls("Project settings");
  await phone.waitForText("Something went wrong");
}

export default [
  {
    name: "privacy",
    prepareScreen: (phone) => phone.pressControls(/^Settings tab/, /^Privacy/),
  },
  { name: "screen-error", prepareScreen: openFailingForm },
] satisfies Scene[];
