import { BoreLogRepository, type BoreLogSummary, type BoreOverview } from "@rodbook/client/bores";
import type { ProjectWithRole } from "@rodbook/client/projects";
import type { BoreAnalysis, BoreLog } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useFocusedQuery } from "../../state/use-focused-query";
import { useLocalQuery } from "../../state/use-local-query";
import { useProject } from "../projects/use-projects";

/** The entities that a bore's analysis is derived from. */
export const ANALYSIS_TOPICS = ["project", "boreLog", "rod", "crossing", "utility"];

export interface BoreWithProject {
  boreLog: BoreLog;
  project: ProjectWithRole;
}

export interface AnalyzedBore extends BoreWithProject {
  analysis: BoreAnalysis;
}

export function useBoreLogs(projectId: string): BoreLogSummary[] {
  const boreLogRepository = useRepository(BoreLogRepository);
  return useFocusedQuery({
    queryKey: ["boreLogs", projectId],
    topics: ["boreLog", "rod"],
    readData: () => boreLogRepository.listBoreLogs(projectId),
  });
}

export function useBoreOverview(projectId: string): BoreOverview {
  const boreLogRepository = useRepository(BoreLogRepository);
  return useFocusedQuery({
    queryKey: ["boreOverview", projectId],
    topics: ["boreLog", "rod"],
    readData: () => boreLogRepository.getBoreOverview(projectId),
  });
}

/** The query's structural sharing keeps the identity of each unchanged rod, so its row does not render. */
export function useBoreAnalysis(boreLogId: string): BoreAnalysis | null {
  const boreLogRepository = useRepository(BoreLogRepository);
  return useLocalQuery({
    queryKey: ["boreAnalysis", boreLogId],
    topics: ANALYSIS_TOPICS,
    readData: () => boreLogRepository.getBoreAnalysis(boreLogId),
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
