import { Button, Message, ScrollScreen, Sheet } from "@rodbook/ui";
import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { ScreenHeader } from "../components/screen-header";
import { ErrorBanner } from "./error-banner";
import type { DraftForm } from "./use-draft-form";

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: DraftForm<Values, Output>;
  saveLabel?: string;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A form page with Save in its header. Leaving with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel = "Save",
  onSaved = router.back,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.hasChanges, ({ data }) => {
    if (form.isFinished()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
    else onSaved();
  }

  async function handleSave(): Promise<void> {
    setBlockedAction(null);
    if (await form.saveForm()) leaveScreen();
  }

  function handleDiscard(): void {
    setBlockedAction(null);
    form.discardDraft();
    leaveScreen();
  }

  return (
    <>
      <ScreenHeader title={title}>
        <Button variant="plain" label={saveLabel} isDense onPress={handleSave} />
      </ScreenHeader>
      <ErrorBanner control={form.control} />
      <ScrollScreen>
        {form.isRestored && <Message icon="history" text="Your unsaved changes are back." />}
        {children}
      </ScrollScreen>
      {blockedAction && (
        <Sheet title="Save your changes?" onClose={() => setBlockedAction(null)}>
          <Button label="Save changes" onPress={handleSave} />
          <Button label="Discard changes" variant="destructive" onPress={handleDiscard} />
          <Button label="Keep editing" variant="card" onPress={() => setBlockedAction(null)} />
        </Sheet>
      )}
    </>
  );
}
