export * from "./auth";
export * from "./diagnostics";
export * from "./errors";
export * from "./media";
export * from "./shares";
export * from "./sync";
