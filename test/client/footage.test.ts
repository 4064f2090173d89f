import { CrossingRepository } from "@rodbook/client/crossings";
import { buildCloseOutPdf } from "@rodbook/reports";
import fc from "fast-check";

import { createCrossing, createGasLine } from "../support/crossing-fixture";
import { writeUnvalidated } from "../support/unvalidated-write";
import { createSyncFixture } from "./sync-fixture";

const TODAY = "2027-03-14";

function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString();
}

/** Creates a synced bore of three 10 ft rods. */
async function createFootageFixture() {
  const fixture = await createSyncFixture({ depthsIn: [12, 24, 36] });
  const { device, projectId, rodIds } = fixture;
  return {
    ...fixture,
    getTotals: ({ projects } = device) =>
      projects.getProjectTotals(projects.getProject(projectId), TODAY),
    setCaptureTimes: (localTimes: string[]) =>
      localTimes.forEach((localTime, index) =>
        device.store.records.updateRecord("rod", rodIds[index], {
          capturedAt: toTimestamp(localTime),
        }),
      ),
  };
}

describe("total footage", () => {
  test("counts a rod at its own length", async () => {
    const { device, rodIds, getTotals } = await createFootageFixture();

    device.rods.updateRod(rodIds[0], { lengthFt: 4.5 });

    expect(getTotals().drilledFt).toBe(24.5);
  });

  test("follows a change of the bore's rod length", async () => {
    const { device, boreLogId, getTotals } = await createFootageFixture();

    device.boreLogs.updateBoreLog(boreLogId, { rodLengthFt: 15 });

    expect(getTotals().drilledFt).toBe(45);
  });

  test("excludes an abandoned bore", async () => {
    const { device, boreLogId, getTotals, setCaptureTimes } = await createFootageFixture();
    setCaptureTimes(["2027-03-14T08:00"]);

    device.boreLogs.updateBoreLog(boreLogId, { status: "abandoned" });

    expect(getTotals()).toMatchObject({ drilledFt: 0, todayDrilledFt: 0 });
  });

  test("excludes a deleted bore", async () => {
    const { device, boreLogId, getTotals } = await createFootageFixture();

    device.boreLogs.deleteBoreLog(boreLogId);

    expect(getTotals().drilledFt).toBe(0);
  });

  test("excludes a rod whose row is removed", async () => {
    const { device, rodIds, getTotals } = await createFootageFixture();

    device.store.recordTable.removeRecord("rod", rodIds[0]);

    expect(getTotals().drilledFt).toBe(20);
  });

  test("equals the close-out report's total", async () => {
    const { device, projectId, rodIds, getTotals } = await createFootageFixture();
    device.rods.updateRod(rodIds[0], { lengthFt: 4.5 });
    device.rods.appendRod(device.boreLogs.createBoreLog(projectId, { rodLengthFt: 15 }).id, {});
    device.rods.appendRod(device.boreLogs.createBoreLog(projectId, { status: "abandoned" }).id, {});

    const { printOptions } = buildCloseOutPdf({
      companyName: "Prairie Boring",
      snapshot: device.projects.getProjectSnapshot(projectId),
      photoDataUris: new Map(),
      sections: ["quantities"],
      dateRange: null,
    });

    expect(getTotals().drilledFt).toBe(39.5);
    expect(printOptions.html).toMatch(/Total drilled(<[^>]+>|\s)+39\.5\sft/);
  });

  test("follows pulled changes", async () => {
    const { device, rodIds, getTotals, addTeammate } = await createFootageFixture();
    const { teammateDevice } = await addTeammate();
    device.rods.deleteRods([rodIds[0]]);
    device.rods.updateRod(rodIds[1], { lengthFt: 6 });

    await device.syncNow();
    await teammateDevice.syncNow();

    expect(getTotals(teammateDevice).drilledFt).toBe(16);
  });

  test("equals the bore's analysis after any sequence of rod edits", async () => {
    const { device, boreLogId, rodIds, getTotals } = await createFootageFixture();
    const edits = [
      (_rodId, lengthFt) => rodIds.push(device.rods.appendRod(boreLogId, { lengthFt }).id),
      (rodId, lengthFt) => device.rods.updateRod(rodId, { lengthFt }),
      (rodId) => device.rods.deleteRods([rodId]),
      (rodId) => device.rods.restoreRods([rodId]),
    ];
    const lengthArbitrary = fc.constantFrom(null, 3.3, 10, 15);

    fc.assert(
      fc.property(
        fc.constantFrom(...edits),
        fc.nat(),
        lengthArbitrary,
        (editRod, index, lengthFt) => {
          editRod(rodIds[index % rodIds.length], lengthFt);

          const analysis = device.boreLogs.getBoreAnalysis(boreLogId);
          expect(getTotals().drilledFt).toBeCloseTo(analysis.summary.drilledFt, 6);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("today's footage", () => {
  test.each([
    ["2027-03-13T23:59:59.999", 0],
    ["2027-03-14T00:00:00.000", 30],
    ["2027-03-14T23:59:59.999", 30],
    ["2027-03-15T00:00:00.000", 0],
  ])("for rods logged at %s local time is %d ft", async (localTime, expectedFt) => {
    const { getTotals, setCaptureTimes } = await createFootageFixture();

    setCaptureTimes([localTime, localTime, localTime]);

    expect(getTotals().todayDrilledFt).toBe(expectedFt);
  });

  test("excludes the rods logged before the project was cloned", async () => {
    const { device, projectId, getTotals, setCaptureTimes } = await createFootageFixture();
    setCaptureTimes(["2027-03-14T08:00", "2027-03-14T09:00", "2027-03-14T13:00"]);

    writeUnvalidated(device, "project", projectId, {
      clonedFromId: device.store.generateId(),
      createdAt: toTimestamp("2027-03-14T12:00"),
    });

    expect(getTotals()).toMatchObject({ drilledFt: 30, todayDrilledFt: 10 });
  });
});

test("the totals count the potholed utilities", async () => {
  const { device, projectId, getTotals } = await createFootageFixture();

  createGasLine(device, projectId, { potholed: true });
  createGasLine(device, projectId);

  expect(getTotals()).toMatchObject({ potholedCount: 1, utilityCount: 2 });
});

describe("a crossing's pothole", () => {
  async function createPotholedCrossing() {
    const fixture = await createFootageFixture();
    const utilityId = createGasLine(fixture.device, fixture.projectId);
    const crossingId = createCrossing(fixture.device, { ...fixture, utilityId }, 15);
    new CrossingRepository(fixture.device.store).updateCrossing(crossingId, { potholed: true });
    return fixture;
  }

  test("counts in the totals", async () => {
    const { getTotals } = await createPotholedCrossing();

    expect(getTotals()).toMatchObject({ potholedCount: 1, utilityCount: 1 });
  });

  test("does not count once its bore is deleted", async () => {
    const { device, boreLogId, getTotals } = await createPotholedCrossing();

    device.boreLogs.deleteBoreLog(boreLogId);

    expect(getTotals().potholedCount).toBe(0);
  });
});

describe("the active bore", () => {
  test("is the one that last got a rod, also if another is newer", async () => {
    const { device, projectId, boreLogId, appendRod } = await createFootageFixture();
    device.boreLogs.createBoreLog(projectId);
    device.clockOffsetMs = 60_000;

    appendRod(48);

    expect(device.boreLogs.getBoreOverview(projectId).activeBore.id).toBe(boreLogId);
  });

  test("is null once every bore is complete", async () => {
    const { device, projectId, boreLogId } = await createFootageFixture();

    device.boreLogs.updateBoreLog(boreLogId, { status: "complete" });

    expect(device.boreLogs.getBoreOverview(projectId).activeBore).toBeNull();
  });
});

test("a utility lists no crossing of a deleted bore", async () => {
  const { device, projectId, boreLogId } = await createFootageFixture();
  const utilityId = createGasLine(device, projectId);
  createCrossing(device, { projectId, boreLogId, utilityId }, 15);

  device.boreLogs.deleteBoreLog(boreLogId);

  expect(new CrossingRepository(device.store).listUtilityCrossings(projectId, utilityId)).toEqual(
    [],
  );
});
