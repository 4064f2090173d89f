import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

const TAB_LABEL = /^Documents tab/;
const PROJECT_LABEL = /^Maple Street Fiber/;

function openProjectFolder(phone: PreviewPage, ...labels: (string | RegExp)[]): Promise<void> {
  return phone.pressControls(TAB_LABEL, /^Maple Street Fiber, \d+ files/, ...labels);
}

export default [
  { name: "documents", prepareScreen: (phone) => phone.pressControls(TAB_LABEL) },
  {
    name: "documents-empty",
    username: DEV_USERS.newHire.username,
    prepareScreen: (phone) => phone.pressControls(TAB_LABEL),
  },
  { name: "documents-folder", prepareScreen: (phone) => openProjectFolder(phone) },
  {
    name: "documents-search",
    prepareScreen: async (phone) => {
      await phone.pressControls(TAB_LABEL);
      await phone.fillField("Search all files", "plan");
    },
  },
  {
    name: "documents-menu",
    prepareScreen: (phone) => openProjectFolder(phone, "Options for Site notes.txt"),
  },
  {
    name: "documents-rename",
    prepareScreen: (phone) => openProjectFolder(phone, "Options for Site notes.txt", "Rename"),
  },
  {
    name: "documents-move",
    prepareScreen: (phone) =>
      phone.pressControls(TAB_LABEL, /^Inbox/, /^Options for Hydrant/, "Move", PROJECT_LABEL),
  },
  {
    name: "documents-text",
    prepareScreen: (phone) => openProjectFolder(phone, /^Site notes.txt, .*today/),
  },
  {
    name: "documents-image",
    prepareScreen: (phone) => openProjectFolder(phone, /^Lane closure.jpg, .*today/),
  },
  {
    name: "documents-refused",
    prepareScreen: async (phone) => {
      await phone.pressControls(TAB_LABEL, /^Inbox/);
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressDeviceControl("Share a PDF and a 62 MB file in");
      await phone.waitForText("1 file not added");
    },
  },
  {
    name: "documents-project",
    prepareScreen: (phone) => phone.pressControls(PROJECT_LABEL, /^Files, /),
  },
  {
    name: "documents-attach",
    prepareScreen: (phone) =>
      phone.pressControls(PROJECT_LABEL, "Add file", "Attach from Documents", /^Frac-out plan/),
  },
] satisfies Scene[];
