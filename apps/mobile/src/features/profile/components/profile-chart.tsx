import { formatCount, formatStation, type BoreAnalysis } from "@rodbook/domain";
import { buildProfileDrawing, type ProfileDrawing } from "@rodbook/reports";
import { Card, Divider, IconButton, Text } from "@rodbook/ui";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { DrawingView, useDrawingPalette } from "../../../components/drawing-view";
import { useContainerSize } from "../../../components/use-container-size";
import { createProfileGesture } from "../profile-gesture";
import { useProfileViewport } from "../use-profile-viewport";

const ZOOM_STEP = 2;
const WINDOW_HEIGHT_FRACTION = 0.32;
const MIN_CHART_HEIGHT = 230;

function describeProfile({ rods, unit }: BoreAnalysis, { visibleRange }: ProfileDrawing): string {
  const { startFt, endFt } = visibleRange;
  return `Profile of ${formatCount(rods.length, "rod")}, showing ${formatStation(startFt, unit)} to ${formatStation(endFt, unit)}`;
}

/** Returns the selected rod's position across the plot if it is in view, and otherwise the center. */
function getZoomFocusFraction({ plotBox, targets }: ProfileDrawing, rodId: string | null): number {
  const target = targets.find((candidate) => candidate.rodId === rodId);
  return target ? (target.x - plotBox.left) / (plotBox.right - plotBox.left) : 0.5;
}

interface ProfileChartProps {
  analysis: BoreAnalysis;
  selectedRodId: string | null;
  onSelectRod: (rodId: string | null) => void;
  /** Describes the selected rod, directly under the drawing. */
  readout: ReactNode;
}

export function ProfileChart({
  analysis,
  selectedRodId,
  onSelectRod,
  readout,
}: ProfileChartProps): ReactNode {
  const palette = useDrawingPalette();
  const height = Math.max(MIN_CHART_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const { size, onLayout } = useContainerSize();
  const viewport = useProfileViewport(analysis);
  const { visibleRange } = viewport;
  const drawing =
    size && buildProfileDrawing(analysis, { ...size, palette, visibleRange, selectedRodId });
  return (
    <Card>
      <View testID="profile-chart" style={{ height }} onLayout={onLayout}>
        {drawing && (
          <GestureDetector gesture={createProfileGesture(drawing, viewport, onSelectRod)}>
            <View collapsable={false} className="flex-1">
              <DrawingView drawing={drawing} label={describeProfile(analysis, drawing)} />
            </View>
          </GestureDetector>
        )}
      </View>
      {readout}
      <Divider />
      <View className="flex-row items-center pr-2 pl-4">
        <Text color="muted-foreground" isDense className="flex-1 text-sm">
          {visibleRange ? "Drag to move along the bore." : "Tap to read a rod. Pinch to zoom."}
        </Text>
        {visibleRange && (
          <IconButton
            icon="arrow-expand-horizontal"
            label="Show the whole bore"
            onPress={viewport.resetRange}
          />
        )}
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() =>
            drawing && viewport.zoomRange(ZOOM_STEP, getZoomFocusFraction(drawing, selectedRodId))
          }
        />
      </View>
    </Card>
  );
}
