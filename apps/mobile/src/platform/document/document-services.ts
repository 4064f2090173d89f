import type { IncomingFile, MirrorStorage, SharedFile } from "@rodbook/client/documents";

/** A local file to hand to the system. Other apps receive a copy of `uri` named `fileName`. */
export interface OutgoingFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface IncomingShare {
  /** Empty if the share held only text or a web link, or if the system withheld its file. */
  files: SharedFile[];
  /** Deletes the system's copies of `files`. Until then, `readShare` returns this share again. */
  clearShare(): void;
}

/** Receives what other apps send through the share sheet. */
export interface ShareReceiver {
  /** Returns the files of every share that is not cleared yet, or null if none is waiting. */
  readShare(): Promise<IncomingShare | null>;
  /** Calls `listener` when a share arrives. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export type MirrorRootSelection = { rootId: string } | "cancelled" | "unsupported";

export interface DocumentServices {
  /** Shows the document picker. Resolves to an empty list if the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
  shareReceiver: ShareReceiver;
  mirrorStorage: MirrorStorage;
  /** Shows the directory picker. Use it only if `mirrorStorage` has no fixed root. */
  pickMirrorRoot(): Promise<MirrorRootSelection>;
  /** Shows the share sheet, and resolves when it closes. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Shows the system's viewer, or the share sheet if nothing opens the file's type. */
  openFile(file: OutgoingFile): Promise<void>;
}
