import { Button, Sheet } from "@rodbook/ui";
import type { ReactNode } from "react";
import { z } from "zod";

import { notesFieldSchema } from "../../../forms/field-schemas";
import { RestoredDraftMessage } from "../../../forms/restored-draft-message";
import { TextField } from "../../../forms/text-field";
import { useDraftForm } from "../../../forms/use-draft-form";
import type { DisplayedPhoto, PhotoEditor } from "../photo-editor";

const captionSchema = z.object({ caption: notesFieldSchema });

interface CaptionSheetProps {
  title: string;
  photo: DisplayedPhoto;
  editor: PhotoEditor;
  onClose: () => void;
}

export function CaptionSheet({ title, photo, editor, onClose }: CaptionSheetProps): ReactNode {
  const form = useDraftForm({
    draftKey: `photo:${photo.id}`,
    schema: captionSchema,
    initialValues: { caption: photo.caption },
    onSave: (_fields, { caption }) => {
      if (caption !== undefined) editor.setCaption(photo.id, caption);
    },
  });

  async function handleSave(): Promise<void> {
    if (await form.saveForm()) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RestoredDraftMessage form={form} onDiscarded={onClose} />
      <TextField control={form.control} name="caption" label="Caption" multiline />
      <Button label="Save caption" onPress={handleSave} />
    </Sheet>
  );
}
