import {
  SiteRecordRepository,
  type SiteEntity,
  type SiteRecord,
} from "@rodbook/client/site-records";
import { WaypointRepository, type WaypointPosition } from "@rodbook/client/waypoints";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useUndoableWrite } from "../../state/use-local-write";
import type { SiteRecordKind } from "./site-record-kind";

export function useSiteRecords<E extends SiteEntity>(
  entity: E,
  projectId: string,
): SiteRecord<E>[] {
  const repository = useRepository(SiteRecordRepository);
  return useLocalQuery({
    queryKey: ["siteRecords", entity, projectId],
    topics: [entity],
    readData: () => repository.listRecords(entity, projectId),
  });
}

/**
 * Returns the record, even if it is deleted, and its location. A new `reloadCount` reads them in the
 * same render, whereas a change notification arrives a render later.
 */
export function useSiteRecord<E extends SiteEntity>(
  entity: E,
  recordId: string,
  reloadCount: number,
): { record: SiteRecord<E> | null; location: WaypointPosition | null } {
  const repository = useRepository(SiteRecordRepository);
  const waypointRepository = useRepository(WaypointRepository);
  return useLocalQuery({
    queryKey: ["siteRecord", entity, recordId, reloadCount],
    topics: [entity, "waypoint"],
    readData: () => ({
      record: repository.getRecord(entity, recordId),
      location: waypointRepository.getLocation(recordId),
    }),
  });
}

/** Returns a function that deletes a record, offers Undo and returns its success. */
export function useDeleteSiteRecord<E extends SiteEntity>({
  entity,
  noun,
}: SiteRecordKind<E>): (recordId: string) => boolean {
  const repository = useRepository(SiteRecordRepository);
  const runUndoableWrite = useUndoableWrite();
  return function deleteRecord(recordId) {
    return runUndoableWrite({
      write: () => repository.deleteRecord(entity, recordId),
      undo: () => repository.restoreRecord(entity, recordId),
      message: `${noun[0].toUpperCase()}${noun.slice(1)} deleted`,
    });
  };
}
