import type { SyncRecord } from "@rodbook/domain";

import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

function createScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return { name, prepareScreen: (phone) => phone.pressControls(/^Maple Street/, ...labels) };
}

async function openGasUtility(phone: PreviewPage): Promise<void> {
  await phone.pressControls(/^Maple Street/, /^Utilities/, /^Gas,/);
  await phone.getControl(/^Photo 1,.*Uploaded/).waitFor();
  await phone.getControl(/^Photo 2,.*Uploaded/).waitFor();
}

/** Unassigns the locator in this phone's pulls only, because the scenes share one server. */
async function openUnassignedUtility(phone: PreviewPage): Promise<void> {
  const deletedMemberships: SyncRecord[] = [];
  let isUnassigned = false;
  await phone.page.route(/\/sync\/pull/, async (route) => {
    const response = await route.fetch();
    const json: { records: SyncRecord[] } = await response.json();
    for (const { entity, payload } of json.records) {
      if (entity !== "projectMember") continue;
      deletedMemberships.push({
        entity,
        payload: { ...payload, deleted: true, updatedAt: new Date().toISOString() },
      });
    }
    if (isUnassigned) json.records.push(...deletedMemberships);
    await route.fulfill({ response, json });
  });
  await phone.signIn(DEV_USERS.locator.username);
  await openGasUtility(phone);

  await phone.pressDeviceControl("Airplane mode");
  isUnassigned = true;
  await phone.pressDeviceControl("Airplane mode");
  await phone.getControl("Save").waitFor({ state: "detached" });
}

export default [
  createScene("utility-list", /^Utilities/),
  { name: "utility-form", prepareScreen: openGasUtility },
  { name: "utility-read-only", username: null, prepareScreen: openUnassignedUtility },
  createScene("utility-invalid", "Add utility", "Save"),
  createScene("tie-in-list", /^Tie-ins/),
  createScene("tie-in-form", /^Tie-ins/, /^Cabinet feed,/),
  createScene("tie-in-edit-location", /^Tie-ins/, /^Cabinet feed,/, "Edit location"),
  createScene("vault-list", /^Vaults/),
  createScene("vault-new", "Add vault inspection"),
  createScene("vault-form", /^Vaults/, /^HH-/),
  createScene("traffic-plan-new", "Add traffic control plan"),
  createScene("traffic-plan-list", /^Traffic Control/),
  createScene("traffic-plan-form", /^Traffic Control/, /^Flagging,/),
  createScene("restoration-new", "Add restoration"),
  createScene("restoration-list", /^Restorations/),
  createScene("restoration-form", /^Restorations/, /^Asphalt,/),
  {
    name: "utility-list-empty",
    prepareScreen: (phone) => phone.pressControls(/^Northgate/, /^Utilities/),
  },
  {
    name: "utility-form-end",
    prepareScreen: async (phone) => {
      await openGasUtility(phone);
      await phone.getControl("Delete utility").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "tie-in-location-denied",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Deny location");
      await phone.pressControls(/^Maple Street/, "Add tie-in");
    },
  },
] satisfies Scene[];
