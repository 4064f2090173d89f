export * from "./photo-draft";
export * from "./photo-repository";
export * from "./photo-size";
