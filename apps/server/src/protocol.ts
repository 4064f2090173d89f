// The protocol's rules, free of Fastify and SQL, so that they can run on another store.
export * from "./accounts/normalize-login";
export * from "./api-error";
export * from "./auth/auth-errors";
export * from "./auth/tokens";
export * from "./media/media-rules";
export * from "./media/media-storage";
export * from "./projects/membership";
export * from "./records/record-write";
export * from "./records/scope";
export * from "./shares/clone-rules";
export * from "./shares/share-rules";
export * from "./sync/cursor";
export * from "./sync/decide-push";
export * from "./sync/page-size";
export * from "./sync/parse-push";
export * from "./sync/push-state";
