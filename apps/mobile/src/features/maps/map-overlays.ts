import { MARKING_COLORS } from "@rodbook/domain";
import type { PlanSite } from "@rodbook/reports";

import type { MapLine, MapMarker } from "../../platform/location/location-services";
import type { MapTarget } from "./map-target";

/** Each marker is a native view, so past this count only every nth waypoint gets one. */
const MAX_WAYPOINT_MARKER_COUNT = 60;

type PressTarget = (target: MapTarget) => void;

export function listMapLines({ paths }: PlanSite, onPressTarget: PressTarget): MapLine[] {
  return paths
    .filter(({ waypoints }) => waypoints.length > 1)
    .map(({ id, waypoints }) => ({
      id,
      positions: waypoints,
      onPress: () => onPressTarget({ id, waypointId: null }),
    }));
}

/** A path always has a marker at each end, and one in the middle that carries its label. */
export function listMapMarkers(
  { paths, features }: PlanSite,
  onPressTarget: PressTarget,
): MapMarker[] {
  const waypointCount = paths.reduce((count, { waypoints }) => count + waypoints.length, 0);
  const stride = Math.ceil(waypointCount / MAX_WAYPOINT_MARKER_COUNT);

  const waypointMarkers = paths.flatMap((path) => {
    const lastSeq = path.waypoints.length;
    const middleSeq = Math.ceil(lastSeq / 2);
    return path.waypoints
      .filter(({ seq }) => seq % stride === 0 || [1, middleSeq, lastSeq].includes(seq))
      .map(({ id, seq, lat, lng }) => ({
        id,
        seq,
        lat,
        lng,
        colorHex: MARKING_COLORS.white.hex,
        label: seq === middleSeq ? path.label : "",
        onPress: () => onPressTarget({ id: path.id, waypointId: id }),
      }));
  });
  const featureMarkers = features.map((feature) => ({
    ...feature,
    seq: null,
    onPress: () => onPressTarget({ id: feature.id, waypointId: null }),
  }));
  return [...waypointMarkers, ...featureMarkers];
}
