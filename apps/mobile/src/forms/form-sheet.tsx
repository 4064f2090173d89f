import { Button, Sheet, type SheetProps } from "@rodbook/ui";
import type { ReactNode } from "react";

import { RestoredDraftMessage } from "./restored-draft-message";
import type { DraftControls } from "./use-draft-form";

interface FormSheetProps extends Omit<SheetProps, "footer"> {
  form: DraftControls;
  saveLabel: string;
}

export async function submitSheetForm(form: DraftControls, onClose: () => void): Promise<void> {
  if (await form.saveForm()) onClose();
}

/** A form in a sheet, with Save always in view. Closing the sheet keeps the draft. */
export function FormSheet({
  form,
  saveLabel,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={<Button label={saveLabel} isDense onPress={() => submitSheetForm(form, onClose)} />}
    >
      <RestoredDraftMessage form={form} onDiscarded={onClose} />
      {children}
    </Sheet>
  );
}
