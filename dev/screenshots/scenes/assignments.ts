import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

const TAB_LABEL = /^Assignments tab/;

async function openNewEntry(phone: PreviewPage): Promise<void> {
  await phone.waitForText("Maple Street Fiber");
  await phone.pressDeviceControl("Airplane mode");
  await phone.pressControls(TAB_LABEL, "Add entry");
}

export default [
  { name: "assignments", prepareScreen: (phone) => phone.pressControls(TAB_LABEL) },
  {
    name: "assignments-empty",
    username: DEV_USERS.newHire.username,
    prepareScreen: (phone) => phone.pressControls(TAB_LABEL),
  },
  {
    name: "assignments-copy-workday",
    prepareScreen: (phone) => phone.pressControls(TAB_LABEL, "Next month", /^Saturday/),
  },
  {
    name: "assignments-overlap",
    prepareScreen: async (phone) => {
      await openNewEntry(phone);
      await phone.pressControls("Sick", "Save");
      await phone.getControl(/^Note, /).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "assignments-entry",
    prepareScreen: (phone) => phone.pressControls(TAB_LABEL, /^Work · Maple Street/, "30"),
  },
  {
    name: "assignments-entry-night-shift",
    prepareScreen: async (phone) => {
      await openNewEntry(phone);
      await phone.fillField("Start", "22:00");
      await phone.fillField("End", "06:00");
      await phone.pressControls("Save");
    },
  },
  {
    name: "assignments-entry-project",
    prepareScreen: async (phone) => {
      await openNewEntry(phone);
      await phone.pressControls("PTO", /^Project, /);
    },
  },
] satisfies Scene[];
