import { formatDistance, type NumberedRod } from "@rodbook/domain";
import { Button, ConfirmSheet } from "@rodbook/ui";
import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "../../../state/app-context";
import type { BoreWithProject } from "../../bores/use-bore-logs";
import type { KeypadStore, RodSelection } from "../keypad-store";
import { focusField } from "../reading-input";
import { useIsShortScreen } from "../use-is-short-screen";
import { useKeypadState } from "../use-keypad-store";
import { useSubmitReading } from "../use-submit-reading";
import { DenseText } from "./dense-text";
import { KeyGrid } from "./key-grid";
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

interface KeypadProps extends BoreWithProject {
  rods: readonly NumberedRod[];
  keypadStore: KeypadStore;
}

export function Keypad({ boreLog, project, rods, keypadStore }: KeypadProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const { appendInput, selection, error } = useKeypadState(keypadStore, (state) => state);
  const submission = useSubmitReading(boreLog.id, keypadStore);
  useFocusEffect(useServices().keepScreenAwake);

  const selectedRod = rods.find((rod) => rod.id === selection?.rodId);
  const editedRod = selection?.mode === "edit" ? selectedRod : undefined;
  const previousRod = selectedRod ? rods[selectedRod.number - 2] : rods.at(-1);
  const buttonHeightClass = isShortScreen ? "min-h-12" : "min-h-14";

  return (
    <View
      className="gap-1.5 rounded-t-3xl bg-card px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      {!(isShortScreen && editedRod) && (
        <View className="flex-row items-center justify-between gap-2">
          <DenseText role="heading" variant="heading">
            {getTitle(selection, selectedRod, rods.length)}
          </DenseText>
          <DenseText color="muted-foreground" numberOfLines={1} className="shrink">
            {`${formatDistance(rods.length * boreLog.rodLengthFt, project.depthUnit)} drilled`}
          </DenseText>
        </View>
      )}
      {editedRod && (
        <RodActions
          key={editedRod.id}
          rod={editedRod}
          isLastRod={editedRod.number === rods.length}
          keypadStore={keypadStore}
        />
      )}
      <ReadingFields
        input={selection?.input ?? appendInput}
        error={error}
        onFocusField={(field) => keypadStore.editInput((input) => focusField(input, field))}
      />
      <KeyGrid keypadStore={keypadStore} previousReading={previousRod ?? null} />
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
