import { Button, Message, ScrollScreen, Sheet } from "@rodbook/ui";
import { router, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import { ScreenHeader } from "../components/screen-header";
import type { DraftControls } from "./use-draft-form";

interface FormScreenProps {
  title: string;
  form: DraftControls;
  saveLabel?: string;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  /** Stays under the header while the fields scroll. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A form page with Save in its header. Leaving with unsaved changes asks first. */
export function FormScreen({
  title,
  form,
  saveLabel = "Save",
  onSaved = router.back,
  banner,
  children,
}: FormScreenProps): ReactNode {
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
      {banner}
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
