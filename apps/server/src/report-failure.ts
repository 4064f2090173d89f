import { isDatabaseUnavailable, unwrapQueryError } from "./database/errors";

/** Prints `error` as one line on stderr and sets a non-zero exit code. */
export function reportFailure(error: unknown): void {
  const { message, code } = unwrapQueryError(error);
  const description = isDatabaseUnavailable(error)
    ? `PostgreSQL is unavailable at DATABASE_URL (${message || code})`
    : message;
  console.error(`error: ${description}`);
  process.exitCode = 1;
}
