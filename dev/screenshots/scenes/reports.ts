import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

const OPEN_REPORT = [/^Maple Street/, /^Bores/, /^HH-3 to HH-4/, "Sign and send"];
const OPEN_EXPORT = [/^Maple Street/, "Export project"];
const SIGNATURE_POINT_COUNT = 70;

/** Draws a row of shrinking loops across the pad. */
async function drawSignature(phone: PreviewPage): Promise<void> {
  await phone.pressControls(...OPEN_REPORT);
  await phone.pressDeviceControl("Airplane mode");
  await phone.pressControls("Sign as foreman", "Mark complete and sign");
  const pad = phone.getControl("Signature box");
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error("The signature pad has no bounding box");

  const { mouse } = phone.page;
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index++) {
    const radius = 0.3 - (0.24 * index) / SIGNATURE_POINT_COUNT;
    const x = 0.15 + (0.7 * index) / SIGNATURE_POINT_COUNT + 0.25 * radius * Math.sin(index / 2);
    const y = 0.45 + radius * Math.cos(index / 2);
    await mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

async function signAndPress(phone: PreviewPage, ...labels: (string | RegExp)[]): Promise<void> {
  await drawSignature(phone);
  await phone.pressControls("Sign bore log", ...labels);
}

export default [
  {
    name: "report-complete",
    prepareScreen: (phone) => phone.pressControls(...OPEN_REPORT, "Sign as foreman"),
  },
  { name: "report-signing", prepareScreen: drawSignature },
  { name: "report-signed", prepareScreen: (phone) => signAndPress(phone) },
  { name: "report-signature", prepareScreen: (phone) => signAndPress(phone, /^Foreman, Signed/) },
  {
    name: "report-changed",
    prepareScreen: async (phone) => {
      await signAndPress(phone);
      await phone.waitForText(/^Signed by/);
      await phone.pressControls(/back$/, /^Rod 11,/, "Delete", "Dismiss", "Sign and send");
    },
  },
  {
    name: "report-close-out",
    prepareScreen: (phone) => phone.pressControls(...OPEN_EXPORT, "Today"),
  },
  {
    name: "report-data",
    prepareScreen: (phone) => phone.pressControls(...OPEN_EXPORT, "Data files"),
  },
  {
    name: "report-timesheet",
    prepareScreen: (phone) => phone.pressControls(/^Assignments tab/, "Export timesheet"),
  },
] satisfies Scene[];
