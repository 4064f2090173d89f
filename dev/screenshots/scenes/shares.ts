import type { PreviewPage } from "../../preview-page";
import type { Scene } from "../scene";

const UNKNOWN_LINK = "https://rodbook.example.com/s/V1StGXR8aZ5jdHi6BxmyT";

async function createLink(phone: PreviewPage): Promise<string> {
  await phone.pressControls(/^Maple Street/, "Share project", "Create link");
  return phone.page.getByText(/^https:/).innerText();
}

async function openLink(phone: PreviewPage, text: string): Promise<void> {
  await phone.waitForText("Maple Street Fiber");
  await phone.pressControls("Open a share link");
  await phone.fillField("Link", text);
  await phone.pressControls("Open link");
}

export default [
  {
    name: "share-accept",
    prepareScreen: async (phone) => {
      await phone.page.goto(new URL(await createLink(phone)).pathname);
      await phone.waitForText("Add copy");
    },
  },
  {
    name: "share-links",
    prepareScreen: async (phone) => {
      await createLink(phone);
    },
  },
  {
    name: "share-offline",
    prepareScreen: async (phone) => {
      await phone.pressControls(/^Maple Street/);
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls("Share project");
      await phone.waitForText("A connection is needed");
    },
  },
  { name: "share-paste", prepareScreen: (phone) => openLink(phone, UNKNOWN_LINK.slice(0, -9)) },
  {
    name: "share-accept-invalid",
    prepareScreen: async (phone) => {
      await openLink(phone, UNKNOWN_LINK);
      await phone.waitForText("no longer valid");
    },
  },
  {
    name: "share-accept-offline",
    prepareScreen: async (phone) => {
      await phone.waitForText("Maple Street Fiber");
      await phone.pressDeviceControl("Airplane mode");
      await openLink(phone, UNKNOWN_LINK);
      await phone.waitForText("Try again");
    },
  },
] satisfies Scene[];
