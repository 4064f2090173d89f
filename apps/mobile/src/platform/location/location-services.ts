import type { Coordinates } from "@rodbook/domain";
import type { ComponentType } from "react";

/**
 * Only `granted` gives fixes that are precise enough to record. `undetermined` means that the
 * system will still show its prompt, which Android also does after a first refusal.
 */
export type LocationAccess = "granted" | "undetermined" | "denied" | "approximate" | "servicesOff";

export interface LocationFix extends Coordinates {
  /** Null if the receiver reports no accuracy. */
  accuracyM: number | null;
  /** When the receiver measured the position, which for a cached fix is long before it arrives. */
  timestampMs: number;
}

export interface LocationProvider {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  /** Reports fixes until the resolved function is called. No fix follows `onError`. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Promise<() => void>;
  /** Opens the system settings page on which the user can change `access`. */
  openSettings(access: LocationAccess): Promise<void>;
}

export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapLine {
  id: string;
  positions: readonly Coordinates[];
  onPress: () => void;
}

export interface MapMarker extends Coordinates {
  id: string;
  colorHex: string;
  /** The number inside a waypoint's dot. */
  seq: number | null;
  /** The text under the dot; may be empty. */
  label: string;
  onPress: () => void;
}

export interface WaypointMapProps {
  /** The map moves here when a value changes, and otherwise stays where the user panned it. */
  region: MapRegion | null;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  isSatellite: boolean;
  /** Requires the location permission: without it, iOS prompts. */
  isCurrentPositionShown: boolean;
}

export interface LocationServices {
  locationProvider: LocationProvider;
  /** Null where the device's map is unavailable. */
  WaypointMap: ComponentType<WaypointMapProps> | null;
}
