import {
  compareBySortKey,
  getLabel,
  getUtilityColorHex,
  groupBy,
  UNMARKED_COLOR_HEX,
  UTILITY_TYPE_LABELS,
  type ProjectSnapshot,
  type Waypoint,
} from "@rodbook/domain";
import { isPointWithinRadius } from "geolib";

import type { PlanFeature, PlanPath, PlanSite } from "./drawings";

const NEARBY_RADIUS_M = 30;

export const GPS_DISCLAIMER = "GPS positions are not survey grade.";

/** A bore with at least one waypoint. `id` is the bore log's. */
export interface SitePath extends PlanPath {
  entity: "boreLog";
  waypoints: (Waypoint & { seq: number })[];
}

/** A utility, tie-in or vault that has a GPS point. `id` is the record's, not the waypoint's. */
export interface SiteFeature extends PlanFeature {
  entity: "utility" | "tieIn" | "vaultInspection";
  accuracyM: number | null;
}

/** The input of `buildPlanDrawing`, with the record behind each path and feature. */
export interface SiteMap extends PlanSite {
  paths: SitePath[];
  features: SiteFeature[];
}

type FeatureMarker = Pick<SiteFeature, "id" | "entity" | "label" | "colorHex">;

export function listFeatureMarkers({ records }: ProjectSnapshot): FeatureMarker[] {
  return [
    ...records.utility.map(({ id, type }): FeatureMarker => ({
      id,
      entity: "utility",
      label: getLabel(UTILITY_TYPE_LABELS, type),
      colorHex: getUtilityColorHex(type),
    })),
    ...records.tieIn.map(({ id, label, color }): FeatureMarker => ({
      id,
      entity: "tieIn",
      label: label.trim() || "Tie-in",
      colorHex: color,
    })),
    ...records.vaultInspection.map(({ id, vaultId }): FeatureMarker => ({
      id,
      entity: "vaultInspection",
      label: vaultId.trim() || "Vault",
      colorHex: UNMARKED_COLOR_HEX,
    })),
  ];
}

function buildProjectMap(snapshot: ProjectSnapshot): SiteMap {
  const sortedWaypoints = [...snapshot.records.waypoint].sort(compareBySortKey);
  const waypointsByParentId = groupBy(sortedWaypoints, ({ parentId }) => parentId);

  const paths = snapshot.records.boreLog.flatMap(({ id, name }): SitePath[] => {
    const waypoints = waypointsByParentId
      .get(id)
      ?.map((waypoint, index) => ({ ...waypoint, seq: index + 1 }));
    return waypoints ? [{ id, entity: "boreLog", label: name, waypoints }] : [];
  });
  const features = listFeatureMarkers(snapshot).flatMap((marker) => {
    // Two offline phones can each capture a point for one record; the later capture is used.
    const waypoint = waypointsByParentId.get(marker.id)?.at(-1);
    if (!waypoint) return [];
    return [{ ...marker, lat: waypoint.lat, lng: waypoint.lng, accuracyM: waypoint.accuracyM }];
  });
  return { unit: snapshot.project.depthUnit, paths, features };
}

/** Keeps one bore, the utilities that it crosses, and the features within `NEARBY_RADIUS_M` of it. */
export function selectBoreMap(
  projectMap: SiteMap,
  { records }: ProjectSnapshot,
  boreLogId: string,
): SiteMap {
  const paths = projectMap.paths.filter(({ id }) => id === boreLogId);
  const waypoints = paths.flatMap((path) => path.waypoints);
  const crossedUtilityIds = records.crossing
    .filter((crossing) => crossing.boreLogId === boreLogId)
    .map(({ utilityId }) => utilityId);
  const features = projectMap.features.filter(
    (feature) =>
      crossedUtilityIds.includes(feature.id) ||
      waypoints.some((waypoint) => isPointWithinRadius(feature, waypoint, NEARBY_RADIUS_M)),
  );
  return { ...projectMap, paths, features };
}

/** Returns everything in a project that has a position or, with `boreLogId`, what concerns that bore. */
export function buildSiteMap(snapshot: ProjectSnapshot, boreLogId?: string): SiteMap {
  const projectMap = buildProjectMap(snapshot);
  return boreLogId === undefined ? projectMap : selectBoreMap(projectMap, snapshot, boreLogId);
}
