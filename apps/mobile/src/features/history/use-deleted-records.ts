import { DeletedRecordRepository, RECOVERABLE_ENTITIES } from "@rodbook/client/history";
import { ENTITIES, type SyncRecord } from "@rodbook/domain";
import { useLocalSearchParams } from "expo-router";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";

export function useDeletedRecords(projectId: string): { id: string }[] {
  const repository = useRepository(DeletedRecordRepository);
  return useLocalQuery({
    queryKey: ["deletedRecords", projectId],
    topics: RECOVERABLE_ENTITIES,
    readData: () => repository.listDeletedRecords(projectId),
  });
}

export function useDeletedProjects(): { id: string }[] {
  const repository = useRepository(DeletedRecordRepository);
  return useLocalQuery({
    queryKey: ["deletedProjects"],
    topics: ["project"],
    readData: () => repository.listDeletedProjects(),
  });
}

/** Returns the deleted record that hides a record named in the route's parameters, or null. */
export function useRouteDeletion(): SyncRecord | null {
  const repository = useRepository(DeletedRecordRepository);
  const routeIds = Object.values(useLocalSearchParams()).flat();
  const deletedRecords = useLocalQuery({
    queryKey: ["routeDeletions", routeIds],
    topics: ENTITIES,
    readData: () => routeIds.flatMap((id) => repository.findOutermostDeleted(String(id)) ?? []),
  });
  // Deleting a folder also deletes its contents, which restoring the folder would not bring back.
  return deletedRecords.find(({ entity }) => entity !== "folder") ?? null;
}
