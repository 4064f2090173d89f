import { RodRepository } from "@rodbook/client/bores";
import type { Rod } from "@rodbook/domain";
import { useRef, useState } from "react";

import { useRepository } from "../../state/account-context";
import { useServices } from "../../state/app-context";
import { isDoubleTap } from "../../state/double-tap";
import { useLocalWrite } from "../../state/use-local-write";
import type { KeypadState, KeypadStore, RodSelection } from "./keypad-store";
import { BLANK_READING, isBlankInput, parseReadingInput, type Reading } from "./reading-input";

interface ReadingSubmission {
  submitReading(): void;
  /** Whether the user is being asked to confirm a rod with no reading. */
  isConfirmingBlank: boolean;
  saveBlankReading(): void;
  closeBlankConfirmation(): void;
}

/**
 * Validates the keypad's reading and saves it as a new, inserted or edited rod. `onRodAppended` is
 * called after the commit, and not for an inserted or edited rod.
 */
export function useSubmitReading(
  boreLogId: string,
  keypadStore: KeypadStore,
  onRodAppended: (rod: Rod) => void,
): ReadingSubmission {
  const services = useServices();
  const rodRepository = useRepository(RodRepository);
  const runWrite = useLocalWrite();
  const lastSaveRef = useRef<{ timeMs: number; state: KeypadState } | null>(null);
  const [isConfirmingBlank, setIsConfirmingBlank] = useState(false);

  function writeSelectedRod(selection: RodSelection, reading: Reading): void {
    if (selection.mode === "insert") {
      rodRepository.insertRodBefore(selection.rodId, reading);
    } else {
      const { depthIn, pitchPct } = selection.originalReading;
      rodRepository.updateRod(selection.rodId, {
        depthIn: reading.depthIn === depthIn ? undefined : reading.depthIn,
        pitchPct: reading.pitchPct === pitchPct ? undefined : reading.pitchPct,
      });
    }
  }

  function commitReading(reading: Reading): void {
    const { selection } = keypadStore.getState();
    if (selection) {
      keypadStore.commitInput(() => writeSelectedRod(selection, reading));
    } else {
      const rod = keypadStore.commitInput(() => rodRepository.appendRod(boreLogId, reading));
      onRodAppended(rod);
    }
  }

  function saveReading(reading: Reading): void {
    const isSaved = runWrite(() => commitReading(reading));
    if (isSaved)
      lastSaveRef.current = { timeMs: services.getDeviceTimeMs(), state: keypadStore.getState() };
    services.playHaptic(isSaved ? "success" : "error");
  }

  function submitReading(): void {
    const state = keypadStore.getState();
    const lastSave = lastSaveRef.current;
    if (lastSave?.state === state && isDoubleTap(lastSave.timeMs, services.getDeviceTimeMs()))
      return;

    const input = state.selection?.input ?? state.appendInput;
    const result = parseReadingInput(input);
    if ("error" in result) {
      keypadStore.showError(result.error);
      services.playHaptic("error");
    } else if (isBlankInput(input) && state.selection?.mode !== "edit") {
      setIsConfirmingBlank(true);
    } else {
      saveReading(result.reading);
    }
  }

  return {
    submitReading,
    isConfirmingBlank,
    saveBlankReading: () => saveReading(BLANK_READING),
    closeBlankConfirmation: () => setIsConfirmingBlank(false),
  };
}
