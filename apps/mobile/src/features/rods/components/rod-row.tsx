import { formatLength, formatPitch, type DepthUnit, type NumberedRod } from "@rodbook/domain";
import { Icon, SwipeToDelete } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { KeypadStore } from "../keypad-store";
import { useKeypadState } from "../use-keypad-store";
import { useRodRemoval } from "../use-rod-removal";
import { DenseText } from "./dense-text";

export const ROD_ROW_HEIGHT = 48;

export function RodTableHeader(): ReactNode {
  return (
    <View className="h-8 flex-row items-center px-4">
      <DenseText color="muted-foreground" className="flex-1 text-sm">
        #
      </DenseText>
      <DenseText color="muted-foreground" className="text-right text-sm">
        Depth
      </DenseText>
      <DenseText color="muted-foreground" className="w-20 text-right text-sm">
        Pitch %
      </DenseText>
    </View>
  );
}

interface RodRowProps {
  rod: NumberedRod;
  unit: DepthUnit;
  isWritable: boolean;
  keypadStore: KeypadStore;
}

export function RodRow({ rod, unit, isWritable, keypadStore }: RodRowProps): ReactNode {
  const isSelected = useKeypadState(keypadStore, (state) => state.selection?.rodId === rod.id);
  const { deleteRod } = useRodRemoval(keypadStore);
  const depthText = formatLength(rod.depthIn, unit);
  const pitchText = formatPitch(rod.pitchPct);
  return (
    <SwipeToDelete isEnabled={isWritable} onDelete={() => deleteRod(rod)}>
      <Pressable
        role="button"
        aria-label={`Rod ${rod.number}, depth ${depthText}, pitch ${pitchText}`}
        aria-selected={isSelected}
        disabled={!isWritable}
        onPress={() => keypadStore.selectRod("edit", rod)}
        className={`flex-row items-center border-t border-border px-4 active:bg-accent ${isSelected ? "bg-accent" : "bg-card"}`}
        style={{ height: ROD_ROW_HEIGHT }}
      >
        <View className="flex-1 flex-row items-center gap-2">
          <DenseText variant="heading" className="text-lg">
            {rod.number}
          </DenseText>
          {rod.notes !== "" && <Icon name="note-text-outline" color="muted-foreground" size={18} />}
        </View>
        <DenseText variant="heading" className="text-right text-lg">
          {depthText}
        </DenseText>
        <DenseText variant="heading" className="w-20 text-right text-lg">
          {pitchText}
        </DenseText>
      </Pressable>
    </SwipeToDelete>
  );
}
