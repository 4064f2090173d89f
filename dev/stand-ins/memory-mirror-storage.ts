import type { MirrorDirectory, MirrorFile, MirrorStorage } from "@rodbook/client/documents";

interface StoredFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** A file browser's storage in memory. A root's id is the path of a top-level directory. */
export class MemoryMirrorStorage implements MirrorStorage {
  /** Counts the creations, changes and deletions, and serves as the clock. */
  writeCount = 0;
  /** A null value is a directory. */
  private readonly entriesByPath = new Map<string, StoredFile | null>();

  constructor(
    readonly fixedRootId: string | null,
    private readonly readSource: (uri: string) => Promise<Uint8Array>,
  ) {
    if (fixedRootId) this.createDirectory(fixedRootId);
  }

  openRoot(rootId: string): MirrorDirectory | null {
    return this.entriesByPath.has(rootId) ? this.wrapDirectory(rootId) : null;
  }

  /** Returns every path in order. That of a directory ends in a slash. */
  listPaths(): string[] {
    return [...this.entriesByPath].map(([path, file]) => (file ? path : `${path}/`)).sort();
  }

  readFile(path: string): Uint8Array | undefined {
    return this.entriesByPath.get(path)?.bytes;
  }

  writeFile(path: string, bytes: Uint8Array): MirrorFile {
    this.writeCount += 1;
    const file = { bytes, modifiedAtMs: this.writeCount };
    this.entriesByPath.set(path, file);
    return this.wrapFile(path, file);
  }

  createDirectory(path: string): MirrorDirectory {
    this.writeCount += 1;
    this.entriesByPath.set(path, null);
    return this.wrapDirectory(path);
  }

  /** Deletes a file, or a directory with its content. */
  deletePath(deletedPath: string): void {
    this.writeCount += 1;
    for (const path of this.entriesByPath.keys()) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`))
        this.entriesByPath.delete(path);
    }
  }

  private wrapFile(path: string, { bytes, modifiedAtMs }: StoredFile): MirrorFile {
    return {
      kind: "file",
      name: getBaseName(path),
      getSizeBytes: () => bytes.length,
      getModifiedAtMs: () => modifiedAtMs,
      readBytes: async () => bytes,
      deleteEntry: () => this.deletePath(path),
    };
  }

  private wrapDirectory(directoryPath: string): MirrorDirectory {
    return {
      kind: "directory",
      name: getBaseName(directoryPath),
      listEntries: () =>
        [...this.entriesByPath]
          .filter(([path]) => path === `${directoryPath}/${getBaseName(path)}`)
          .map(([path, file]) => (file ? this.wrapFile(path, file) : this.wrapDirectory(path))),
      createDirectory: (name) => this.createDirectory(`${directoryPath}/${name}`),
      copyFile: async (sourceUri, name) =>
        this.writeFile(`${directoryPath}/${name}`, await this.readSource(sourceUri)),
      deleteEntry: () => this.deletePath(directoryPath),
    };
  }
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
