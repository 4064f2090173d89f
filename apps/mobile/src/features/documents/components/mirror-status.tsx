import { MIRROR_DIRECTORY_NAME, type MirrorProblem } from "@rodbook/client/documents";
import { Button, Message, Sheet, Text, useShowToast, type ButtonProps } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore, type ReactNode } from "react";

import { useServices } from "../../../state/app-context";
import { describeWriteError } from "../../../state/describe-error";
import { useMirror } from "../mirror-context";

const PROBLEM_MESSAGES: Record<MirrorProblem, string> = {
  rootNotPicked: "To see these files in your phone's Files app, choose a folder for their copies.",
  rootUnavailable: "The folder you chose in the Files app is gone. Your files are still here.",
  storageFull: "This phone is out of storage, so some files are missing from the Files app.",
  failed: "The copies in the Files app couldn't be updated. Your files are still here.",
};

function ChooseRootButton({ variant }: Pick<ButtonProps, "variant">): ReactNode {
  const { pickMirrorRoot } = useServices();
  const mirror = useMirror();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const selection = await pickMirrorRoot();
      if (selection === "unsupported") {
        showToast({ message: "Choose a folder in this phone's own storage or on its SD card." });
      } else if (selection !== "cancelled") {
        await mirror.setRoot(selection.rootId);
        if (!mirror.getProblem())
          showToast({ message: `Your files are in that folder, under ${MIRROR_DIRECTORY_NAME}` });
      }
    },
    onError: (error) => showToast({ message: describeWriteError(error) }),
  });
  return <Button label="Choose folder" variant={variant} isBusy={isPending} onPress={mutate} />;
}

/** Says why the system's file browser lacks some of the user's files, if it does. */
export function MirrorMessage(): ReactNode {
  const mirror = useMirror();
  const problem = useSyncExternalStore(mirror.changes.subscribe, mirror.getProblem);
  if (!problem) return null;

  return (
    <Message
      tone={problem === "rootNotPicked" ? "info" : "warning"}
      text={PROBLEM_MESSAGES[problem]}
    >
      {problem === "rootNotPicked" || problem === "rootUnavailable" ? (
        <ChooseRootButton variant="plain" />
      ) : (
        <Button label="Try again" variant="plain" onPress={() => mirror.verifyCopies()} />
      )}
    </Message>
  );
}

export function MirrorSheet({ onClose }: { onClose: () => void }): ReactNode {
  const isRootFixed = useServices().mirrorStorage.fixedRootId !== null;
  return (
    <Sheet title="In the Files app" onClose={onClose}>
      <Text className="px-1">
        {isRootFixed
          ? `Copies of these files are in the Files app, under On My iPhone › Rodbook › ${MIRROR_DIRECTORY_NAME}.`
          : `Rodbook keeps copies of these files under ${MIRROR_DIRECTORY_NAME}, in a folder that you choose.`}
      </Text>
      <Text color="muted-foreground" className="px-1 pb-1">
        Changing or deleting a copy there changes nothing here. Signing out removes the copies,
        except the ones you changed.
      </Text>
      {!isRootFixed && <ChooseRootButton />}
    </Sheet>
  );
}
