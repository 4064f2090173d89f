import { Button, EmptyState, IconButton, ListScreen } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { ReadOnlyMessage } from "../projects/components/read-only-message";
import { useProject } from "../projects/use-projects";
import { AddProjectFileSheet } from "./components/add-project-file-sheet";
import { FileOverlay } from "./components/file-overlay";
import { FileRow } from "./components/file-row";
import { ImportStatus } from "./components/import-status";
import { useProjectFiles } from "./use-documents";
import { useFileActions } from "./use-file-actions";
import { useFileImport } from "./use-file-import";

export function ProjectFilesScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  const files = useProjectFiles(projectId);
  const fileActions = useFileActions(files);
  const fileImport = useFileImport({ projectId }, project?.name ?? "");
  const [isAdding, setIsAdding] = useState(false);
  if (!project) return <MissingRecordScreen noun="project" />;

  const isWritable = project.role !== "unassigned";
  return (
    <>
      <ScreenHeader title="Files">
        {isWritable && (
          <IconButton icon="plus" label="Add file" onPress={() => setIsAdding(true)} />
        )}
      </ScreenHeader>
      <ListScreen
        items={files}
        renderItem={(file) => <FileRow file={file} actions={fileActions} />}
        header={!isWritable && <ReadOnlyMessage project={project} />}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            title="No files."
            description="Plans and permits added here go to everyone on the project."
          >
            {isWritable && (
              <Button label="Add file" icon="plus" onPress={() => setIsAdding(true)} />
            )}
          </EmptyState>
        }
      />
      {isAdding && (
        <AddProjectFileSheet
          projectId={projectId}
          onPickFiles={fileImport.pickFiles}
          onClose={() => setIsAdding(false)}
        />
      )}
      <FileOverlay actions={fileActions} />
      <ImportStatus fileImport={fileImport} />
    </>
  );
}
