import { Button } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { BoreWithProject } from "../../bores/use-bore-logs";
import type { KeypadStore } from "../keypad-store";
import { useIsShortScreen } from "../use-is-short-screen";
import { useRods } from "../use-rods";
import { Keypad } from "./keypad";
import { RodTable } from "./rod-table";

interface RodsPanelProps extends BoreWithProject {
  keypadStore: KeypadStore;
  isKeypadOpen: boolean;
}

/** The rod table with the keypad docked under it. */
export function RodsPanel({
  boreLog,
  project,
  keypadStore,
  isKeypadOpen,
}: RodsPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const rods = useRods(boreLog.id);
  const isCompact = useIsShortScreen() && isKeypadOpen;
  const isWritable = project.role !== "unassigned";
  return (
    <>
      <View
        className="flex-1 gap-2 px-4"
        style={{ paddingBottom: isKeypadOpen ? 8 : insets.bottom + 8 }}
      >
        <RodTable
          rods={rods}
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
          <Button label="Show keypad" icon="dialpad" onPress={() => keypadStore.setOpen(true)} />
        )}
      </View>
      {isKeypadOpen && (
        <Keypad boreLog={boreLog} project={project} rods={rods} keypadStore={keypadStore} />
      )}
    </>
  );
}
