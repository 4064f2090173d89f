import type { BoreAnalysis } from "@rodbook/domain";
import {
  computeStationBounds,
  panStationRange,
  zoomStationRange,
  type StationRange,
} from "@rodbook/reports";
import { useState } from "react";

export interface ProfileViewport {
  /** Null shows the whole bore, also as it grows. */
  visibleRange: StationRange | null;
  /** `focusFraction` and `dragFraction` are fractions of the plot's width. */
  zoomRange(scale: number, focusFraction: number): void;
  panRange(dragFraction: number): void;
  resetRange(): void;
}

export function useProfileViewport(analysis: BoreAnalysis): ProfileViewport {
  const [visibleRange, setVisibleRange] = useState<StationRange | null>(null);
  const bounds = computeStationBounds(analysis);
  return {
    visibleRange,
    zoomRange: (scale, focusFraction) =>
      setVisibleRange((range) => {
        const zoomedRange = zoomStationRange(range ?? bounds, bounds, scale, focusFraction);
        const isWholeBore =
          zoomedRange.startFt === bounds.startFt && zoomedRange.endFt === bounds.endFt;
        return isWholeBore ? null : zoomedRange;
      }),
    panRange: (dragFraction) =>
      setVisibleRange((range) => range && panStationRange(range, bounds, dragFraction)),
    resetRange: () => setVisibleRange(null),
  };
}
