import { FakeLocationProvider } from "@rodbook/dev/stand-ins/fake-location-provider";
import { getRoutePosition } from "@rodbook/dev/stand-ins/sample-route";
import type {
  LocationAccess,
  LocationServices,
} from "@rodbook/mobile/src/platform/location/location-services";

import { addButtonControl, addToggleControl } from "../controls";

const ROD_LENGTH_FT = 10;
const GOOD_ACCURACY_M = 4;
const WEAK_ACCURACY_M = 24;

/** In order of precedence. */
const ACCESS_CONTROLS: { label: string; access: LocationAccess }[] = [
  { label: "Location services off", access: "servicesOff" },
  { label: "Deny location", access: "denied" },
  { label: "Approximate location", access: "approximate" },
];

function addAccessControls(locationProvider: FakeLocationProvider): void {
  const checkedByLabel = new Map<string, boolean>();
  for (const control of ACCESS_CONTROLS) {
    addToggleControl(control.label, (isChecked) => {
      checkedByLabel.set(control.label, isChecked);
      locationProvider.access =
        ACCESS_CONTROLS.find(({ label }) => checkedByLabel.get(label))?.access ?? "granted";
    });
  }
}

export function createPreviewLocationServices(): LocationServices {
  const locationProvider = new FakeLocationProvider(Date.now);
  addAccessControls(locationProvider);
  addToggleControl("Weak GPS accuracy", (isChecked) => {
    locationProvider.accuracyM = isChecked ? WEAK_ACCURACY_M : GOOD_ACCURACY_M;
    locationProvider.emitFix();
  });

  let distanceFt = 0;
  addButtonControl("Walk one rod", () => {
    distanceFt += ROD_LENGTH_FT;
    locationProvider.position = getRoutePosition(distanceFt);
    locationProvider.emitFix();
  });
  return { locationProvider, WaypointMap: null };
}
