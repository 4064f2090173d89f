import { CrossingRepository, type BoreCrossing } from "@rodbook/client/crossings";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { ANALYSIS_TOPICS } from "../bores/use-bore-logs";

export function useCrossing(crossingId: string): BoreCrossing | null {
  const crossingRepository = useRepository(CrossingRepository);
  return useLocalQuery({
    queryKey: ["crossing", crossingId],
    topics: ANALYSIS_TOPICS,
    readData: () => crossingRepository.getCrossing(crossingId),
  });
}

export function useUtilityCrossings(projectId: string, utilityId: string): BoreCrossing[] {
  const crossingRepository = useRepository(CrossingRepository);
  return useLocalQuery({
    queryKey: ["utilityCrossings", utilityId],
    topics: ANALYSIS_TOPICS,
    readData: () => crossingRepository.listUtilityCrossings(projectId, utilityId),
  });
}
