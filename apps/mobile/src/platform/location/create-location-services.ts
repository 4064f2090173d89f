import { locationProvider } from "./location-provider";
import type { LocationServices } from "./location-services";

export function createLocationServices(): LocationServices {
  return { locationProvider };
}
