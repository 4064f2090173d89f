import type {
  DocumentServices,
  OutgoingFile,
} from "@rodbook/mobile/src/platform/document/document-services";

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

/** The share sheet is a download, and the system's viewer is a browser tab. */
export function createPreviewDocumentServices(): DocumentServices {
  return { shareFile: downloadFile, openFile };
}
