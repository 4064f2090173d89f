import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { DraftControls } from "./use-draft-form";

interface FormDeleteButtonProps {
  label: string;
  form: DraftControls;
  /** Deletes the record, offers Undo and returns its success. */
  onDelete: () => boolean;
}

/** Deletes the form's record at once, discards the draft and goes back. */
export function FormDeleteButton({ label, form, onDelete }: FormDeleteButtonProps): ReactNode {
  function handlePress(): void {
    if (form.isFinished() || !onDelete()) return;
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
