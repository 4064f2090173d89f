import { RodRepository } from "@rodbook/client/bores";
import type { NumberedRod } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useUndoableWrite } from "../../state/use-local-write";
import type { KeypadStore } from "./keypad-store";

interface RodRemoval {
  deleteRod(rod: NumberedRod): void;
  pullBackToRod(rod: NumberedRod): void;
}

/** Deletes rods at once, with one Undo for each action. */
export function useRodRemoval(keypadStore: KeypadStore): RodRemoval {
  const rodRepository = useRepository(RodRepository);
  const runUndoableWrite = useUndoableWrite();

  function deleteRods(rod: NumberedRod, rodIds: string[], message: string): void {
    const transfers = rodRepository.listGroundTypeTransfers(rodIds);
    const isDeleted = runUndoableWrite({
      write: () => rodRepository.deleteRods(rodIds),
      undo: () => rodRepository.restoreRods(rodIds, transfers),
      message,
    });
    if (isDeleted && keypadStore.getState().selection?.rodId === rod.id)
      keypadStore.clearSelection();
  }

  return {
    deleteRod: (rod) => deleteRods(rod, [rod.id], `Rod ${rod.number} deleted`),
    pullBackToRod: (rod) =>
      deleteRods(rod, rodRepository.listLaterRodIds(rod), `Pulled back to rod ${rod.number}`),
  };
}
