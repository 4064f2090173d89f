import { buildPlanDrawing, type PlanSite, type Point } from "@rodbook/reports";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DrawingView, useDrawingPalette } from "../../../components/drawing-view";
import { useContainerSize } from "../../../components/use-container-size";
import { findPlanTarget, type MapTarget } from "../map-target";

interface PlanViewProps {
  site: PlanSite;
  onPressTarget: (target: MapTarget) => void;
}

export function PlanView({ site, onPressTarget }: PlanViewProps): ReactNode {
  const palette = useDrawingPalette();
  const { size, onLayout } = useContainerSize();
  const drawing = size && buildPlanDrawing(site, { ...size, palette });

  function handlePress(point: Point): void {
    const target = drawing && findPlanTarget(drawing.targets, point);
    if (target) onPressTarget(target);
  }

  return (
    <View testID="plan-view" className="flex-1" onLayout={onLayout}>
      {drawing && <DrawingView drawing={drawing} label="Plan view" onPress={handlePress} />}
    </View>
  );
}
