import {
  assignTestProject,
  createTestUser,
  getTestServerUrl,
  unassignTestProject,
} from "../support/server";
import { createSignedInDevice } from "../support/test-device";
import {
  buildShift,
  createEntries,
  getEntryRepository,
  listAllEntries,
} from "../support/time-entry-fixture";

const MONDAY = "2027-01-04";
const TUESDAY = "2027-01-05";
const WEDNESDAY = "2027-01-06";
const MONDAY_NIGHT_SHIFT = [
  buildShift(MONDAY, { start: "22:00", end: "24:00" }),
  buildShift(TUESDAY, { start: "00:00", end: "06:00" }),
];

let user;
let device;
let repository;

beforeEach(async () => {
  user = await createTestUser();
  device = await createSignedInDevice(getTestServerUrl(), user);
  repository = getEntryRepository(device);
});

function copyLastWorkday(date) {
  return repository.copyWorkday(repository.findWorkdayToCopy(date), date);
}

/** Assigns `user` to a teammate's project, and syncs one shift of `user` on it. */
async function logShiftOnTeammateProject() {
  const owner = await createTestUser({ companyId: user.companyId });
  const ownerDevice = await createSignedInDevice(getTestServerUrl(), owner);
  const projectId = ownerDevice.projects.createProject({
    name: "Maple Street",
    depthUnit: "in",
  }).id;
  await ownerDevice.syncNow();
  await assignTestProject(projectId, user.id);
  await device.syncNow();
  const entry = repository.createEntry(buildShift(MONDAY, { projectId }));
  await device.syncNow();
  return { ownerDevice, projectId, entry };
}

describe("listing", () => {
  test("includes both ends of the range and nothing outside it", () => {
    const dates = ["2027-02-01", "2027-01-31", "2027-01-01", "2026-12-31"];
    createEntries(
      device,
      dates.map((date) => buildShift(date)),
    );

    const entries = repository.listEntries({ firstDate: "2027-01-01", lastDate: "2027-01-31" });

    expect(entries.map((entry) => entry.date)).toEqual(["2027-01-01", "2027-01-31"]);
  });

  test("orders a day by start time, with notes last", () => {
    createEntries(device, [
      { type: "note", date: MONDAY },
      buildShift(MONDAY, { start: "11:00" }),
      buildShift(MONDAY),
    ]);

    expect(listAllEntries(device)).toMatchObject([
      { start: "06:00" },
      { start: "11:00" },
      { type: "note" },
    ]);
  });
});

describe("copying the last workday", () => {
  test("repeats each shift with its project and hours, without its text", () => {
    const projectId = device.projects.createProject({ name: "Maple Street", depthUnit: "in" }).id;
    createEntries(device, [
      buildShift(MONDAY, { projectId, hours: 8, text: "Hit rock" }),
      buildShift(MONDAY, { start: "15:00", end: "17:00" }),
    ]);

    expect(copyLastWorkday(TUESDAY)).toMatchObject([
      { date: TUESDAY, projectId, start: "06:00", end: "14:30", hours: 8, text: "" },
      { date: TUESDAY, projectId: null, start: "15:00", end: "17:00" },
    ]);
  });

  test("skips leave and later days", () => {
    createEntries(device, [
      buildShift(MONDAY),
      { type: "sick", date: TUESDAY, allDay: true },
      buildShift("2027-01-07"),
    ]);

    expect(repository.findWorkdayToCopy(WEDNESDAY).date).toBe(MONDAY);
  });

  test("finds nothing before the first workday", () => {
    createEntries(device, [buildShift(TUESDAY)]);

    expect(repository.findWorkdayToCopy(MONDAY)).toBeNull();
  });

  test.each(["work", "pto", "sick"])("finds nothing for a day with a %s entry", (type) => {
    createEntries(device, [buildShift(MONDAY), buildShift(TUESDAY, { type })]);

    expect(repository.findWorkdayToCopy(TUESDAY)).toBeNull();
  });

  test("fills a day that has only a note", () => {
    createEntries(device, [buildShift(MONDAY), { type: "note", date: TUESDAY }]);

    expect(copyLastWorkday(TUESDAY)).toHaveLength(1);
  });

  test.each([
    [TUESDAY, WEDNESDAY],
    ["2027-01-07", "2027-01-08"],
  ])("repeats both parts of a night shift on %s and %s", (date, nextDate) => {
    createEntries(device, MONDAY_NIGHT_SHIFT);

    expect(copyLastWorkday(date)).toMatchObject([
      { date, start: "22:00", end: "24:00" },
      { date: nextDate, start: "00:00", end: "06:00" },
    ]);
  });

  test("logs no new hours to a deleted project", () => {
    const projectId = device.projects.createProject({ name: "Maple Street", depthUnit: "in" }).id;
    createEntries(device, [buildShift(MONDAY, { projectId })]);
    device.projects.deleteProject(projectId);

    expect(copyLastWorkday(TUESDAY)).toMatchObject([{ projectId: null }]);
  });
});

describe("sync through the real server", () => {
  test("an entry reaches the user's other phone", async () => {
    const { entry } = await logShiftOnTeammateProject();

    const secondDevice = await createSignedInDevice(getTestServerUrl(), user);

    expect(listAllEntries(secondDevice)).toEqual([entry]);
  });

  test("a delete reaches the user's other phone", async () => {
    const { entry } = await logShiftOnTeammateProject();
    const secondDevice = await createSignedInDevice(getTestServerUrl(), user);

    getEntryRepository(secondDevice).deleteEntries([entry.id]);
    await secondDevice.syncNow();
    await device.syncNow();

    expect(listAllEntries(device)).toEqual([]);
  });

  test("a member's entry does not reach the project's owner", async () => {
    const { ownerDevice } = await logShiftOnTeammateProject();

    await ownerDevice.syncNow();

    expect(listAllEntries(ownerDevice)).toEqual([]);
  });

  test("the owner's entries do not reach a member", async () => {
    const { ownerDevice, projectId, entry } = await logShiftOnTeammateProject();
    createEntries(ownerDevice, [
      buildShift(MONDAY, { projectId }),
      { type: "sick", date: TUESDAY },
    ]);

    await ownerDevice.syncNow();
    await device.syncNow();

    expect(listAllEntries(device)).toEqual([entry]);
  });

  test("an edit still syncs after the user is unassigned from the entry's project", async () => {
    const { projectId, entry } = await logShiftOnTeammateProject();
    await unassignTestProject(projectId, user.id);
    await device.syncNow();

    repository.updateEntry(entry.id, { hours: 8 });
    await device.syncNow();

    const secondDevice = await createSignedInDevice(getTestServerUrl(), user);
    expect(listAllEntries(secondDevice)).toMatchObject([{ projectId, hours: 8 }]);
  });

  test("an unassigned project keeps its name and is unavailable", async () => {
    const { projectId } = await logShiftOnTeammateProject();

    await unassignTestProject(projectId, user.id);
    await device.syncNow();

    expect(repository.getEntryProject(projectId)).toEqual({
      name: "Maple Street",
      isAvailable: false,
    });
  });
});
