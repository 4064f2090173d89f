import {
  formatLength,
  formatPitch,
  formatStation,
  type AnalyzedRod,
  type DepthUnit,
  type RodHint,
} from "@rodbook/domain";
import { Icon, SwipeToDelete } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { describeRodRow, listRodDetails } from "../describe-rod";
import type { KeypadStore } from "../keypad-store";
import { useKeypadState } from "../use-keypad-store";
import { useRodRemoval } from "../use-rod-removal";
import { DenseText } from "./dense-text";
import { RodHighlight } from "./rod-highlight";

export const ROD_ROW_HEIGHT = 48;
const DEPTH_HINT_KINDS: RodHint["kind"][] = ["clearance", "likelyTypo", "minDepth"];

export function RodTableHeader({ rodLengthText }: { rodLengthText: string }): ReactNode {
  return (
    <View className="h-7 flex-row items-center px-4">
      <DenseText color="muted-foreground" className="w-11 text-sm">
        #
      </DenseText>
      <DenseText
        color="muted-foreground"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1 pr-2 text-sm"
      >
        {`Station · ${rodLengthText} rods`}
      </DenseText>
      <DenseText color="muted-foreground" className="text-right text-sm">
        Depth
      </DenseText>
      <DenseText color="muted-foreground" className="w-18 text-right text-sm">
        Pitch %
      </DenseText>
    </View>
  );
}

interface RodRowProps {
  analyzedRod: AnalyzedRod;
  unit: DepthUnit;
  isWritable: boolean;
  keypadStore: KeypadStore;
}

export function RodRow({ analyzedRod, unit, isWritable, keypadStore }: RodRowProps): ReactNode {
  const { rod, point, hints } = analyzedRod;
  const isSelected = useKeypadState(keypadStore, (state) => state.selection?.rodId === rod.id);
  const { deleteRod } = useRodRemoval(keypadStore);
  const detailsText = listRodDetails(rod, unit).join(" · ");
  const hasDepthHint = hints.some(({ kind }) => DEPTH_HINT_KINDS.includes(kind));
  const hasPitchHint = hints.some(({ kind }) => kind === "pitchChange");
  return (
    <SwipeToDelete isEnabled={isWritable} onDelete={() => deleteRod(rod)}>
      <Pressable
        role="button"
        aria-label={describeRodRow(analyzedRod, unit)}
        aria-selected={isSelected}
        disabled={!isWritable}
        onPress={() => keypadStore.selectRod("edit", rod)}
        className="flex-row items-center border-t border-border bg-card px-4 active:opacity-70"
        style={{ height: ROD_ROW_HEIGHT }}
      >
        <RodHighlight rodId={rod.id} />
        <DenseText variant="heading" className="min-w-11 pr-1.5 text-lg">
          {rod.number}
        </DenseText>
        <View className="flex-1 overflow-hidden">
          <View className="flex-row items-center gap-1">
            <DenseText color="muted-foreground" numberOfLines={1} className="shrink">
              {formatStation(point.stationFt, unit)}
            </DenseText>
            {hints.length > 0 && <Icon name="alert" color="warning" size={18} />}
            {rod.notes !== "" && (
              <Icon name="note-text-outline" color="muted-foreground" size={18} />
            )}
          </View>
          {detailsText !== "" && (
            <DenseText color="muted-foreground" numberOfLines={1} className="-mt-1.5 text-sm">
              {detailsText}
            </DenseText>
          )}
        </View>
        <DenseText
          variant="heading"
          color={hasDepthHint ? "warning" : "foreground"}
          className="pl-1 text-right text-lg"
        >
          {formatLength(rod.depthIn, unit)}
        </DenseText>
        <DenseText
          variant="heading"
          color={hasPitchHint ? "warning" : "foreground"}
          className="min-w-18 pl-2 text-right text-lg"
        >
          {formatPitch(rod.pitchPct)}
        </DenseText>
      </Pressable>
    </SwipeToDelete>
  );
}
