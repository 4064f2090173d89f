import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** SQLSTATE prefixes: connection, read-only standby, rollback, resources, operator intervention. */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|25006|40|53|57)/;
const SOCKET_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);
/** `pg` reports these failures without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Returns the driver's error. Drizzle's wrapper quotes the query parameters, so never log it. */
export function unwrapQueryError(error: unknown): NodeJS.ErrnoException {
  return (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException;
}

export function isUniqueViolation(error: unknown): boolean {
  return unwrapQueryError(error).code === "23505";
}

/** Returns whether `error` means that PostgreSQL cannot serve the request at present. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  const code = cause.code ?? "";
  if (cause instanceof DatabaseError) {
    return cause.severity === "FATAL" || TRANSIENT_SQL_STATE_PATTERN.test(code);
  }
  return (
    cause.syscall === "connect" ||
    SOCKET_ERROR_CODES.has(code) ||
    CONNECTION_MESSAGE_PATTERN.test(cause.message)
  );
}
