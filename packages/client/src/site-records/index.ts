export * from "./site-record-repository";
