import { TimeEntryRepository } from "@rodbook/client/time-entries";

import type { TestDevice } from "./test-device";

export function getEntryRepository(device: TestDevice) {
  return new TimeEntryRepository(device.store);
}

/** Returns the fields of a work entry from 06:00 to 14:30. */
export function buildShift(date: string, fields = {}) {
  return { type: "work", date, start: "06:00", end: "14:30", ...fields };
}

export function createEntries(device: TestDevice, entries) {
  return entries.map((fields) => getEntryRepository(device).createEntry(fields));
}

export function listAllEntries(device: TestDevice) {
  return getEntryRepository(device).listEntries({
    firstDate: "0001-01-01",
    lastDate: "9999-12-31",
  });
}
