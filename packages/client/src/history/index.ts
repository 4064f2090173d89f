export * from "./conflict-repository";
