import {
  FolderRepository,
  INBOX_ID,
  type DocumentFile,
  type FolderSummary,
} from "@rodbook/client/documents";
import { Button, Card, EmptyState, IconButton, ListScreen, SearchInput } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { NameSheet } from "../../forms/name-sheet";
import { useRepository } from "../../state/account-context";
import { useProjects } from "../projects/use-projects";
import { Breadcrumbs } from "./components/breadcrumbs";
import { FileOverlay } from "./components/file-overlay";
import { FileRow } from "./components/file-row";
import { FolderOverlay, type FolderSelection } from "./components/folder-overlay";
import { FolderRow } from "./components/folder-row";
import { ImportStatus } from "./components/import-status";
import { MenuSheet } from "./components/menu-sheet";
import { MirrorMessage, MirrorSheet } from "./components/mirror-status";
import { NoMatches } from "./components/no-matches";
import { ROOT_TITLE } from "./describe-documents";
import { useFolderFiles, useFolderPath, useFolders } from "./use-documents";
import { useFileActions } from "./use-file-actions";
import { useFileImport } from "./use-file-import";
import { useMirrorVerification } from "./use-mirror-verification";
import { useOpenFolder } from "./use-open-folder";

/** A `folderId` of null is the top level, whose added files go to Inbox. */
export function FolderScreen({ folderId }: { folderId: string | null }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const [openSheet, setOpenSheet] = useState<"add" | "newFolder" | "mirror" | null>(null);
  const [folderSelection, setFolderSelection] = useState<FolderSelection | null>(null);
  const query = searchText.trim();
  const folderRepository = useRepository(FolderRepository);
  const path = useFolderPath(folderId);
  const folders = useFolders(folderId, query);
  const files = useFolderFiles(folderId, query);
  const projects = useProjects({ isActivityShown: false });
  const folderName = path.at(-1)?.name;
  const fileActions = useFileActions(files);
  const fileImport = useFileImport({ folderId: folderId ?? INBOX_ID }, folderName ?? "Inbox");
  const openFolder = useOpenFolder();
  useMirrorVerification();

  const isTopLevel = folderId === null;
  if (!isTopLevel && !folderName) return <MissingRecordScreen noun="folder" />;

  const hasFiles = files.length > 0 || folders.some((folder) => folder.fileCount > 0);
  // Inbox always exists, so an empty tree shows it above the empty state.
  const isTreeEmpty = isTopLevel && !query && folders.length === 1 && !hasFiles;
  const closeSheet = (): void => setOpenSheet(null);

  function renderItem(item: FolderSummary | DocumentFile): ReactNode {
    return "fileCount" in item ? (
      <FolderRow
        folder={item}
        isPathShown={query !== ""}
        onOpen={() => openFolder(item.path)}
        onShowMenu={() => setFolderSelection({ kind: "menu", folder: item })}
      />
    ) : (
      <FileRow
        file={item}
        actions={fileActions}
        projectName={projects.find((project) => project.id === item.projectId)?.name}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={folderName ?? ROOT_TITLE}>
        {isTopLevel && (
          <IconButton
            icon="folder-eye-outline"
            label="In the Files app"
            onPress={() => setOpenSheet("mirror")}
          />
        )}
        <IconButton icon="plus" label="Add files or a folder" onPress={() => setOpenSheet("add")} />
      </ScreenHeader>
      <ListScreen
        items={isTreeEmpty ? [] : [...folders, ...files]}
        renderItem={renderItem}
        header={
          <>
            <View>
              {!isTopLevel && <Breadcrumbs path={path} onSelect={openFolder} />}
              {isTreeEmpty ? (
                <Card>{renderItem(folders[0])}</Card>
              ) : (
                <SearchInput
                  placeholder="Search all files"
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </View>
            {hasFiles && !query && (isTopLevel || folderId === INBOX_ID) && <MirrorMessage />}
          </>
        }
        emptyState={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="folder-open-outline"
              title="No files."
              description="Add plans and permits, or share them to Inbox from another app."
            >
              <Button label="Add files" icon="plus" onPress={fileImport.pickFiles} />
            </EmptyState>
          )
        }
      />
      {openSheet === "add" && (
        <MenuSheet
          title={`Add to ${folderName ?? ROOT_TITLE}`}
          items={[
            { title: "Add files", icon: "file-plus-outline", onSelect: fileImport.pickFiles },
            {
              title: "New folder",
              icon: "folder-plus-outline",
              onSelect: () => setOpenSheet("newFolder"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "newFolder" && (
        <NameSheet
          title="New folder"
          saveLabel="Create folder"
          draftKey={`newFolder:${folderId}`}
          onSave={(name) => folderRepository.createFolder(folderId, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "mirror" && <MirrorSheet onClose={closeSheet} />}
      {folderSelection && <FolderOverlay {...folderSelection} onSelect={setFolderSelection} />}
      <FileOverlay actions={fileActions} />
      <ImportStatus fileImport={fileImport} />
    </>
  );
}
