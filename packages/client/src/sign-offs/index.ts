export * from "./sign-off-repository";
