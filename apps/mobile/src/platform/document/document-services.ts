/** A local file to hand to the system. Other apps receive a copy of `uri` named `fileName`. */
export interface OutgoingFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface DocumentServices {
  /** Shows the share sheet, and resolves when it closes. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Shows the system's viewer, or the share sheet if nothing opens the file's type. */
  openFile(file: OutgoingFile): Promise<void>;
}
