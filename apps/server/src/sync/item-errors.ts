import type { PushResult, RecordIssue } from "@rodbook/domain";

export type ItemError = NonNullable<PushResult["error"]>;

export function createForbiddenError(message: string): ItemError {
  return { code: "forbidden", message };
}

export function createFieldError(field: string, expectation: string): ItemError {
  return { code: "invalid_record", field, message: `${field}: ${expectation}` };
}

export function toItemError(issue: RecordIssue | null): ItemError | null {
  return issue && { code: "invalid_record", ...issue };
}
