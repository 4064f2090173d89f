export interface MirrorFile {
  kind: "file";
  name: string;
  getSizeBytes(): number;
  getModifiedAtMs(): number;
  readBytes(): Promise<Uint8Array>;
  deleteEntry(): void;
}

export interface MirrorDirectory {
  kind: "directory";
  name: string;
  listEntries(): MirrorEntry[];
  createDirectory(name: string): MirrorDirectory;
  /** Creates a file named `name`. It never replaces an existing one. */
  copyFile(sourceUri: string, name: string): Promise<MirrorFile>;
  deleteEntry(): void;
}

export type MirrorEntry = MirrorFile | MirrorDirectory;

/** The storage that the system's file browser shows, which the user can change at any time. */
export interface MirrorStorage {
  /** Null if the user must pick the root directory. */
  fixedRootId: string | null;
  /** Returns null if the directory is gone or its grant was revoked. */
  openRoot(rootId: string): MirrorDirectory | null;
}
