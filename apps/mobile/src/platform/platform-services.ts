import type { CoreServices } from "./core/core-services";
import type { PhotoServices } from "./photo/photo-services";
import type { LocationServices } from "./location/location-services";

/** Every device capability that the app uses. Each entry point passes its own to `App`. */
export type PlatformServices = CoreServices & LocationServices & PhotoServices;
