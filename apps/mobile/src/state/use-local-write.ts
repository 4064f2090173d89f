import { useShowToast } from "@rodbook/ui";

import { logError } from "../features/diagnostics/log-error";
import { useSession } from "./app-context";
import { describeWriteError } from "./describe-error";

type RunWrite = (write: () => void) => boolean;

/** Returns a function that runs a local write, tells the user if it fails, and returns its success. */
export function useLocalWrite(): RunWrite {
  const session = useSession();
  const showToast = useShowToast();
  return function runWrite(write) {
    try {
      write();
      return true;
    } catch (error) {
      logError(session, error, { source: "write" });
      showToast({ message: describeWriteError(error) });
      return false;
    }
  };
}

interface UndoableWrite {
  write: () => void;
  undo: () => void;
  /** Says what `write` did, for example "Rod 2 deleted". */
  message: string;
}

/** Like `useLocalWrite`, and offers Undo after a successful write. */
export function useUndoableWrite(): (undoableWrite: UndoableWrite) => boolean {
  const runWrite = useLocalWrite();
  const showToast = useShowToast();
  return function runUndoableWrite({ write, undo, message }) {
    const isWritten = runWrite(write);
    if (isWritten) showToast({ message, onUndo: () => runWrite(undo) });
    return isWritten;
  };
}
