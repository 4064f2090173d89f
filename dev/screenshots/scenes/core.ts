import { DEV_USERS } from "../../seed/logins";
import { createOfflineProject } from "../offline-project";
import type { Scene } from "../scene";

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
  { name: "project-home-empty", prepareScreen: createOfflineProject },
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
  {
    name: "projects-deleted",
    prepareScreen: async (phone) => {
      await createOfflineProject(phone);
      await phone.pressControls(
        "Project settings",
        "Delete project",
        "Delete for everyone",
        "Recently deleted projects",
      );
    },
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
