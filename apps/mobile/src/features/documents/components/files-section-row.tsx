import type { ProjectWithRole } from "@rodbook/client/projects";
import { formatNumber } from "@rodbook/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { SectionRow } from "../../projects/components/section-row";
import { useProjectFiles } from "../use-documents";
import { useFileImport } from "../use-file-import";
import { AddProjectFileSheet } from "./add-project-file-sheet";
import { ImportStatus } from "./import-status";

export function FilesSectionRow({ project }: { project: ProjectWithRole }): ReactNode {
  const files = useProjectFiles(project.id);
  const fileImport = useFileImport({ projectId: project.id }, project.name);
  const [isAdding, setIsAdding] = useState(false);
  const absentCount = files.filter((file) => file.state === "absent").length;
  return (
    <>
      <SectionRow
        project={project}
        icon="file-document-outline"
        title="Files"
        count={files.length}
        description={absentCount > 0 ? `${formatNumber(absentCount)} not on this phone yet` : null}
        addLabel="Add file"
        onOpen={() => router.navigate(`/projects/${project.id}/files`)}
        onAdd={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddProjectFileSheet
          projectId={project.id}
          onPickFiles={fileImport.pickFiles}
          onClose={() => setIsAdding(false)}
        />
      )}
      <ImportStatus fileImport={fileImport} />
    </>
  );
}
