export * from "./time-entry-repository";
