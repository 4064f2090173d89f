export * from "./conflict-repository";
export * from "./deleted-record-repository";
export * from "./record-history";
export * from "./restorable-fields";
export * from "./restore-repository";
