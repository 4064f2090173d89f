import { Button, Message } from "@rodbook/ui";
import type { ReactNode } from "react";

import type { DraftControls } from "./use-draft-form";

interface RestoredDraftMessageProps {
  form: DraftControls;
  /** Closes the sheet after the draft is discarded. */
  onDiscarded: () => void;
}

/** Tells a sheet's restored draft apart from saved values. */
export function RestoredDraftMessage({ form, onDiscarded }: RestoredDraftMessageProps): ReactNode {
  if (!form.isRestored) return null;

  function handleDiscard(): void {
    form.discardDraft();
    onDiscarded();
  }

  return (
    <Message icon="history" text="These changes are not saved yet.">
      <Button variant="plain" label="Discard changes" onPress={handleDiscard} />
    </Message>
  );
}
