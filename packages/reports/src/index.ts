export * from "./drawings";
