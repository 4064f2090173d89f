import type { Coordinates, NumberedWaypoint } from "@rodbook/domain";

import type { Point } from "../plane";

/** A bore: its waypoints in order. */
export interface PlanPath {
  id: string;
  label: string;
  waypoints: readonly Pick<NumberedWaypoint, "id" | "seq" | "lat" | "lng">[];
}

/** A utility, tie-in or vault. */
export interface PlanFeature extends Coordinates {
  id: string;
  label: string;
  colorHex: string;
}

export interface CurrentPosition extends Coordinates {
  accuracyM: number | null;
}

/** The position of a feature or of a path's waypoint in the drawing. */
export interface PlanTarget extends Point {
  /** The id of the feature or the path. */
  id: string;
  /** Null for a feature. */
  waypointId: string | null;
}
