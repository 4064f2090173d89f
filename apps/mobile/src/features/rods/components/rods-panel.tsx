import type { Rod } from "@rodbook/domain";
import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { AnalyzedBore } from "../../bores/use-bore-logs";
import type { KeypadStore } from "../keypad-store";
import { useIsShortScreen } from "../use-is-short-screen";
import { useKeypadState } from "../use-keypad-store";
import { Keypad } from "./keypad";
import { RodTable } from "./rod-table";

interface RodsPanelProps extends AnalyzedBore {
  keypadStore: KeypadStore;
  isKeypadOpen: boolean;
  onRodAppended: (rod: Rod) => void;
}

/** The rod table with the keypad docked under it. */
export function RodsPanel({
  boreLog,
  project,
  analysis,
  keypadStore,
  isKeypadOpen,
  onRodAppended,
}: RodsPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  // A selected rod's hints and actions make the keypad taller.
  const isRodSelected = useKeypadState(keypadStore, (state) => state.selection !== null);
  const isCompact = isKeypadOpen && (isShortScreen || isRodSelected);
  const isWritable = project.role !== "unassigned";
  return (
    <>
      <View
        className="flex-1 gap-2 px-4"
        style={{ paddingBottom: isKeypadOpen ? 8 : insets.bottom + 8 }}
      >
        <RodTable
          rods={analysis.rods}
          rodLengthFt={boreLog.rodLengthFt}
          unit={project.depthUnit}
          isWritable={isWritable}
          keypadStore={keypadStore}
        />
        {!isCompact && (
          <Button
            label="Continue to GPS"
            variant="card"
            icon="crosshairs-gps"
            className="min-h-12"
            isDense
            onPress={() => router.navigate(`/bores/${boreLog.id}/gps`)}
          />
        )}
        {isWritable && !isKeypadOpen && (
          <Button
            label="Show keypad"
            icon="dialpad"
            isDense
            onPress={() => keypadStore.setOpen(true)}
          />
        )}
      </View>
      {isKeypadOpen && (
        <Keypad
          boreLog={boreLog}
          analysis={analysis}
          keypadStore={keypadStore}
          onRodAppended={onRodAppended}
        />
      )}
    </>
  );
}
