import type { ApiErrorCode } from "@rodbook/domain";
import type { z } from "zod";

/** A failure that the caller may read: the API sends it as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Parses `input`, or throws a 400 whose one-line message names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${path.join(".") || "input"}: ${message}`,
  );
  throw new ApiError(400, "invalid_request", messages.join("; "));
}
