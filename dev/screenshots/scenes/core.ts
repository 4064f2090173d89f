import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

const LONG_PROJECT_NAME =
  "Northwest Industrial Parkway and Old Highway 141 Feeder Relocation, Segment 12";

/** Turns airplane mode on first, so that the project does not reach other scenes. */
async function createOfflineProject(phone: PreviewPage): Promise<void> {
  await phone.pressDeviceControl("Airplane mode");
  await phone.pressControls("New project");
  await phone.fillField("Project name", LONG_PROJECT_NAME);
  await phone.pressControls("Create");
  await phone.waitForText("Bores");
}

export default [
  {
    name: "sign-in",
    username: null,
    prepareScreen: async (phone) => {
      await phone.fillField("Email or username", "nobody");
      await phone.fillField("Password", "incorrect");
      await phone.pressControls("Sign in");
      await phone.waitForText("Invalid credentials");
    },
  },
  { name: "projects", prepareScreen: (phone) => phone.waitForText("Maple Street Fiber") },
  {
    name: "projects-empty",
    username: DEV_USERS.newHire.username,
    prepareScreen: (phone) => phone.waitForText("No projects yet"),
  },
  {
    name: "projects-offline",
    prepareScreen: async (phone) => {
      await createOfflineProject(phone);
      await phone.pressControls(/back$/);
    },
  },
  { name: "project-new", prepareScreen: (phone) => phone.pressControls("New project", "Create") },
  { name: "project-home", prepareScreen: (phone) => phone.pressControls(/^Maple Street/) },
  { name: "project-home-long-name", prepareScreen: createOfflineProject },
  {
    name: "project-settings",
    prepareScreen: (phone) => phone.pressControls(/^Maple Street/, "Project settings"),
  },
  {
    name: "project-settings-member",
    username: DEV_USERS.locator.username,
    prepareScreen: (phone) => phone.pressControls(/^Maple Street/, "Project settings"),
  },
  {
    name: "project-delete",
    prepareScreen: (phone) =>
      phone.pressControls(/^Maple Street/, "Project settings", "Delete project"),
  },
  { name: "settings", prepareScreen: (phone) => phone.pressControls(/^Settings tab/) },
  {
    name: "settings-sign-out",
    prepareScreen: async (phone) => {
      await createOfflineProject(phone);
      await phone.pressControls(/^Settings tab/, "Sign out");
    },
  },
] satisfies Scene[];
