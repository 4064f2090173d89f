export * from "./received-shares";
export * from "./share-links";
