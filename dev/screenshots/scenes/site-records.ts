import type { Scene } from "../scene";

function createScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return { name, prepareScreen: (phone) => phone.pressControls(/^Maple Street/, ...labels) };
}

export default [
  createScene("utility-list", /^Utilities/),
  createScene("utility-form", /^Utilities/, /^Gas,/),
  createScene("utility-invalid", "Add utility", "Save"),
  createScene("tie-in-list", /^Tie-ins/),
  createScene("tie-in-form", /^Tie-ins/, /^Cabinet feed,/),
  createScene("tie-in-edit-location", /^Tie-ins/, /^Cabinet feed,/, "Edit location"),
  createScene("vault-list", /^Vaults/),
  createScene("vault-new", "Add vault inspection"),
  createScene("traffic-plan-list", /^Traffic Control/),
  createScene("traffic-plan-form", /^Traffic Control/, /^Flagging,/),
  createScene("restoration-list", /^Restorations/),
  createScene("restoration-form", /^Restorations/, /^Asphalt,/),
  {
    name: "utility-list-empty",
    prepareScreen: (phone) => phone.pressControls(/^Northgate/, /^Utilities/),
  },
  {
    name: "utility-form-end",
    prepareScreen: async (phone) => {
      await phone.pressControls(/^Maple Street/, /^Utilities/, /^Gas,/);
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
