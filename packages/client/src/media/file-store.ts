/**
 * The app's private, durable files. Each `path` is relative to their root, which can move between
 * starts. A write creates the parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns the absolute URI of `path`. It is valid until the app exits, so never store it. */
  getUri(path: string): string;
  /** Returns null if there is no such file. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns an empty list if there is no such directory. */
  listFileNames(directoryPath: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if there is no such file. */
  deleteFile(path: string): Promise<void>;
}
