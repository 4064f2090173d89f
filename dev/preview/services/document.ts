import type { IncomingFile } from "@rodbook/client/documents";
import { FakeShareReceiver } from "@rodbook/dev/stand-ins/fake-share-receiver";
import { MemoryMirrorStorage } from "@rodbook/dev/stand-ins/memory-mirror-storage";
import { createSamplePdf } from "@rodbook/dev/stand-ins/sample-pdf";
import type {
  DocumentServices,
  OutgoingFile,
} from "@rodbook/mobile/src/platform/document/document-services";

import { addButtonControl } from "../controls";

const MIRROR_ROOT_ID = "Phone";
const OVERSIZED_FILE_BYTES = 62 * 1024 * 1024;

async function createTypedUrl({ uri, mimeType }: OutgoingFile): Promise<string> {
  return URL.createObjectURL(new Blob([await (await fetch(uri)).blob()], { type: mimeType }));
}

async function downloadFile(file: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = await createTypedUrl(file);
  link.download = file.fileName;
  link.click();
}

async function openFile(file: OutgoingFile): Promise<void> {
  if (file.mimeType === "application/pdf") window.open(await createTypedUrl(file));
  else await downloadFile(file);
}

function toIncomingFile(file: File): IncomingFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

function pickFiles(): Promise<IncomingFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.multiple = true;
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [], toIncomingFile)));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

function createShareReceiver(): FakeShareReceiver {
  const receiver = new FakeShareReceiver();
  const shareFiles = (...files: File[]): void => receiver.deliverShare(files.map(toIncomingFile));
  const pdf = new File([createSamplePdf("Plan", ["Shared from another app"])], "plan.pdf");
  addButtonControl("Share a PDF in", () => shareFiles(pdf));
  addButtonControl("Share a PDF and a 62 MB file in", () =>
    shareFiles(new File([new Uint8Array(OVERSIZED_FILE_BYTES)], "Drone survey.mp4"), pdf),
  );
  addButtonControl("Share text in", () => shareFiles());
  addButtonControl("Share your own files in", async () => {
    const files = await pickFiles();
    if (files.length > 0) receiver.deliverShare(files);
  });
  return receiver;
}

/** The share sheet is a download, the viewer is a browser tab, and the mirror behaves as on Android. */
export function createPreviewDocumentServices(): DocumentServices {
  const mirrorStorage = new MemoryMirrorStorage(
    null,
    async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  );
  mirrorStorage.createDirectory(MIRROR_ROOT_ID);
  addButtonControl("Show the file browser", () =>
    window.alert(mirrorStorage.listPaths().join("\n")),
  );
  return {
    pickFiles,
    shareReceiver: createShareReceiver(),
    mirrorStorage,
    pickMirrorRoot: async () => ({ rootId: MIRROR_ROOT_ID }),
    shareFile: downloadFile,
    openFile,
  };
}
