export type { ErrorContext } from "./diagnostic-log";
