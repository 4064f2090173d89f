import type { ReactNode } from "react";
import { z } from "zod";

import { notesFieldSchema } from "../../../forms/field-schemas";
import { FormSheet } from "../../../forms/form-sheet";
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

  return (
    <FormSheet title={title} form={form} saveLabel="Save caption" onClose={onClose}>
      <TextField control={form.control} name="caption" label="Caption" multiline />
    </FormSheet>
  );
}
