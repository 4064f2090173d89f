import type { DepthUnit } from "@rodbook/domain";
import { useEffect, useState, useSyncExternalStore } from "react";

import { useAccount } from "../../state/account-context";
import { KeypadStore, type KeypadState } from "./keypad-store";

export function useKeypadStore(
  boreLogId: string,
  unit: DepthUnit,
  initialRodId?: string,
): KeypadStore {
  const { store } = useAccount();
  const [keypadStore] = useState(() => new KeypadStore(store, boreLogId, unit));

  useEffect(() => {
    const rod = initialRodId && store.records.getLiveRecord("rod", initialRodId);
    if (rod) keypadStore.selectRod("edit", rod);
  }, [store, keypadStore, initialRodId]);

  return keypadStore;
}

/** Returns the part of the keypad's state that `selectValue` picks, and renders when it changes. */
export function useKeypadState<Value>(
  keypadStore: KeypadStore,
  selectValue: (state: KeypadState) => Value,
): Value {
  return useSyncExternalStore(keypadStore.changes.subscribe, () =>
    selectValue(keypadStore.getState()),
  );
}
