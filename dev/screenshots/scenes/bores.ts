import { gunzipSync, gzipSync } from "node:zlib";

import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

const OPEN_BORE = [/^Maple Street/, /^Bores/, /^HH-3 to HH-4/];

/** Makes the server reject the next rod, by raising its depth past the limit on the way. */
async function logRejectedRod(phone: PreviewPage): Promise<void> {
  await phone.page.route(/\/sync\/push/, (route) => {
    const body = gunzipSync(route.request().postDataBuffer() ?? "").toString();
    return route.continue({ postData: gzipSync(body.replace(/"depthIn":\d+/, '"depthIn":1201')) });
  });
  await phone.pressControls(...OPEN_BORE, "Same", "Add rod", /back$/, /^Settings tab/, "Review");
}

async function addCrossing(phone: PreviewPage, utility: RegExp, station: string): Promise<void> {
  await phone.pressControls("Place a utility", utility);
  await phone.fillField("Station", station);
  await phone.pressControls("Save");
}

export default [
  { name: "bore-list", prepareScreen: (phone) => phone.pressControls(/^Maple Street/, /^Bores/) },
  {
    name: "bore-rods",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, "4", "Next", "6", "Next", "4"),
  },
  {
    name: "bore-rods-error",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, "4", "5", "6", "Add rod"),
  },
  {
    name: "bore-rods-edit",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, /^Rod 11,/),
  },
  {
    name: "bore-rods-note",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, /^Rod 11,/, "Note"),
  },
  {
    name: "bore-rods-undo",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(...OPEN_BORE, /^Rod 11,/, "Delete", "Hide keypad");
    },
  },
  {
    name: "bore-new",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^Northgate/, "Add bore");
    },
  },
  {
    name: "bore-rename",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, "Rename bore"),
  },
  { name: "bore-details", prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, "Details") },
  {
    name: "bore-details-form",
    prepareScreen: (phone) => phone.pressControls(...OPEN_BORE, "Details", "Edit details"),
  },
  {
    name: "bore-rods-hint",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(
        ...OPEN_BORE,
        "4",
        "5",
        "Next",
        "Next",
        "1",
        "5",
        "Add rod",
        /^Rod 13,/,
      );
    },
  },
  {
    name: "bore-rods-notices",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^County Road/, "Add bore", "4", "0", "Add rod", "Profile");
      await addCrossing(phone, /^Fiber ·/, "9");
      await addCrossing(phone, /^Gas ·/, "15");
      await addCrossing(phone, /^Electric ·/, "22");
      await phone.pressControls("Rods");
    },
  },
  {
    name: "bore-start-station",
    prepareScreen: async (phone) => {
      await phone.pressControls(...OPEN_BORE, "Details", "Edit details");
      await phone.fillField("Start station", "1+50");
      await phone
        .getControl("Keep their stations")
        .evaluate((chip) => chip.scrollIntoView({ block: "center" }));
    },
  },
  {
    name: "bore-list-statuses",
    prepareScreen: (phone) => phone.pressControls(/^Northgate/, /^Bores/),
  },
  { name: "failed-changes", prepareScreen: logRejectedRod },
] satisfies Scene[];
