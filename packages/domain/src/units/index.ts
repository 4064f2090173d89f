export * from "./length-input";
export * from "./length";
export * from "./numbers";
export * from "./pitch";
