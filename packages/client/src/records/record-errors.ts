import type { RecordIssue } from "@rodbook/domain";

export class InvalidRecordError extends Error {
  constructor(
    entity: string,
    readonly issue: RecordIssue,
  ) {
    super(`Invalid ${entity}: ${issue.message}`);
    this.name = "InvalidRecordError";
  }
}

/** The server would reject the write, so it is not stored. */
export class WriteForbiddenError extends Error {
  constructor(
    readonly reason: "notOwner" | "unassigned",
    projectId: string,
  ) {
    super(`Write to project ${projectId} is forbidden: ${reason}`);
    this.name = "WriteForbiddenError";
  }
}
