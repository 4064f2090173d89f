import type { FileStore } from "../../media/file-store";
import { NameSet } from "../unique-names";
import { DirectoryIndex } from "./directory-index";
import type { ManifestRow, MirrorManifest } from "./mirror-manifest";
import type { PlannedEntry } from "./mirror-plan";
import type { MirrorDirectory, MirrorFile } from "./mirror-storage";

interface TargetDirectory {
  directory: MirrorDirectory;
  path: string;
  takenNames: NameSet;
}

function getFingerprint(file: MirrorFile): string {
  return `${file.getSizeBytes()}:${file.getModifiedAtMs()}`;
}

function flattenPlan(entries: readonly PlannedEntry[]): PlannedEntry[] {
  return entries.flatMap((entry) => [entry, ...flattenPlan(entry.children)]);
}

/**
 * One update of one root directory. An entry's row is written before the entry, so that a kill
 * never leaves a copy that the manifest does not know. Entries with no row are the user's.
 */
export class MirrorPass {
  private readonly index: DirectoryIndex;
  private readonly keptPathsByPlannedPath = new Map<string, string>();
  private readonly errors: unknown[] = [];

  constructor(
    private readonly root: MirrorDirectory,
    private readonly manifest: MirrorManifest,
    private readonly fileStore: FileStore,
    private readonly isCancelled: () => boolean,
  ) {
    this.index = new DirectoryIndex(root);
  }

  /** Makes the root match `plan`. It tries every entry, then throws the first error. */
  async applyPlan(plan: readonly PlannedEntry[]): Promise<void> {
    const entriesByPath = new Map(flattenPlan(plan).map((entry) => [entry.path, entry]));
    for (const row of this.manifest.listRows()) {
      try {
        if (await this.isCurrent(row, entriesByPath.get(row.plannedPath))) {
          this.keptPathsByPlannedPath.set(row.plannedPath, row.path);
        } else {
          await this.removeRow(row);
        }
      } catch (error) {
        this.errors.push(error);
      }
    }
    await this.addEntries(this.root, "", plan);
    if (this.errors.length > 0) throw this.errors[0];
  }

  private async isCurrent(
    row: ManifestRow,
    plannedEntry: PlannedEntry | undefined,
  ): Promise<boolean> {
    if (plannedEntry?.sourcePath !== row.sourcePath) return false;
    const kind = (await this.index.findEntry(row.path))?.kind;
    return row.sourcePath === null
      ? kind === "directory"
      : kind === "file" && row.fingerprint !== null;
  }

  private async removeRow({ path, sourcePath, fingerprint }: ManifestRow): Promise<void> {
    const entry = await this.index.findEntry(path);
    const isOwnDirectory = entry?.kind === "directory" && sourcePath === null;
    // The row stays, so that the directory is deleted once the user has emptied it.
    if (isOwnDirectory && entry.listEntries().length > 0) return;

    const isOwnFile =
      entry?.kind === "file" &&
      sourcePath !== null &&
      (await this.isUnchangedCopy(entry, sourcePath, fingerprint));
    if (isOwnDirectory || isOwnFile) {
      entry.deleteEntry();
      this.index.removeEntry(path);
    }
    this.manifest.deleteRow(path);
  }

  /** A restore from backup changes the time alone, and an interrupted copy is a prefix of its source. */
  private async isUnchangedCopy(
    file: MirrorFile,
    sourcePath: string,
    fingerprint: string | null,
  ): Promise<boolean> {
    if (getFingerprint(file) === fingerprint) return true;

    const sourceSizeBytes = await this.fileStore.getSizeBytes(sourcePath);
    if (sourceSizeBytes === null || file.getSizeBytes() > sourceSizeBytes) return false;
    if (fingerprint !== null && file.getSizeBytes() < sourceSizeBytes) return false;
    const sourceBytes = await this.fileStore.readBytes(sourcePath);
    return (await file.readBytes()).every((byte, index) => byte === sourceBytes[index]);
  }

  private async addEntries(
    directory: MirrorDirectory,
    path: string,
    plannedEntries: readonly PlannedEntry[],
  ): Promise<void> {
    if (plannedEntries.length === 0) return;
    const target = { directory, path, takenNames: new NameSet(await this.index.listNames(path)) };
    for (const plannedEntry of plannedEntries) {
      if (this.isCancelled()) return;
      try {
        if (plannedEntry.sourcePath === null) {
          await this.addDirectory(target, plannedEntry);
        } else if (!this.keptPathsByPlannedPath.has(plannedEntry.path)) {
          await this.addFile(target, plannedEntry, plannedEntry.sourcePath);
        }
      } catch (error) {
        this.errors.push(error);
      }
    }
  }

  private async addDirectory(
    parent: TargetDirectory,
    { name, path: plannedPath, children }: PlannedEntry,
  ): Promise<void> {
    const existingPath = this.keptPathsByPlannedPath.get(plannedPath) ?? `${parent.path}/${name}`;
    const existingEntry = await this.index.findEntry(existingPath);
    if (existingEntry?.kind === "directory")
      return this.addEntries(existingEntry, existingPath, children);

    const freeName = parent.takenNames.addUniqueName(name);
    const path = `${parent.path}/${freeName}`;
    this.manifest.putRow({ path, plannedPath, sourcePath: null, fingerprint: null });
    return this.addEntries(parent.directory.createDirectory(freeName), path, children);
  }

  private async addFile(
    parent: TargetDirectory,
    { name, path: plannedPath }: PlannedEntry,
    sourcePath: string,
  ): Promise<void> {
    const freeName = parent.takenNames.addUniqueName(name);
    const row = { path: `${parent.path}/${freeName}`, plannedPath, sourcePath };
    this.manifest.putRow({ ...row, fingerprint: null });
    const file = await parent.directory.copyFile(this.fileStore.getUri(sourcePath), freeName);
    this.manifest.putRow({ ...row, fingerprint: getFingerprint(file) });
  }
}
