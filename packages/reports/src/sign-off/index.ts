export { computeContentHash, type SignedContent } from "./content-hash";
export * from "./sign-off-state";
export * from "./signature-path";
export * from "./signature-strokes";
