import { ConflictRepository, RestoreRepository, type UndoPatch } from "@rodbook/client/history";
import { MAX_PHOTOS_PER_RECORD, type SyncRecord } from "@rodbook/domain";
import { useShowToast } from "@rodbook/ui";

import { useAccount, useRepository } from "../../state/account-context";
import { useLocalWrite } from "../../state/use-local-write";
import { findRecordTitle } from "../records/describe-record";

const PHOTO_LIMIT_MESSAGE = `There are already ${MAX_PHOTOS_PER_RECORD} photos there. Delete one to make room.`;

interface RestoreOptions {
  /** The default names the record, as in "Bore 1 restored". */
  message?: string;
  /** Called after the restore, and after its Undo. */
  onRecordChanged?: () => void;
}

interface RestoreActions {
  restoreRecord(recordId: string): void;
  restoreVersion(version: SyncRecord, options: RestoreOptions): void;
}

/** Each action offers Undo, or tells the user why it failed. */
export function useRestore(): RestoreActions {
  const { store } = useAccount();
  const repository = useRepository(RestoreRepository);
  const conflictRepository = useRepository(ConflictRepository);
  const runWrite = useLocalWrite();
  const showToast = useShowToast();

  function runRestore(recordId: string, restore: () => UndoPatch[], options: RestoreOptions): void {
    if (repository.isBlockedByPhotoLimit(recordId)) {
      showToast({ message: PHOTO_LIMIT_MESSAGE });
      return;
    }
    runWrite(() => {
      // The restore can resolve the record's conflicts, so Undo reopens them.
      const conflicts = conflictRepository
        .listConflicts()
        .filter(({ ownPayload }) => ownPayload.id === recordId);
      const patches = restore();
      // The second press of a double tap changes nothing, and must not replace the first's Undo.
      if (patches.length === 0) return;
      options.onRecordChanged?.();
      showToast({
        message: options.message ?? `${findRecordTitle(store, recordId)} restored`,
        onUndo: () =>
          runWrite(() => {
            repository.undoRestore(patches);
            for (const conflict of conflicts) conflictRepository.reopenConflict(conflict);
            options.onRecordChanged?.();
          }),
      });
    });
  }

  return {
    restoreRecord: (recordId) => runRestore(recordId, () => repository.restoreRecord(recordId), {}),
    restoreVersion: (version, options) =>
      runRestore(version.payload.id, () => repository.restoreVersion(version), options),
  };
}
