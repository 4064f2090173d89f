import { useRef, type ReactNode } from "react";

import { FormSheet, submitSheetForm } from "./form-sheet";
import { createNameSchema } from "./name-schema";
import { TextField } from "./text-field";
import { useDraftForm } from "./use-draft-form";

interface NameSheetProps {
  title: string;
  saveLabel: string;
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
  saveLabel,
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
  const initialFocusRef = useRef({ focus: () => form.setFocus("name") });

  return (
    <FormSheet
      title={title}
      form={form}
      saveLabel={saveLabel}
      initialFocusRef={initialFocusRef}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        suffix={extension}
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitSheetForm(form, onClose)}
      />
    </FormSheet>
  );
}
