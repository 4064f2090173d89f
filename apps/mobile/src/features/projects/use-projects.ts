import {
  ProjectRepository,
  type ProjectSummary,
  type ProjectWithRole,
} from "@rodbook/client/projects";
import { ENTITIES } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

export function useProject(projectId: string): ProjectWithRole | null {
  const projectRepository = useRepository(ProjectRepository);
  return useLocalQuery({
    queryKey: ["project", projectId],
    topics: ["project", "projectMember"],
    readData: () => projectRepository.getProject(projectId),
  });
}

/**
 * Returns the project list. Activity times and pending counts change with every write, so they are
 * kept current only while `isActivityShown`.
 */
export function useProjects({ isActivityShown }: { isActivityShown: boolean }): ProjectSummary[] {
  const projectRepository = useRepository(ProjectRepository);
  return useLocalQuery({
    queryKey: ["projects", isActivityShown],
    topics: isActivityShown ? [...ENTITIES, "outbox"] : ["project", "projectMember"],
    readData: () => projectRepository.listProjects(),
  });
}
