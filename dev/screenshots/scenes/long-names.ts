import type { PreviewPage } from "../../preview-page";
import { createOfflineProject, LONG_PROJECT_NAME } from "../offline-project";
import type { Scene } from "../scene";

const LONG_NAME = "Handhole 14A at Northwest Industrial Parkway to the splice vault behind Lot 22";

async function createBore(phone: PreviewPage, ...labels: (string | RegExp)[]): Promise<void> {
  await createOfflineProject(phone);
  await phone.pressControls("Add bore", "Rename bore");
  await phone.fillField("Name", LONG_NAME);
  await phone.pressControls("Save name", "4", "Add rod", ...labels);
}

export default [
  { name: "long-name-project-home", prepareScreen: (phone) => createBore(phone, /back$/) },
  { name: "long-name-bore", prepareScreen: (phone) => createBore(phone, "Details") },
  { name: "long-name-report", prepareScreen: (phone) => createBore(phone, "Sign and send") },
  {
    name: "long-name-crossing",
    prepareScreen: async (phone) => {
      await createBore(phone, "Profile", "Place a utility", "Add utility", "Telecom");
      await phone.fillField("Owner", "Central Prairie Rural Telephone Cooperative Association");
      await phone.pressControls("Save");
    },
  },
  {
    name: "long-name-tie-in-list",
    prepareScreen: async (phone) => {
      await createOfflineProject(phone);
      await phone.pressControls(/^Tie-ins/, "Add tie-in", "Orange");
      await phone.fillField("Label", LONG_NAME);
      await phone.fillField("Length, feet", "125");
      await phone.pressControls("Save");
    },
  },
  {
    name: "long-name-folder",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^Documents tab/, "Add files or a folder", "New folder");
      await phone.fillField("Name", LONG_NAME);
      await phone.pressControls("Create folder");
    },
  },
  {
    name: "long-name-time-entry",
    prepareScreen: async (phone) => {
      await createOfflineProject(phone);
      await phone.pressControls(/^Assignments tab/, "Add entry", "Note");
      await phone.getControl(LONG_PROJECT_NAME).scrollIntoViewIfNeeded();
    },
  },
] satisfies Scene[];
