import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUndoableWrite } from "../state/use-local-write";
import type { DraftControls } from "./use-draft-form";

interface FormDeleteButtonProps {
  label: string;
  form: DraftControls;
  deletedMessage: string;
  onDelete: () => void;
  onRestore: () => void;
}

/** Deletes the form's record at once, discards the draft, goes back and offers Undo. */
export function FormDeleteButton({
  label,
  form,
  deletedMessage,
  onDelete,
  onRestore,
}: FormDeleteButtonProps): ReactNode {
  const runUndoableWrite = useUndoableWrite();

  function handlePress(): void {
    if (form.isFinished()) return;
    if (!runUndoableWrite({ write: onDelete, undo: onRestore, message: deletedMessage })) return;
    form.discardDraft();
    router.back();
  }

  return (
    <Button
      label={label}
      icon="trash-can-outline"
      variant="destructive"
      className="mt-4"
      onPress={handlePress}
    />
  );
}
