import { apiErrorSchema } from "@rodbook/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "../api-error";
import { isDatabaseUnavailable } from "../database/errors";

/** The error entries of a route's `response` schema. */
export const ERROR_RESPONSES = { "4xx": apiErrorSchema, "5xx": apiErrorSchema };

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError(413, "payload_too_large", `Request body exceeds ${bodyLimit} bytes`);
  }
  if (statusCode < 500) return new ApiError(statusCode, "invalid_request", error.message);
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, "unavailable", "The database is unavailable; retry later");
  }
  return new ApiError(500, "internal_error", "Internal server error");
}

export function sendErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, message);
  reply.status(statusCode).send({ code, message });
}

export function sendNotFoundReply(request: FastifyRequest, reply: FastifyReply): void {
  sendErrorReply(
    new ApiError(404, "not_found", `No ${request.method} route matches the path`),
    request,
    reply,
  );
}
