import type { DocumentFile } from "@rodbook/client/documents";
import { useShowToast } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import type { OutgoingFile } from "../../platform/document/document-services";
import { useAccount } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { describeStorageError } from "../../state/describe-error";
import { getPreviewKind } from "./file-kinds";

type OverlayKind = "menu" | "preview" | "rename" | "move";
type PresentFile = (file: OutgoingFile) => Promise<void>;

export interface FileActions {
  overlay: { kind: OverlayKind; file: DocumentFile } | null;
  showOverlay(kind: OverlayKind, file: DocumentFile): void;
  closeOverlay(): void;
  /** Shows the app's own preview if the type has one, and otherwise the system's viewer. */
  openFile(file: DocumentFile): void;
  openInViewer(file: DocumentFile): void;
  sendFile(file: DocumentFile): void;
}

/** The actions on a list's `files`. Render a `FileOverlay` with the result. */
export function useFileActions(files: readonly DocumentFile[]): FileActions {
  const services = useServices();
  const { store, sync } = useAccount();
  const showToast = useShowToast();
  const [selection, setSelection] = useState<{ kind: OverlayKind; fileId: string } | null>(null);
  const selectedFile = selection && files.find((file) => file.id === selection.fileId);

  const presentation = useMutation({
    mutationFn: (startPresentation: () => Promise<void>) => startPresentation(),
    onError: (error) =>
      showToast({
        message: describeStorageError(error) ?? "The file couldn't be opened. Try again.",
      }),
  });

  function presentLocalFile(presentFile: PresentFile, file: DocumentFile): void {
    if (file.state === "absent") {
      showToast({
        message: `${file.name} is not on this phone yet. It downloads once both phones have had signal.`,
      });
      void sync.requestSync();
    } else if (!presentation.isPending) {
      const uri = store.media.getUri(file.id);
      presentation.mutate(() => presentFile({ uri, fileName: file.name, mimeType: file.mime }));
    }
  }

  function showOverlay(kind: OverlayKind, file: DocumentFile): void {
    Keyboard.dismiss();
    setSelection({ kind, fileId: file.id });
  }

  return {
    overlay: selection && selectedFile ? { kind: selection.kind, file: selectedFile } : null,
    showOverlay,
    closeOverlay: () => setSelection(null),
    openFile: (file) => {
      if (file.state !== "absent" && getPreviewKind(file)) showOverlay("preview", file);
      else presentLocalFile(services.openFile, file);
    },
    openInViewer: (file) => presentLocalFile(services.openFile, file),
    sendFile: (file) => presentLocalFile(services.shareFile, file),
  };
}
