// An error's message can quote a token or a record, so no part of it is copied here.
import { API_ERROR_CODES, MAX_STACK_FRAME_COUNT, type Diagnostic } from "@rodbook/domain";

import { ApiError } from "../api/api-error";
import { WriteForbiddenError } from "../records/record-errors";
import { isStorageFullError } from "../storage/storage-errors";

type ErrorFacts = Pick<Diagnostic, "errorName" | "errorCode" | "httpStatus" | "stackFrames">;

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}Error$/;
/** Captures the function name and the position, but not the file path, which can be a URL. */
const STACK_FRAME_PATTERN = /^ +at (?:async |new )?([\w$.<>]{1,80}) \(.*:(\d{1,9}:\d{1,9})\)$/;

function getErrorCode(error: Error): string | undefined {
  if (error instanceof WriteForbiddenError) return error.reason;
  return isStorageFullError(error) ? "storageFull" : undefined;
}

function listStackFrames({ message, stack = "" }: Error): string[] {
  // The stack starts with the message, whose own lines can look like frames.
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  return stack
    .slice(messageIndex + message.length)
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .slice(0, MAX_STACK_FRAME_COUNT)
    .map((line) => line.replace(STACK_FRAME_PATTERN, "$1@$2"));
}

/** Returns the properties of `error` that the source code defines and user data cannot. */
export function extractErrorFacts(error: unknown): ErrorFacts {
  if (!(error instanceof Error)) return { errorName: "NonError", stackFrames: [] };
  if (error instanceof ApiError) {
    return {
      errorName: error.name,
      errorCode: API_ERROR_CODES.find((code) => code === error.code) ?? error.kind,
      httpStatus: error.status ?? undefined,
      stackFrames: [],
    };
  }
  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : "Error",
    errorCode: getErrorCode(error),
    stackFrames: listStackFrames(error),
  };
}
