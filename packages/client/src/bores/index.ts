export * from "./bore-log-repository";
export * from "./rod-repository";
