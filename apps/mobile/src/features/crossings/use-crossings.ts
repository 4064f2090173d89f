import { CrossingRepository, type BoreCrossing } from "@rodbook/client/crossings";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { ANALYSIS_TOPICS } from "../bores/use-bore-logs";

/** A new `reloadCount` reads the crossing in the same render. */
export function useCrossing(crossingId: string, reloadCount: number): BoreCrossing | null {
  const crossingRepository = useRepository(CrossingRepository);
  return useLocalQuery({
    queryKey: ["crossing", crossingId, reloadCount],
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
