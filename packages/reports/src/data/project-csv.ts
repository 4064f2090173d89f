import {
  getLabel,
  groupBy,
  numberWaypoints,
  SURFACE_TYPE_LABELS,
  type NumberedWaypoint,
  type Photo,
  type PhotoParentType,
  type ProjectSnapshot,
} from "@rodbook/domain";

import { listBoreReports, type BoreReport } from "../bore-reports";
import { sortBy } from "../collections";
import { createExportFile, type ExportFile } from "../files";
import { GPS_DISCLAIMER, listFeatureMarkers } from "../site-map";
import { selectSiteRecords, sortPhotos } from "../site-records";
import {
  listBoreColumns,
  listCrossingColumns,
  listRodColumns,
  SIGN_OFF_COLUMNS,
  type BoreChild,
} from "./bore-columns";
import { encodeCsv, type DataColumn } from "./csv";
import {
  FILE_COLUMNS,
  listProjectColumns,
  LOCATE_TICKET_COLUMNS,
  PHOTO_COLUMNS,
  WAYPOINT_COLUMNS,
} from "./project-columns";
import {
  listRestorationColumns,
  listTieInColumns,
  listUtilityColumns,
  TRAFFIC_PLAN_COLUMNS,
  VAULT_COLUMNS,
} from "./site-columns";

const PARENT_TYPE_LABELS: Record<PhotoParentType, string> = {
  bore: "Bore",
  utility: "Utility",
  tieIn: "Tie-in",
  vault: "Vault",
  trafficPlan: "Traffic control",
  restoration: "Restoration",
};

function createCsvFile<Row>(
  name: string,
  rows: readonly Row[],
  columns: readonly DataColumn<Row>[],
): ExportFile {
  return createExportFile([name], "csv", encodeCsv(rows, columns));
}

/** Returns the columns that name the record to which a waypoint or photo belongs. */
function listParentColumns(
  snapshot: ProjectSnapshot,
): DataColumn<Pick<Photo, "parentType" | "parentId">>[] {
  const { boreLog, trafficPlan, restoration } = snapshot.records;
  const namesById = new Map([
    ...boreLog.map(({ id, name }) => [id, name] as const),
    ...listFeatureMarkers(snapshot).map(({ id, label }) => [id, label] as const),
    ...trafficPlan.map(({ id, planType }) => [id, planType] as const),
    ...restoration.map(
      ({ id, surfaceType }) => [id, getLabel(SURFACE_TYPE_LABELS, surfaceType)] as const,
    ),
  ]);
  return [
    ["Parent type", ({ parentType }) => getLabel(PARENT_TYPE_LABELS, parentType)],
    ["Parent", ({ parentId }) => namesById.get(parentId) ?? null],
  ];
}

function listFeatureWaypoints({ records }: ProjectSnapshot): NumberedWaypoint[] {
  const waypoints = sortBy(
    records.waypoint.filter(({ parentType }) => parentType !== "bore"),
    ({ capturedAt, id }) => `${capturedAt} ${id}`,
  );
  const siblingGroups = [...groupBy(waypoints, ({ parentId }) => parentId).values()];
  return siblingGroups.flatMap((siblings) => numberWaypoints(siblings, []));
}

/** Returns one file per record type. A type with no records gets its header row only. */
export function buildCsvFiles(snapshot: ProjectSnapshot): ExportFile[] {
  const { project, records } = snapshot;
  const unit = project.depthUnit;
  const bores = listBoreReports(snapshot);

  function listBoreChildren<Child>(getChildren: (bore: BoreReport) => Child[]): BoreChild<Child>[] {
    return bores.flatMap((bore) =>
      getChildren(bore).map((child) => ({ boreLog: bore.boreLog, ...child })),
    );
  }

  const rods = listBoreChildren(({ analysis }) => analysis.rods);
  const crossings = listBoreChildren(({ analysis }) => analysis.crossings);
  const signOffs = listBoreChildren(({ signOffStates }) => signOffStates);
  const waypoints = [...bores.flatMap((bore) => bore.waypoints), ...listFeatureWaypoints(snapshot)];
  const site = selectSiteRecords(snapshot);
  const tickets = sortBy(records.locateTicket, ({ startDate, id }) => `${startDate} ${id}`);
  const files = sortBy(records.fileItem, ({ name, id }) => `${name} ${id}`);
  const parentColumns = listParentColumns(snapshot);

  return [
    createCsvFile("project", [project], listProjectColumns(unit)),
    createCsvFile("bores", bores, listBoreColumns(unit)),
    createCsvFile("rods", rods, listRodColumns(unit)),
    createCsvFile("crossings", crossings, listCrossingColumns(unit)),
    createCsvFile("sign-offs", signOffs, SIGN_OFF_COLUMNS),
    createCsvFile("waypoints", waypoints, [
      ...parentColumns,
      ...WAYPOINT_COLUMNS,
      ["Position quality", () => GPS_DISCLAIMER],
    ]),
    createCsvFile("utilities", site.utility, listUtilityColumns(unit)),
    createCsvFile("tie-ins", site.tieIn, listTieInColumns(unit)),
    createCsvFile("vaults", site.vaultInspection, VAULT_COLUMNS),
    createCsvFile("traffic-plans", site.trafficPlan, TRAFFIC_PLAN_COLUMNS),
    createCsvFile("restorations", site.restoration, listRestorationColumns(unit)),
    createCsvFile("locate-tickets", tickets, LOCATE_TICKET_COLUMNS),
    createCsvFile("photos", sortPhotos(records.photo), [...parentColumns, ...PHOTO_COLUMNS]),
    createCsvFile("files", files, FILE_COLUMNS),
  ];
}
