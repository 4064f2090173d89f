import {
  describeDistanceToGo,
  formatDistance,
  type BoreAnalysis,
  type BoreLog,
  type NumberedRod,
  type Rod,
} from "@rodbook/domain";
import { Button, ConfirmSheet } from "@rodbook/ui";
import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../../state/app-context";
import type { KeypadStore, RodSelection } from "../keypad-store";
import { focusField } from "../reading-input";
import { useIsShortScreen } from "../use-is-short-screen";
import { useKeypadState } from "../use-keypad-store";
import { useSubmitReading } from "../use-submit-reading";
import { AutomaticGpsIndicator } from "./automatic-gps-indicator";
import { DenseText } from "./dense-text";
import { KeyGrid } from "./key-grid";
import { KeypadNotices } from "./keypad-notices";
import { ReadingFields } from "./reading-fields";
import { RodActions } from "./rod-actions";

const SUBMIT_LABELS = { append: "Add rod", edit: "Save", insert: "Insert rod" };

function getTitle(
  selection: RodSelection | null,
  selectedRod: NumberedRod | undefined,
  rodCount: number,
): string {
  if (!selection) return `Rod ${rodCount + 1}`;
  const rodName = selectedRod ? `rod ${selectedRod.number}` : "a deleted rod";
  return selection.mode === "edit" ? `Edit ${rodName}` : `Insert above ${rodName}`;
}

function describeProgress({ summary, unit }: BoreAnalysis): string {
  const drilledText = `${formatDistance(summary.drilledFt, unit)} drilled`;
  if (summary.distanceToGoFt === null) return drilledText;
  return `${drilledText} · ${describeDistanceToGo(summary.distanceToGoFt, unit)}`;
}

interface KeypadProps {
  boreLog: BoreLog;
  analysis: BoreAnalysis;
  keypadStore: KeypadStore;
  onRodAppended: (rod: Rod) => void;
}

export function Keypad({ boreLog, analysis, keypadStore, onRodAppended }: KeypadProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const { appendInput, selection, error } = useKeypadState(keypadStore, (state) => state);
  const submission = useSubmitReading(boreLog.id, keypadStore, onRodAppended);
  useFocusEffect(useServices().keepScreenAwake);

  const { rods, unit } = analysis;
  const selectedRod = rods.find(({ rod }) => rod.id === selection?.rodId);
  const editedRod = selection?.mode === "edit" ? selectedRod : undefined;
  const previousRod = selectedRod ? rods[selectedRod.rod.number - 2] : rods.at(-1);
  const buttonHeightClass = isShortScreen ? "min-h-12" : "min-h-14";

  return (
    <View
      className={`rounded-t-3xl bg-card px-4 pt-2 ${isShortScreen ? "gap-1" : "gap-1.5"}`}
      style={{ paddingBottom: Math.max(insets.bottom + 4, 8) }}
    >
      {!(isShortScreen && editedRod) && (
        <View className="flex-row items-center justify-between gap-2">
          <DenseText role="heading" variant="heading">
            {getTitle(selection, selectedRod?.rod, rods.length)}
          </DenseText>
          <AutomaticGpsIndicator boreLogId={boreLog.id} />
          <DenseText
            color="muted-foreground"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1 text-right"
          >
            {describeProgress(analysis)}
          </DenseText>
        </View>
      )}
      <KeypadNotices analysis={analysis} editedRod={editedRod} />
      {editedRod && (
        <RodActions
          key={editedRod.rod.id}
          analyzedRod={editedRod}
          unit={unit}
          offsetReference={boreLog.offsetReference}
          isLastRod={editedRod.rod.number === rods.length}
          keypadStore={keypadStore}
        />
      )}
      <ReadingFields
        input={selection?.input ?? appendInput}
        error={error}
        onFocusField={(field) => keypadStore.editInput((input) => focusField(input, field))}
      />
      <KeyGrid keypadStore={keypadStore} previousReading={previousRod?.rod ?? null} />
      <View className="flex-row gap-1.5">
        {selection && (
          <Button
            label="Cancel"
            variant="tinted"
            className={`flex-1 ${buttonHeightClass}`}
            isDense
            onPress={() => keypadStore.clearSelection()}
          />
        )}
        <Button
          label={SUBMIT_LABELS[selection?.mode ?? "append"]}
          className={`flex-2 ${buttonHeightClass}`}
          isDense
          onPress={submission.submitReading}
        />
      </View>
      {submission.isConfirmingBlank && (
        <ConfirmSheet
          title="No reading?"
          message="The rod counts toward the footage, with no depth or pitch. You can fill them in later."
          confirmLabel="Add rod with no reading"
          onConfirm={submission.saveBlankReading}
          onClose={submission.closeBlankConfirmation}
        />
      )}
    </View>
  );
}
