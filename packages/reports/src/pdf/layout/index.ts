export * from "./blocks";
export * from "./document";
export * from "./fields";
export * from "./page";
export * from "./table";
