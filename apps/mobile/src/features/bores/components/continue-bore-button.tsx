import type { ProjectWithRole } from "@rodbook/client/projects";
import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useBoreOverview } from "../use-bore-logs";

/** Opens the bore that is being drilled. Renders nothing if there is none. */
export function ContinueBoreButton({ project }: { project: ProjectWithRole }): ReactNode {
  const { activeBore } = useBoreOverview(project.id);
  if (!activeBore || project.role === "unassigned") return null;
  return (
    <Button
      label={`Continue ${activeBore.name}`}
      icon="dialpad"
      onPress={() => router.navigate(`/bores/${activeBore.id}`)}
    />
  );
}
