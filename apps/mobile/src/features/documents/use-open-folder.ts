import type { FolderNode } from "@rodbook/client/documents";
import { useNavigation } from "expo-router";
import type { NavigationProp } from "expo-router/react-navigation";

type DocumentsNavigation = NavigationProp<{ index: undefined; "[folderId]": { folderId: string } }>;

/**
 * Returns a function that shows the last folder of `path`. It makes the tab's stack equal to `path`,
 * so that Back leads to the parent folder after a breadcrumb or a search result too.
 */
export function useOpenFolder(): (path: readonly FolderNode[]) => void {
  const navigation = useNavigation<DocumentsNavigation>();
  return function openFolder(path) {
    const [rootRoute, ...openRoutes] = navigation.getState().routes;
    const folderRoutes = path.map(({ id: folderId }) => ({
      // A route that keeps its key stays mounted.
      key: openRoutes.find((route) => route.params?.folderId === folderId)?.key,
      name: "[folderId]" as const,
      params: { folderId },
    }));
    navigation.reset({
      index: path.length,
      routes: [{ key: rootRoute.key, name: "index" }, ...folderRoutes],
    });
  };
}
