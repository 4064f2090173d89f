/**
 * - `timeout`, `network`: no reply arrived.
 * - `invalidReply`: the reply failed its schema, as a proxy's or captive portal's page does.
 * - `refused`: the server answered with `{ code, message }`.
 * - `sessionEnded`: the user signed out, or the server refused the session.
 */
export type ApiErrorKind = "timeout" | "network" | "invalidReply" | "refused" | "sessionEnded";

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
    /** The server's error code; non-null only if `kind` is `refused`. */
    readonly code: string | null = null,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

/** Returns whether the server itself, and not a proxy, answered with HTTP `status`. */
export function isRefusal(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.kind === "refused" && error.status === status;
}

export function isAccountDisabledError(error: unknown): boolean {
  return isRefusal(error, 403) && error.code === "account_disabled";
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && ["timeout", "network", "invalidReply"].includes(error.kind);
}
