import { buildSiteMap } from "../site-map";
import { createSnapshot } from "./fixtures";

test("numbers a bore's waypoints in sort key order", () => {
  const snapshot = createSnapshot({
    boreLog: [{}],
    waypoint: [{ sortKey: "b" }, { sortKey: "a" }],
  });

  expect(buildSiteMap(snapshot).paths).toMatchObject([
    {
      id: "boreLog-1",
      entity: "boreLog",
      label: "Bore 1",
      waypoints: [
        { id: "waypoint-2", seq: 1 },
        { id: "waypoint-1", seq: 2 },
      ],
    },
  ]);
});

test("gives each feature its record's id, label and marking color", () => {
  const snapshot = createSnapshot({
    utility: [{ type: "water" }],
    tieIn: [{ label: "Pedestal 4" }],
    vaultInspection: [{}],
    waypoint: [
      { parentId: "utility-1" },
      { parentId: "tieIn-1" },
      { parentId: "vaultInspection-1" },
    ],
  });

  expect(buildSiteMap(snapshot).features).toMatchObject([
    { id: "utility-1", entity: "utility", label: "Water", colorHex: "#1668D9" },
    { id: "tieIn-1", entity: "tieIn", label: "Pedestal 4", colorHex: "#FF7900" },
    { id: "vaultInspection-1", entity: "vaultInspection", label: "Vault", colorHex: "#85888E" },
  ]);
});

test("omits records that have no position", () => {
  const snapshot = createSnapshot({ boreLog: [{}], utility: [{}] });

  expect(buildSiteMap(snapshot)).toEqual({ unit: "ft_in", paths: [], features: [] });
});

test("uses the later of a feature's two points", () => {
  const snapshot = createSnapshot({
    utility: [{}],
    waypoint: [
      { parentId: "utility-1", lat: 41 },
      { parentId: "utility-1", lat: 42 },
    ],
  });

  expect(buildSiteMap(snapshot).features).toMatchObject([{ lat: 42 }]);
});

test("limits one bore's map to its path, its crossed utilities and nearby features", () => {
  const snapshot = createSnapshot({
    boreLog: [{}, {}],
    utility: [{}, {}],
    tieIn: [{}],
    crossing: [{ utilityId: "utility-1" }],
    waypoint: [
      { parentId: "boreLog-1", lat: 41.5871 },
      { parentId: "boreLog-2", lat: 41.6 },
      { parentId: "utility-1", lat: 41.588 },
      { parentId: "utility-2", lat: 41.588 },
      { parentId: "tieIn-1", lat: 41.5872 },
    ],
  });

  const { paths, features } = buildSiteMap(snapshot, "boreLog-1");

  expect([...paths, ...features].map(({ id }) => id)).toEqual([
    "boreLog-1",
    "utility-1",
    "tieIn-1",
  ]);
});
