import { Button, IconButton, RowGroup, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { BoresSectionRow } from "../bores/components/bores-section-row";
import { ContinueBoreButton } from "../bores/components/continue-bore-button";
import { ProjectTotals } from "../bores/components/project-totals";
import { FilesSectionRow } from "../documents/components/files-section-row";
import { LostWorkMessages } from "../history/components/lost-work-messages";
import { SiteSectionRows } from "../site-records/components/site-section-rows";
import { TicketWarning } from "../tickets/components/ticket-warning";
import { TicketsSectionRow } from "../tickets/components/tickets-section-row";
import { ReadOnlyMessage } from "./components/read-only-message";
import { useProject } from "./use-projects";

export function ProjectHomeScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;

  return (
    <ScrollScreen>
      <ScreenHeader title={project.name}>
        {project.role === "owner" && (
          <IconButton
            icon="share-variant-outline"
            label="Share project"
            onPress={() => router.navigate(`/project-share/${projectId}`)}
          />
        )}
        <IconButton
          icon="cog-outline"
          label="Project settings"
          onPress={() => router.navigate(`/project-settings/${projectId}`)}
        />
      </ScreenHeader>
      <ReadOnlyMessage project={project} />
      <LostWorkMessages projectId={projectId} />
      <TicketWarning project={project} />
      <ProjectTotals project={project} />
      <ContinueBoreButton project={project} />
      <RowGroup>
        <BoresSectionRow project={project} />
        <SiteSectionRows project={project} />
        <FilesSectionRow project={project} />
        <TicketsSectionRow project={project} />
      </RowGroup>
      <Button
        label="Project map"
        variant="card"
        icon="map-outline"
        onPress={() => router.navigate(`/project-map/${projectId}`)}
      />
      <Button
        label="Export project"
        variant="card"
        icon="file-export-outline"
        onPress={() => router.navigate(`/project-export/${projectId}`)}
      />
      {project.role !== "unassigned" && (
        <Button
          label="Recently deleted"
          variant="card"
          icon="delete-restore"
          onPress={() => router.navigate(`/projects/${projectId}/deleted`)}
        />
      )}
    </ScrollScreen>
  );
}
