import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

const OPEN_PROFILE = [/^Maple Street/, "Continue HH-3 to HH-4", "Profile"];

function createProfileScene(name: string, project: RegExp, bore: RegExp): Scene {
  return {
    name,
    prepareScreen: (phone) => phone.pressControls(project, /^Bores/, bore, "Profile"),
  };
}

async function tapRodMarker(phone: PreviewPage, markerIndex: number): Promise<void> {
  // The drawing's container takes the touch, so Playwright's hit test would refuse the marker.
  const markers = phone.getControl(/^Profile of/).locator("circle:not([stroke])");
  await markers.nth(markerIndex).click({ force: true });
}

export default [
  { name: "profile", prepareScreen: (phone) => phone.pressControls(...OPEN_PROFILE) },
  createProfileScene("profile-shallow", /^Northgate/, /^Lot 14/),
  createProfileScene("profile-deep", /^Northgate/, /^Creek crossing/),
  createProfileScene("profile-hilly", /^Northgate/, /^Berm crossing/),
  createProfileScene("profile-pitchless", /^Northgate/, /^Lot 13/),
  {
    name: "profile-selected-rod",
    prepareScreen: async (phone) => {
      await phone.pressControls(/^County Road/, /^Bores/, /^Road crossing/, "Profile");
      await tapRodMarker(phone, 9);
      await phone.waitForText(/^Rod 10 at/);
      await phone.pressControls("Zoom in");
    },
  },
  {
    name: "profile-one-rod",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^County Road/, "Add bore", "2", "6", "Add rod", "Profile");
    },
  },
  {
    name: "profile-empty",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^County Road/, "Add bore", "Profile");
    },
  },
  {
    name: "crossing-new",
    prepareScreen: (phone) => phone.pressControls(...OPEN_PROFILE, "Place a utility"),
  },
  {
    name: "crossing-edit",
    prepareScreen: (phone) => phone.pressControls(...OPEN_PROFILE, /^Water at/),
  },
  {
    name: "ticket-list",
    prepareScreen: (phone) => phone.pressControls(/^County Road/, /^811 Tickets/),
  },
  {
    name: "ticket-new",
    prepareScreen: (phone) => phone.pressControls(/^Maple Street/, "Add new ticket", "Save"),
  },
  {
    name: "ticket-edit",
    prepareScreen: (phone) => phone.pressControls(/^County Road/, /^811 Tickets/, /^270020458/),
  },
] satisfies Scene[];
