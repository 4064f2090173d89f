import { FileRepository, type FileWithPath } from "@rodbook/client/documents";
import { formatCount } from "@rodbook/domain";
import {
  Button,
  EmptyState,
  Icon,
  ListScreen,
  Message,
  SearchInput,
  Text,
  useShowToast,
} from "@rodbook/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useRepository } from "../../state/account-context";
import { useLocalWrite } from "../../state/use-local-write";
import { useProject } from "../projects/use-projects";
import { IconTile } from "./components/icon-tile";
import { NoMatches } from "./components/no-matches";
import { formatFileSize, formatFolderPath } from "./describe-documents";
import { getFileIcon } from "./file-kinds";
import { useAttachableFiles } from "./use-documents";

interface FileCheckboxProps {
  file: FileWithPath;
  isChecked: boolean;
  onToggle: () => void;
}

function FileCheckbox({ file, isChecked, onToggle }: FileCheckboxProps): ReactNode {
  const description = `${formatFileSize(file.sizeBytes)} · In ${formatFolderPath(file.path)}`;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${file.name}, ${description}`}
      onPress={onToggle}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:bg-accent"
    >
      <IconTile icon={getFileIcon(file)} isTinted={isChecked} />
      <View className="flex-1">
        <Text variant="heading">{file.name}</Text>
        <Text color="muted-foreground">{description}</Text>
      </View>
      <Icon
        name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
        color={isChecked ? "primary" : "muted-foreground"}
      />
    </Pressable>
  );
}

export function AttachFilesScreen({ projectId }: { projectId: string }): ReactNode {
  const [query, setQuery] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const project = useProject(projectId);
  const files = useAttachableFiles(query);
  const fileRepository = useRepository(FileRepository);
  const runWrite = useLocalWrite();
  const showToast = useShowToast();
  if (!project) return <MissingRecordScreen noun="project" />;

  function toggleFile(fileId: string): void {
    setSelectedIds((ids) =>
      ids.includes(fileId) ? ids.filter((id) => id !== fileId) : [...ids, fileId],
    );
  }

  function attachFiles(): void {
    if (!runWrite(() => fileRepository.attachFiles(selectedIds, projectId))) return;
    showToast({ message: `${formatCount(selectedIds.length, "file")} attached` });
    setSelectedIds([]);
    router.back();
  }

  return (
    <>
      <ScreenHeader title="Attach Files">
        <Button
          variant="plain"
          label={selectedIds.length > 0 ? `Attach ${selectedIds.length}` : "Attach"}
          isDense
          isDisabled={selectedIds.length === 0}
          onPress={attachFiles}
        />
      </ScreenHeader>
      <ListScreen
        items={files}
        renderItem={(file) => (
          <FileCheckbox
            file={file}
            isChecked={selectedIds.includes(file.id)}
            onToggle={() => toggleFile(file.id)}
          />
        )}
        header={
          (files.length > 0 || query !== "") && (
            <>
              <Message
                text={`Everyone on ${project.name} gets an attached file, until it is deleted.`}
              />
              <SearchInput placeholder="Search all files" value={query} onChangeText={setQuery} />
            </>
          )
        }
        emptyState={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="paperclip"
              title="Nothing to attach"
              description="Files in Documents show here until they belong to a project."
            />
          )
        }
      />
    </>
  );
}
