import { randomUUID } from "node:crypto";

import { Directory, File, Paths } from "expo-file-system";
import { Linking, NativeModules, Platform } from "react-native";

export const SHARE_URL = "rodbook://expo-sharing";
export const PICKED_DIRECTORY_URI =
  "content://com.android.externalstorage.documents/tree/primary%3AWork";
const PROVIDER_URI = "content://mail/attachments";

let sharedItems = [];
const urlListeners = new Set();

const mockSharingModule = {
  shareAsync: jest.fn(),
  getSharedPayloads: () => sharedItems.map((item) => item.payload),
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    sharedItems.map(({ payload, file }) => ({
      ...payload,
      // Java's `File.toURI` writes one slash.
      contentUri: file.uri.replace("file:///", "file:/"),
      contentMimeType: payload.mimeType,
      contentSize: file.size,
      originalName: file.name,
    })),
  ),
  clearSharedPayloads: () => {
    for (const { file } of sharedItems.splice(0)) file?.delete();
  },
};
const mockViewerModule = { viewDocument: jest.fn() };

jest.mock("expo-sharing/build/SharingNativeModule", () => ({
  __esModule: true,
  default: mockSharingModule,
}));
NativeModules.RNDocumentViewer = mockViewerModule;
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

export { mockSharingModule, mockViewerModule };

/** Makes the library's in-memory directories encode names, and refuse `create` for picked ones, as Android does. */
function mockDirectoryCreation() {
  for (const [method, EntryClass] of [
    ["createDirectory", Directory],
    ["createFile", File],
  ]) {
    const { create } = EntryClass.prototype;
    EntryClass.prototype.create = function createEntry(options) {
      if (this.uri.startsWith("content://")) throw new Error("create does not work with SAF URIs");
      create.call(this, options);
    };
    Directory.prototype[method] = function createChild(name) {
      const child = new EntryClass(this, name);
      create.call(child, { intermediates: true });
      return child;
    };
  }
}
mockDirectoryCreation();

beforeEach(() => {
  jest.clearAllMocks();
  sharedItems = [];
  urlListeners.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  const pickedDirectory = new Directory(PICKED_DIRECTORY_URI);
  if (pickedDirectory.exists) pickedDirectory.delete();
  pickedDirectory.createDirectory("Other");
  const providerDirectory = new Directory(PROVIDER_URI);
  if (providerDirectory.exists) providerDirectory.delete();

  Directory.pickDirectoryAsync = jest.fn(async () => pickedDirectory);
  setLaunchUrl(null);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
});

/** Stores a share of `{ name, mimeType, text }` files in the form of the current platform. */
export function storeSharedFiles(...files) {
  sharedItems = files.map(({ name, mimeType, text }) => {
    const file = Paths.cache.createDirectory(randomUUID()).createFile(name, mimeType);
    file.write(text);
    if (Platform.OS === "android")
      new Directory(PROVIDER_URI).createFile(name, mimeType).write(text);
    const payload =
      Platform.OS === "ios"
        ? { value: file.uri, shareType: "file", mimeType }
        : {
            value: `${PROVIDER_URI}/${encodeURIComponent(name)}`,
            shareType: mimeType.startsWith("text/") ? "text" : "file",
            mimeType,
          };
    return { payload, file };
  });
}

export function storeSharedValue(shareType, value) {
  sharedItems = [{ payload: { value, shareType, mimeType: "text/plain" } }];
}

export function setLaunchUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  jest.spyOn(jest.requireActual("expo-linking"), "getLinkingURL").mockReturnValue(url);
}

export async function emitUrl(url) {
  await Promise.all([...urlListeners].map((listener) => listener({ url })));
}

/** Returns the phone's own adapters. They load here, after the native modules are mocked. */
export function createNativeDocumentServices() {
  return jest
    .requireActual("@rodbook/mobile/src/platform/document/create-document-services")
    .createDocumentServices();
}
