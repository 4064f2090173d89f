export * from "./drawings";
export * from "./site-map";
