export type LocationServices = object;
