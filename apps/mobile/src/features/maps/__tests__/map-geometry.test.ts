import type { Coordinates } from "@rodbook/domain";
import type { PlanSite } from "@rodbook/reports";

import { listMapMarkers } from "../map-overlays";
import { computeMapRegion } from "../map-region";
import { findPlanTarget } from "../map-target";

function createSite(positions: Coordinates[]): PlanSite {
  const waypoints = positions.map((position, index) => ({
    ...position,
    id: `waypoint-${index}`,
    seq: index + 1,
  }));
  return { unit: "ft", paths: [{ id: "bore", label: "Bore 1", waypoints }], features: [] };
}

describe("computeMapRegion", () => {
  test("fits the site and ignores the current position", () => {
    const site = createSite([
      { lat: 41, lng: -94 },
      { lat: 42, lng: -92 },
    ]);
    expect(computeMapRegion(site, { lat: 0, lng: 0 })).toEqual({
      lat: 41.5,
      lng: -93,
      latDelta: 1.4,
      lngDelta: 2.8,
    });
  });

  test("centers an empty site on the rounded current position", () => {
    expect(computeMapRegion(createSite([]), { lat: 41.58712, lng: -93.62501 })).toEqual({
      lat: 41.5871,
      lng: -93.625,
      latDelta: 0.0005,
      lngDelta: 0.0005,
    });
  });

  test("stays within the globe", () => {
    const site = createSite([
      { lat: -90, lng: -180 },
      { lat: 90, lng: 180 },
    ]);
    expect(computeMapRegion(site, null)).toMatchObject({ latDelta: 180, lngDelta: 360 });
  });
});

test("a path of 1,000 waypoints gets 61 markers, with one at each end", () => {
  const markers = listMapMarkers(createSite(Array(1000).fill({ lat: 41, lng: -93 })), jest.fn());
  expect(markers).toHaveLength(61);
  expect([markers[0].seq, markers[60].seq]).toEqual([1, 1000]);
});

describe("findPlanTarget", () => {
  const targets = [
    { id: "bore", waypointId: "entry", x: 0, y: 0 },
    { id: "bore", waypointId: "exit", x: 300, y: 0 },
    { id: "gas", waypointId: null, x: 100, y: 10 },
  ];

  test("prefers a nearby feature to the line under the tap", () => {
    expect(findPlanTarget(targets, { x: 100, y: 0 })?.id).toBe("gas");
  });

  test("finds nothing past the end of a line", () => {
    expect(findPlanTarget(targets, { x: 400, y: 0 })).toBeNull();
  });
});
