import { fillField, findControl, pressControls, submitSignIn, TestPhone } from "../support/app";
import { createTestUser } from "../support/server";

/** Signs a fresh account in, turns on airplane mode, and logs three rods in a new project. */
export async function logThreeRodsOffline() {
  const user = await createTestUser();
  const phone = new TestPhone();
  await phone.openApp();
  await submitSignIn(user.email, user.password);
  await findControl("New project");
  phone.network.setOnline(false);

  await pressControls("New project");
  await fillField("Project name", "Maple Street");
  await pressControls("Feet & inches", "Create", "Add bore");
  await pressControls("2", "Next", "6", "Next", "Plus or minus", "2", "0", "Add rod");
  await pressControls("4", "Next", "Next", "Plus or minus", "1", "2", "Add rod");
  await pressControls("4", "Next", "6", "Next", "2", "Add rod");
  return { phone, user };
}
