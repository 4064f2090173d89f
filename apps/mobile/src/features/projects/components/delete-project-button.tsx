import { ProjectRepository } from "@rodbook/client/projects";
import type { Project } from "@rodbook/domain";
import { Button, ConfirmSheet } from "@rodbook/ui";
import { useState, type ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";
import { describeContents } from "../../records/describe-contents";

export function DeleteProjectButton({
  project,
  onDeleted,
}: {
  project: Project;
  onDeleted: () => void;
}): ReactNode {
  const projectRepository = useRepository(ProjectRepository);
  const runWrite = useLocalWrite();
  const [contentsText, setContentsText] = useState<string | null>(null);

  function openConfirmation(): void {
    const snapshot = projectRepository.getProjectSnapshot(project.id);
    setContentsText(describeContents((entity) => snapshot?.records[entity].length ?? 0));
  }

  function deleteProject(): void {
    if (runWrite(() => projectRepository.deleteProject(project.id))) onDeleted();
  }

  return (
    <>
      <Button
        label="Delete project"
        icon="trash-can-outline"
        variant="destructive"
        className="mt-4"
        onPress={openConfirmation}
      />
      {contentsText && (
        <ConfirmSheet
          title={`Delete ${project.name}?`}
          message={`${contentsText} It will be deleted for everyone on the project.`}
          confirmLabel="Delete for everyone"
          isDestructive
          onConfirm={deleteProject}
          onClose={() => setContentsText(null)}
        />
      )}
    </>
  );
}
