export * from "./ticket-repository";
