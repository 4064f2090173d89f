export type LinkServices = object;
