import { BoreLogRepository, type BoreLogSummary } from "@rodbook/client/bores";
import type { ProjectWithRole } from "@rodbook/client/projects";
import type { BoreLog } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useProject } from "../projects/use-projects";

export interface BoreWithProject {
  boreLog: BoreLog;
  project: ProjectWithRole;
}

export function useBoreLogs(projectId: string): BoreLogSummary[] {
  const boreLogRepository = useRepository(BoreLogRepository);
  return useLocalQuery({
    queryKey: ["boreLogs", projectId],
    topics: ["boreLog", "rod"],
    readData: () => boreLogRepository.listBoreLogs(projectId),
  });
}

/** Returns null if the bore or its project is deleted or absent. */
export function useBoreWithProject(boreLogId: string): BoreWithProject | null {
  const boreLogRepository = useRepository(BoreLogRepository);
  const boreLog = useLocalQuery({
    queryKey: ["boreLog", boreLogId],
    topics: ["boreLog"],
    readData: () => boreLogRepository.getBoreLog(boreLogId),
  });
  const project = useProject(boreLog?.projectId ?? "");
  return boreLog && project && { boreLog, project };
}
