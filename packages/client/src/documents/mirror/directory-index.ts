import type { MirrorDirectory, MirrorEntry } from "./mirror-storage";

/** Finds entries by path, listing each directory once. The root's path is the empty string. */
export class DirectoryIndex {
  private readonly listingsByPath = new Map<string, Map<string, MirrorEntry>>();

  constructor(private readonly root: MirrorDirectory) {}

  async findEntry(path: string): Promise<MirrorEntry | undefined> {
    if (path === "") return this.root;
    const { parentPath, name } = splitPath(path);
    return (await this.getListing(parentPath)).get(name);
  }

  async listNames(directoryPath: string): Promise<string[]> {
    return [...(await this.getListing(directoryPath)).keys()];
  }

  removeEntry(path: string): void {
    const { parentPath, name } = splitPath(path);
    this.listingsByPath.get(parentPath)?.delete(name);
  }

  private async getListing(directoryPath: string): Promise<Map<string, MirrorEntry>> {
    let listing = this.listingsByPath.get(directoryPath);
    if (!listing) {
      const directory = await this.findEntry(directoryPath);
      // `listEntries` is synchronous and costs Android one query per entry, so yield to the UI.
      await new Promise((resolve) => setTimeout(resolve, 0));
      const entries = directory?.kind === "directory" ? directory.listEntries() : [];
      // iOS returns names in decomposed Unicode form.
      listing = new Map(entries.map((entry) => [entry.name.normalize("NFC"), entry]));
      this.listingsByPath.set(directoryPath, listing);
    }
    return listing;
  }
}

function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf("/");
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}
