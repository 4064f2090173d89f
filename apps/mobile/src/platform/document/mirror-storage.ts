import type { MirrorDirectory, MirrorFile, MirrorStorage } from "@rodbook/client/documents";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { MirrorRootSelection } from "./document-services";

/** Stands for the iOS Documents directory, whose URI changes with each app update. */
const IOS_ROOT_ID = "documents";
/** Other providers have opaque document ids, from which `File.name` cannot derive a name. */
const DEVICE_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/";
const CHUNK_BYTES = 1024 * 1024;

async function copyToLocalDirectory(
  source: File,
  directory: Directory,
  name: string,
): Promise<File> {
  const copy = new File(directory, name);
  await source.copy(copy);
  return copy;
}

/** `File.copy` can neither rename nor return a copy in the Storage Access Framework. */
async function copyToPickedDirectory(
  source: File,
  directory: Directory,
  name: string,
): Promise<File> {
  const sourceHandle = source.open(FileMode.ReadOnly);
  let copy: File | undefined;
  try {
    // With any other type, Android can append that type's extension to `name`.
    copy = directory.createFile(name, "application/octet-stream");
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
      copy.write(sourceHandle.readBytes(CHUNK_BYTES), { append: true });
      // Both calls are synchronous, so yield to the UI.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    return copy;
  } catch (error) {
    copy?.delete();
    throw error;
  } finally {
    sourceHandle.close();
  }
}

function wrapFile(file: File): MirrorFile {
  return {
    kind: "file",
    name: file.name,
    getSizeBytes: () => file.size,
    getModifiedAtMs: () => file.lastModified ?? 0,
    readBytes: () => file.bytes(),
    deleteEntry: () => file.delete(),
  };
}

function wrapDirectory(directory: Directory): MirrorDirectory {
  const copyFile = Platform.OS === "ios" ? copyToLocalDirectory : copyToPickedDirectory;
  return {
    kind: "directory",
    name: directory.name,
    listEntries: () =>
      directory
        .list()
        .map((entry) => (entry instanceof Directory ? wrapDirectory(entry) : wrapFile(entry))),
    createDirectory: (name) => wrapDirectory(directory.createDirectory(name)),
    copyFile: async (sourceUri, name) =>
      wrapFile(await copyFile(new File(sourceUri), directory, name)),
    deleteEntry: () => directory.delete(),
  };
}

export const mirrorStorage: MirrorStorage = {
  fixedRootId: Platform.OS === "ios" ? IOS_ROOT_ID : null,
  openRoot: (rootId) => {
    const directory = rootId === IOS_ROOT_ID ? Paths.document : new Directory(rootId);
    return directory.exists ? wrapDirectory(directory) : null;
  },
};

export async function pickMirrorRoot(): Promise<MirrorRootSelection> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return uri.startsWith(DEVICE_STORAGE_URI_PREFIX) ? { rootId: uri } : "unsupported";
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") return "cancelled";
    throw error;
  }
}
