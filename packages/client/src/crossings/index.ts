export * from "./crossing-repository";
