export * from "./bore-analysis";
export * from "./coordinates";
export * from "./crossing-text";
export * from "./crossings";
export * from "./footage";
export * from "./locate-tickets";
export * from "./profile";
export type { RodHint } from "./rod-hints";
export * from "./stations";
