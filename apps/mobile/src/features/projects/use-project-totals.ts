import { ProjectRepository, type ProjectTotals } from "@rodbook/client/projects";
import type { Project } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useFocusedQuery } from "../../state/use-focused-query";
import { useToday } from "../../state/use-today";

export function useProjectTotals(project: Project): ProjectTotals {
  const projectRepository = useRepository(ProjectRepository);
  const today = useToday();
  return useFocusedQuery({
    queryKey: ["projectTotals", project.id, today],
    topics: ["boreLog", "rod", "utility", "crossing"],
    readData: () => projectRepository.getProjectTotals(project, today),
  });
}
