import { createEntries } from "../time-entry-fixture";
import { fillField } from "./actions";
import { createSignedInPhone, type TestPhone } from "./test-phone";

/** A Friday. */
export const TODAY = "2027-01-08";

export function setLocalTime(phone: TestPhone, localTime: string): void {
  phone.clockOffsetMs = Date.parse(localTime) - Date.now();
}

/** Opens Assignments at noon on `TODAY`. The phone is offline, or a sync would correct its clock. */
export async function openAssignments(entries = []): Promise<TestPhone> {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  setLocalTime(phone, `${TODAY}T12:00`);
  createEntries(phone, entries);
  await phone.openApp("/assignments");
  return phone;
}

export async function fillTimes(start: string, end: string): Promise<void> {
  await fillField("Start", start);
  await fillField("End", end);
}
