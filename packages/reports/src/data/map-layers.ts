import { MARKING_COLORS, type Coordinates, type ProjectSnapshot } from "@rodbook/domain";

import { listBoreReports, type BoreReport } from "../bore-reports";
import { buildSiteMap, GPS_DISCLAIMER } from "../site-map";
import { selectSiteRecords } from "../site-records";
import { listBoreColumns } from "./bore-columns";
import type { CellValue, DataColumn } from "./csv";
import { WAYPOINT_COLUMNS } from "./project-columns";
import { listTieInColumns, listUtilityColumns, VAULT_COLUMNS } from "./site-columns";

/** White marks the route of an excavation. */
const BORE_COLOR_HEX = MARKING_COLORS.white.hex;

type Attributes = Record<string, CellValue>;

export interface MapItem {
  id: string;
  name: string;
  colorHex: string;
  /** One position is a point, and more are a line. */
  positions: readonly Coordinates[];
  /** Keyed by the headers of the record's CSV file. */
  attributes: Attributes;
}

export interface MapLayer {
  kind: "bore" | "waypoint" | "utility" | "tieIn" | "vault";
  title: string;
  items: MapItem[];
}

function buildAttributes<Row>(row: Row, columns: readonly DataColumn<Row>[]): Attributes {
  return {
    ...Object.fromEntries(columns.map(([header, getValue]) => [header, getValue(row)])),
    "Position quality": GPS_DISCLAIMER,
  };
}

function createBoreItem(bore: BoreReport): MapItem {
  const accuraciesM = bore.waypoints.flatMap(({ accuracyM }) => accuracyM ?? []);
  const isAccuracyKnown = accuraciesM.length === bore.waypoints.length;
  return {
    id: bore.boreLog.id,
    name: bore.boreLog.name,
    colorHex: BORE_COLOR_HEX,
    positions: bore.waypoints,
    attributes: {
      ...buildAttributes(bore, listBoreColumns(bore.analysis.unit)),
      "Accuracy (m)": isAccuracyKnown ? Math.max(...accuraciesM) : null,
    },
  };
}

/** Returns the vertices of a bore's line, which carry their own accuracy. A point has none. */
function listVertexItems({ boreLog, waypoints }: BoreReport): MapItem[] {
  if (waypoints.length < 2) return [];
  return waypoints.map((waypoint) => ({
    id: waypoint.id,
    name: `${boreLog.name}, point ${waypoint.seq}`,
    colorHex: BORE_COLOR_HEX,
    positions: [waypoint],
    attributes: buildAttributes(waypoint, WAYPOINT_COLUMNS),
  }));
}

/** Returns the content of the KML and GeoJSON exports: the records with a position, by type. */
export function listMapLayers(snapshot: ProjectSnapshot): MapLayer[] {
  const unit = snapshot.project.depthUnit;
  const bores = listBoreReports(snapshot).filter(({ waypoints }) => waypoints.length > 0);
  const { utility, tieIn, vaultInspection } = selectSiteRecords(snapshot);
  const featuresById = new Map(
    buildSiteMap(snapshot).features.map((feature) => [feature.id, feature]),
  );

  function listItems<Row extends { id: string }>(
    rows: readonly Row[],
    columns: readonly DataColumn<Row>[],
  ): MapItem[] {
    return rows.flatMap((row) => {
      const feature = featuresById.get(row.id);
      if (!feature) return [];
      const { id, label, colorHex, accuracyM } = feature;
      const attributes = { ...buildAttributes(row, columns), "Accuracy (m)": accuracyM };
      return [{ id, name: label, colorHex, positions: [feature], attributes }];
    });
  }

  const layers: MapLayer[] = [
    { kind: "bore", title: "Bores", items: bores.map(createBoreItem) },
    { kind: "waypoint", title: "Bore waypoints", items: bores.flatMap(listVertexItems) },
    { kind: "utility", title: "Utilities", items: listItems(utility, listUtilityColumns(unit)) },
    { kind: "tieIn", title: "Tie-ins", items: listItems(tieIn, listTieInColumns(unit)) },
    { kind: "vault", title: "Vaults", items: listItems(vaultInspection, VAULT_COLUMNS) },
  ];
  return layers.filter(({ items }) => items.length > 0);
}
