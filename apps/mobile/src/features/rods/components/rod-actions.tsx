import type { AnalyzedRod, DepthUnit } from "@rodbook/domain";
import { Icon, type IconName } from "@rodbook/ui";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { HistorySheet } from "../../history/components/history-sheet";
import type { KeypadStore } from "../keypad-store";
import { useRodRemoval } from "../use-rod-removal";
import { DenseText } from "./dense-text";
import { RodNoteSheet } from "./rod-note-sheet";

interface RodActionProps {
  icon: IconName;
  label: string;
  color?: "primary" | "destructive";
  onPress: () => void;
}

function RodAction({ icon, label, color = "primary", onPress }: RodActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 min-w-12 shrink grow items-center justify-center rounded-lg active:bg-accent"
    >
      <Icon name={icon} color={color} size={22} />
      <DenseText variant="strong" color={color} className="text-center text-sm">
        {label}
      </DenseText>
    </Pressable>
  );
}

interface RodActionsProps {
  analyzedRod: AnalyzedRod;
  unit: DepthUnit;
  offsetReference: string;
  isLastRod: boolean;
  keypadStore: KeypadStore;
}

export function RodActions({
  analyzedRod,
  unit,
  offsetReference,
  isLastRod,
  keypadStore,
}: RodActionsProps): ReactNode {
  const { rod } = analyzedRod;
  const { deleteRod, pullBackToRod } = useRodRemoval(keypadStore);
  const [openSheet, setOpenSheet] = useState<"note" | "history" | null>(null);

  function clearStaleSelection(): void {
    if (keypadStore.getState().selection?.rodId === rod.id) keypadStore.clearSelection();
  }

  return (
    <View className="flex-row gap-1">
      <RodAction
        icon="table-row-plus-before"
        label="Insert above"
        onPress={() => keypadStore.selectRod("insert", rod)}
      />
      <RodAction icon="note-text-outline" label="Note" onPress={() => setOpenSheet("note")} />
      <RodAction
        icon="trash-can-outline"
        label="Delete"
        color="destructive"
        onPress={() => deleteRod(rod)}
      />
      {!isLastRod && (
        <RodAction
          icon="arrow-collapse-up"
          label="Pull back to this rod"
          color="destructive"
          onPress={() => pullBackToRod(rod)}
        />
      )}
      {openSheet === "note" && (
        <RodNoteSheet
          analyzedRod={analyzedRod}
          unit={unit}
          offsetReference={offsetReference}
          onOpenHistory={() => setOpenSheet("history")}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "history" && (
        <HistorySheet
          title={`Rod ${rod.number} history`}
          entity="rod"
          recordId={rod.id}
          unit={unit}
          onRecordChanged={clearStaleSelection}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
