import { ConflictRepository, type Conflict } from "@rodbook/client/history";
import { ENTITIES, getProjectId } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useFocusedQuery } from "../../state/use-focused-query";

/** Returns the conflicts in one project, or all of them if `projectId` is undefined. */
export function useConflicts(projectId: string | undefined): Conflict[] {
  const conflictRepository = useRepository(ConflictRepository);
  const conflicts = useFocusedQuery({
    queryKey: ["conflicts"],
    topics: [...ENTITIES, "conflicts"],
    readData: () => conflictRepository.listConflicts(),
  });
  return conflicts.filter(
    ({ entity, currentPayload: payload }) =>
      !projectId || getProjectId({ entity, payload }) === projectId,
  );
}
