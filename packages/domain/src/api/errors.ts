import { z } from "zod";

/** `code` is an open set: a newer server may add codes. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

export const API_ERROR_CODES = [
  "invalid_request",
  "invalid_credentials",
  "unauthorized",
  "account_disabled",
  "not_found",
  "payload_too_large",
  "too_many_requests",
  "invalid_record",
  "forbidden",
  "media_pending",
  "size_mismatch",
  "conflict",
  "link_invalid",
  "unavailable",
  "internal_error",
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];
