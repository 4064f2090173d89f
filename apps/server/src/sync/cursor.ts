import { ApiError } from "../api-error";

export interface Cursor {
  /** The holder has every record that it may see, up to this sequence. */
  sequence: number;
  /** The company's latest commit when the cursor was issued, or "" if it had none. */
  commitId: string;
}

const CURSOR_PATTERN = /^(\d{1,15})\.([\w-]*)$/;

export function formatCursor({ sequence, commitId }: Cursor): string {
  return `${sequence}.${commitId}`;
}

/** An absent or empty `since` is the start. */
export function parseCursor(since: string | undefined): Cursor {
  const match = CURSOR_PATTERN.exec(since || "0.");
  if (!match)
    throw new ApiError(400, "invalid_request", "since: Expected the cursor of an earlier reply");
  return { sequence: Number(match[1]), commitId: match[2] };
}
