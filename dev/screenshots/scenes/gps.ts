import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

const OPEN_GPS_CAPTURE = [/^Maple Street/, /^Bores/, /^HH-3 to HH-4/, "Continue to GPS"];

async function openGpsCapture(phone: PreviewPage, ...deviceControls: string[]): Promise<void> {
  for (const label of deviceControls) await phone.pressDeviceControl(label);
  await phone.pressControls(...OPEN_GPS_CAPTURE);
}

export default [
  {
    name: "gps-capture",
    prepareScreen: (phone) => openGpsCapture(phone, "Walk one rod", "Walk one rod"),
  },
  {
    name: "gps-weak-accuracy",
    prepareScreen: async (phone) => {
      await openGpsCapture(phone, "Airplane mode", "Weak GPS accuracy", "Walk one rod");
      await phone.pressControls("Capture point");
    },
  },
  { name: "gps-denied", prepareScreen: (phone) => openGpsCapture(phone, "Deny location") },
  {
    name: "gps-empty",
    prepareScreen: async (phone) => {
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(/^Northgate/, "Add bore", "Continue to GPS");
    },
  },
  {
    name: "gps-edit-point",
    prepareScreen: (phone) => phone.pressControls(...OPEN_GPS_CAPTURE, /^Point 5,/),
  },
  {
    name: "project-map",
    prepareScreen: (phone) => phone.pressControls(/^Maple Street/, "Project map"),
  },
] satisfies Scene[];
