import { isStorageFullError, UnsupportedSchemaError, WriteForbiddenError } from "@rodbook/client";

export const STORAGE_FULL_MESSAGE =
  "This phone is out of storage. Free some space, then try again.";
export const UNASSIGNED_MESSAGE =
  "You are no longer assigned to this project, so it is read-only. Ask your administrator to add you back.";

/** Returns the user-facing text for a storage error that has a known cause, or null. */
export function describeStorageError(error: unknown): string | null {
  if (error instanceof UnsupportedSchemaError) {
    return "The work on this phone was saved by a newer Rodbook. Update the app to open it. Nothing was changed.";
  }
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : null;
}

/** Returns the user-facing text for a failed local write. */
export function describeWriteError(error: unknown): string {
  if (error instanceof WriteForbiddenError) {
    return error.reason === "notOwner"
      ? "Only the project's owner can change this."
      : UNASSIGNED_MESSAGE;
  }
  return `Not saved. ${describeStorageError(error) ?? "Something went wrong. Try again."}`;
}
