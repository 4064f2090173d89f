import { RodRepository } from "@rodbook/client/bores";
import type { NumberedRod } from "@rodbook/domain";
import { Button, Sheet } from "@rodbook/ui";
import type { ReactNode } from "react";
import { z } from "zod";

import { notesFieldSchema } from "../../../forms/field-schemas";
import { TextField } from "../../../forms/text-field";
import { useDraftForm } from "../../../forms/use-draft-form";
import { useRepository } from "../../../state/account-context";

const rodNoteSchema = z.object({ notes: notesFieldSchema });

interface RodNoteSheetProps {
  rod: NumberedRod;
  onClose: () => void;
}

export function RodNoteSheet({ rod, onClose }: RodNoteSheetProps): ReactNode {
  const rodRepository = useRepository(RodRepository);
  const form = useDraftForm({
    draftKey: `rod:${rod.id}`,
    schema: rodNoteSchema,
    initialValues: { notes: rod.notes },
    onSave: (_fields, changes) => rodRepository.updateRod(rod.id, changes),
  });

  async function handleSave(): Promise<void> {
    if (await form.saveForm()) onClose();
  }

  return (
    <Sheet title={`Rod ${rod.number}`} onClose={onClose}>
      <TextField control={form.control} name="notes" label="Note" multiline />
      <Button label="Save note" onPress={handleSave} />
    </Sheet>
  );
}
