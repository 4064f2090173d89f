import { ProjectRepository } from "@rodbook/client/projects";
import {
  DEPTH_UNIT_LABELS,
  formatLength,
  formatNumber,
  NO_VALUE,
  type Project,
} from "@rodbook/domain";
import { Message, RowGroup, ScrollScreen, Section, ValueRow } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { DeleteProjectButton } from "./components/delete-project-button";
import { LimitFields } from "./components/limit-fields";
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
    // Each call pops one stack: first the screens that cover the tabs, then the tab's own.
    router.dismissAll();
    router.dismissTo("/projects");
  }

  return (
    <FormScreen title={TITLE} form={form}>
      <ProjectFields control={form.control} />
      <LimitFields control={form.control} />
      <DeleteProjectButton project={project} onDeleted={handleDeleted} />
    </FormScreen>
  );
}

function MemberSettings({ project }: { project: Project }): ReactNode {
  const { depthUnit, maxPitchChangePct } = project;
  return (
    <ScrollScreen>
      <ScreenHeader title={TITLE} />
      <Message icon="lock-outline" text="Only the project's owner can change these settings." />
      <RowGroup>
        <ValueRow label="Project name" value={project.name} />
        <ValueRow label="Job number" value={project.jobNumber || NO_VALUE} />
        <ValueRow label="Client" value={project.client || NO_VALUE} />
        <ValueRow label="Depth unit" value={DEPTH_UNIT_LABELS[depthUnit]} />
      </RowGroup>
      <Section title="Permit and limits">
        <RowGroup>
          <ValueRow label="Permit number" value={project.permitNumber || NO_VALUE} />
          <ValueRow label="Minimum depth" value={formatLength(project.minDepthIn, depthUnit)} />
          <ValueRow
            label="Maximum pitch change per rod"
            value={maxPitchChangePct === null ? NO_VALUE : `${formatNumber(maxPitchChangePct)}%`}
          />
          <ValueRow
            label="Minimum clearance"
            value={formatLength(project.minClearanceIn, depthUnit)}
          />
        </RowGroup>
      </Section>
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
