import { randomUUID } from "node:crypto";

import { selectVisibleRecords } from "../project-snapshot";
import { readRecord } from "../read-record";
import { findRecordIssue } from "../validate-record";

const TIMESTAMP = "2027-01-08T15:00:00.000Z";

function buildPayload(fields) {
  return {
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    deleted: false,
    projectId: randomUUID(),
    ...fields,
  };
}

function buildRod(fields) {
  return buildPayload({ boreLogId: randomUUID(), sortKey: "a0", capturedAt: TIMESTAMP, ...fields });
}

describe("readRecord", () => {
  test("reads omitted readings as null and omitted text as empty", () => {
    expect(readRecord("rod", buildRod())).toMatchObject({
      depthIn: null,
      pitchPct: null,
      notes: "",
    });
  });

  test("reads an unknown depth unit as feet and inches", () => {
    expect(readRecord("project", buildPayload({ depthUnit: "cm" })).depthUnit).toBe("ft_in");
  });
});

describe("findRecordIssue", () => {
  test("accepts the maximum depth and an unknown field", () => {
    expect(findRecordIssue("rod", buildRod({ depthIn: 1200, mudFlowGpm: 12 }))).toBeNull();
  });

  test("names the field that is out of range", () => {
    expect(findRecordIssue("rod", buildRod({ depthIn: 1201 })).field).toBe("depthIn");
  });

  test("rejects a new unknown enum value", () => {
    expect(findRecordIssue("rod", buildRod({ groundType: "shale" }), buildRod()).field).toBe(
      "groundType",
    );
  });

  test("accepts an unknown enum value that is already stored", () => {
    const storedRod = buildRod({ groundType: "shale" });

    expect(findRecordIssue("rod", { ...storedRod, depthIn: 30 }, storedRod)).toBeNull();
  });
});

describe("selectVisibleRecords", () => {
  test("hides the children of a deleted parent", () => {
    const bore = { entity: "boreLog", payload: buildPayload({ deleted: true }) };
    const rod = { entity: "rod", payload: buildRod({ boreLogId: bore.payload.id }) };

    expect(selectVisibleRecords([bore, rod])).toEqual([]);
  });

  test("hides the automatic waypoint of a deleted rod and keeps the manual one", () => {
    const bore = { entity: "boreLog", payload: buildPayload() };
    const fields = { parentId: bore.payload.id, rodId: randomUUID() };
    const manualWaypoint = { entity: "waypoint", payload: buildPayload(fields) };
    const automaticWaypoint = {
      entity: "waypoint",
      payload: buildPayload({ ...fields, isAutomatic: true }),
    };

    expect(selectVisibleRecords([bore, manualWaypoint, automaticWaypoint])).toEqual([
      bore,
      manualWaypoint,
    ]);
  });

  test("omits a time entry that names the project", () => {
    expect(selectVisibleRecords([{ entity: "timeEntry", payload: buildPayload() }])).toEqual([]);
  });
});
