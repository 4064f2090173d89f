export interface LinkServices {
  copyText(text: string): Promise<void>;
  /** Resolves to "" if the clipboard has no text or the user refuses the paste. */
  readClipboardText(): Promise<string>;
  /** Opens the system share sheet. Resolves also when the user cancels. */
  shareText(content: { subject: string; message: string }): Promise<void>;
}
