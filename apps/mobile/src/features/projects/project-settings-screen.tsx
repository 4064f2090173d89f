import { ProjectRepository } from "@rodbook/client/projects";
import { DEPTH_UNIT_LABELS, NO_VALUE, type Project } from "@rodbook/domain";
import { ListRow, Message, RowGroup, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { DeleteProjectButton } from "./components/delete-project-button";
import { ProjectFields } from "./components/project-fields";
import { getProjectFormValues, projectFormSchema } from "./project-form";
import { useProject } from "./use-projects";

const TITLE = "Project Settings";

function OwnerSettings({ project }: { project: Project }): ReactNode {
  const projectRepository = useRepository(ProjectRepository);
  const form = useDraftForm({
    draftKey: `project:${project.id}`,
    schema: projectFormSchema,
    initialValues: getProjectFormValues(project),
    onSave: (_settings, changes) => projectRepository.updateProject(project.id, changes),
  });

  function handleDeleted(): void {
    form.discardDraft();
    router.dismissTo("/projects");
  }

  return (
    <FormScreen title={TITLE} form={form}>
      <ProjectFields control={form.control} />
      <DeleteProjectButton project={project} onDeleted={handleDeleted} />
    </FormScreen>
  );
}

function MemberSettings({ project }: { project: Project }): ReactNode {
  return (
    <ScrollScreen>
      <ScreenHeader title={TITLE} />
      <Message icon="lock-outline" text="Only the project's owner can change these settings." />
      <RowGroup>
        <ListRow title="Project name" description={project.name} />
        <ListRow title="Job number" description={project.jobNumber || NO_VALUE} />
        <ListRow title="Client" description={project.client || NO_VALUE} />
        <ListRow title="Depth unit" description={DEPTH_UNIT_LABELS[project.depthUnit]} />
      </RowGroup>
    </ScrollScreen>
  );
}

export function ProjectSettingsScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;
  return project.role === "owner" ? (
    <OwnerSettings project={project} />
  ) : (
    <MemberSettings project={project} />
  );
}
