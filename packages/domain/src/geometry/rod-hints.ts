import type { BoreLog, Project, Rod } from "../records";
import { formatLength, formatNumber } from "../units";
import { describeViolation } from "./crossing-text";
import type { AnalyzedCrossing } from "./crossings";
import { findConcurrentRodIndexes } from "./device-overlap";
import type { ProfilePoint } from "./profile";
import { findShallowRodIndexes } from "./shallow-rods";
import { isLessThan } from "./tolerance";

/** An advisory on one rod. A hint never blocks a save. */
export interface RodHint {
  kind: "clearance" | "likelyTypo" | "minDepth" | "pitchChange" | "deviceOverlap";
  message: string;
}

interface RodHintInput {
  project: Pick<Project, "depthUnit" | "minDepthIn" | "maxPitchChangePct">;
  rods: readonly Rod[];
  points: readonly ProfilePoint[];
  boreLog: Pick<BoreLog, "status" | "plannedLengthFt">;
  /** The result of `findDepthOutliers` for `rods`. */
  outliers: ReadonlyMap<number, number>;
  crossings: readonly AnalyzedCrossing[];
}

function describePitchChange(changePct: number, limitPct: number): string {
  const changeText = formatNumber(changePct);
  const limitText = formatNumber(limitPct);
  if (changeText === limitText) return `Pitch changed more than the ${limitText}% limit`;
  return `Pitch changed ${changeText}%, more than the ${limitText}% limit`;
}

/** Returns the hints of each rod, in the order of `rods`. */
export function listRodHints(input: RodHintInput): RodHint[][] {
  const { project, boreLog, rods, points, outliers, crossings } = input;
  const { depthUnit, minDepthIn, maxPitchChangePct } = project;
  // An outlier is excluded so that it cannot end the entry run or the exit run.
  const depthsIn = rods.map((rod, index) => (outliers.has(index) ? null : rod.depthIn));
  const shallowIndexes = findShallowRodIndexes({
    boreLog,
    depthsIn,
    points,
    minDepthIn: minDepthIn ?? 0,
  });
  const concurrentIndexes = findConcurrentRodIndexes(rods);

  const hintsByRod = rods.map((rod, index) => {
    const hints: RodHint[] = [];

    const trustedDepthIn = outliers.get(index);
    if (trustedDepthIn !== undefined) {
      const message = `Check this depth: ${formatLength(rod.depthIn, depthUnit)} after ${formatLength(trustedDepthIn, depthUnit)}`;
      hints.push({ kind: "likelyTypo", message });
    }
    if (shallowIndexes.has(index)) {
      const message = `Shallower than the ${formatLength(minDepthIn, depthUnit)} minimum`;
      hints.push({ kind: "minDepth", message });
    }
    const changePct = Math.abs(points[index].pitchChangePct ?? 0);
    if (maxPitchChangePct !== null && isLessThan(maxPitchChangePct, changePct)) {
      const message = describePitchChange(changePct, maxPitchChangePct);
      hints.push({ kind: "pitchChange", message });
    }
    if (concurrentIndexes.has(index)) {
      const message = "Two phones were logging this bore. Check for doubled rods";
      hints.push({ kind: "deviceOverlap", message });
    }
    return hints;
  });

  for (const crossing of crossings.filter(({ isViolation }) => isViolation)) {
    const message = describeViolation(crossing, depthUnit);
    hintsByRod[crossing.rodIndex].push({ kind: "clearance", message });
  }
  return hintsByRod;
}
