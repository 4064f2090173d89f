export * from "./waypoint-repository";
