import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

/**
 * Returns the durable directory that no other app can browse. On iOS this is not Documents, which
 * the Files app shows. Its path changes with each iOS update, so never store it.
 */
export function getPrivateDirectory(): Directory {
  return Platform.OS === "ios"
    ? new Directory(Paths.document.parentDirectory, "Library", "Application Support")
    : Paths.document;
}
