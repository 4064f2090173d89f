import { gunzipSync } from "node:zlib";

import type { PushItem, RecordVersion } from "@rodbook/domain";

import type { PreviewPage } from "../../preview-page";
import { DEV_USERS } from "../../seed/logins";
import type { Scene } from "../scene";

const OPEN_BORE = [/^Maple Street/, /^Bores/, /^HH-3 to HH-4/];
const BACK = /back$/;
const HOUR_MS = 3_600_000;

/**
 * Answers each push as if a teammate's later write had won: a rod has another reading, and any other
 * record is deleted. The shared server receives no item.
 */
async function supersedePushes(phone: PreviewPage): Promise<void> {
  await phone.page.route(/\/sync\/push/, async (route) => {
    const body = JSON.parse(gunzipSync(route.request().postDataBuffer() ?? "").toString());
    const serverTime = new Date().toISOString();
    const results = body.items.map(({ id, entity, payload }: PushItem) => ({
      id,
      status: "superseded",
      record: {
        ...payload,
        ...(entity === "rod" ? { depthIn: 64, notes: "" } : { street: "" }),
        deleted: entity !== "rod",
        updatedAt: serverTime,
      },
    }));
    const cursor = new URL(route.request().url()).searchParams.get("since");
    await route.fulfill({ json: { results, position: { cursor, hasMore: false }, serverTime } });
  });
}

/** Adds two earlier versions to each history. */
async function extendHistories(phone: PreviewPage): Promise<void> {
  await phone.page.route(/\/versions\?/, async (route) => {
    const [current]: RecordVersion[] = (await (await route.fetch()).json()).versions;
    const buildVersion = (hoursAgo: number, fields: object): RecordVersion => {
      const timeMs = Date.parse(current.payload.updatedAt) - hoursAgo * HOUR_MS;
      const payload = { ...current.payload, ...fields, updatedAt: new Date(timeMs).toISOString() };
      return { ...current, payload, userName: DEV_USERS.locator.name };
    };
    const lostVersion = {
      ...buildVersion(1, { depthIn: 63, notes: "Read again" }),
      status: "superseded",
    };
    await route.fulfill({
      json: { versions: [current, lostVersion, buildVersion(2, { depthIn: 16 })], hasMore: false },
    });
  });
}

async function loseBoreToDelete(phone: PreviewPage): Promise<void> {
  await supersedePushes(phone);
  await phone.pressControls(...OPEN_BORE, /^Rod 11,/, "Note");
  await phone.fillField("Note", "Hit cobble");
  await phone.pressControls("Save note", "Details", "Edit details");
  await phone.fillField("Street", "Maple St, north side");
  await phone.pressControls("Save");
  await phone.waitForText("This bore was deleted");
}

export default [
  {
    name: "history-rod",
    prepareScreen: async (phone) => {
      await extendHistories(phone);
      await phone.pressControls(...OPEN_BORE, /^Rod 11,/, "Note", "History");
      await phone.waitForText("Lost to a later change");
    },
  },
  {
    name: "history-offline",
    prepareScreen: async (phone) => {
      await phone.pressControls(...OPEN_BORE, "Details", "Edit details");
      await phone.pressDeviceControl("Airplane mode");
      await phone.fillField("Street", "Maple St, north side");
      await phone.pressControls("Save", "History");
    },
  },
  { name: "history-deleted-bore", prepareScreen: loseBoreToDelete },
  {
    name: "history-notices",
    prepareScreen: async (phone) => {
      await loseBoreToDelete(phone);
      await phone.pressControls("Go back", BACK);
    },
  },
  {
    name: "history-replaced-changes",
    prepareScreen: async (phone) => {
      await loseBoreToDelete(phone);
      await phone.pressControls("Go back", BACK, "Compare");
    },
  },
  {
    name: "history-recently-deleted",
    prepareScreen: async (phone) => {
      await phone.pressControls(...OPEN_BORE);
      await phone.pressDeviceControl("Airplane mode");
      await phone.pressControls(
        /^Rod 11,/,
        "Delete",
        "Dismiss",
        /^Rod 11,/,
        "Delete",
        "Dismiss",
        BACK,
        BACK,
      );
      await phone.pressControls(
        /^Utilities/,
        /^Gas/,
        "Delete utility",
        "Dismiss",
        BACK,
        "Recently deleted",
      );
    },
  },
] satisfies Scene[];
