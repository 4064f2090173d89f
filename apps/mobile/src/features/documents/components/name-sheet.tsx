import { Button, Sheet } from "@rodbook/ui";
import type { ReactNode } from "react";

import { RestoredDraftMessage } from "../../../forms/restored-draft-message";
import { TextField } from "../../../forms/text-field";
import { useDraftForm } from "../../../forms/use-draft-form";
import { createNameSchema } from "../name-schema";

interface NameSheetProps {
  title: string;
  submitLabel: string;
  draftKey: string;
  /** The initial text. */
  stem?: string;
  /** Shown after the text, and appended to the saved name. */
  extension?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({
  title,
  submitLabel,
  draftKey,
  stem = "",
  extension = "",
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const form = useDraftForm({
    draftKey,
    schema: createNameSchema(extension),
    initialValues: { name: stem },
    onSave: (_fields, { name }) => {
      if (name !== undefined) onSave(name);
    },
  });

  async function handleSave(): Promise<void> {
    if (await form.saveForm()) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RestoredDraftMessage form={form} onDiscarded={onClose} />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        suffix={extension}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <Button label={submitLabel} onPress={handleSave} />
    </Sheet>
  );
}
