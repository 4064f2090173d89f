export * from "./numbering";
export * from "./sort-key";
