import type { Coordinates } from "@rodbook/domain";

/** Only `granted` gives fixes that are precise enough to record. */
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

export interface LocationServices {
  locationProvider: LocationProvider;
}
