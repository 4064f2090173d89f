import { Button, IconButton, RowGroup, ScrollScreen } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { BoresSectionRow } from "../bores/components/bores-section-row";
import { ReadOnlyMessage } from "./components/read-only-message";
import { useProject } from "./use-projects";

export function ProjectHomeScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;

  return (
    <ScrollScreen>
      <ScreenHeader title={project.name}>
        <IconButton
          icon="cog-outline"
          label="Project settings"
          onPress={() => router.navigate(`/project-settings/${projectId}`)}
        />
      </ScreenHeader>
      <ReadOnlyMessage project={project} />
      <RowGroup>
        <BoresSectionRow project={project} />
      </RowGroup>
      <Button
        label="Project map"
        variant="card"
        icon="map-outline"
        onPress={() => router.navigate(`/project-map/${projectId}`)}
      />
    </ScrollScreen>
  );
}
