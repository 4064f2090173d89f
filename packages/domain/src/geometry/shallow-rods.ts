import { INCHES_PER_FOOT } from "../units";
import { isLessThan } from "./tolerance";

/** The flattest climb to the surface that counts as an exit run. */
const MIN_EXIT_SLOPE = 0.05;

/** Counts the leading depths that descend from the surface: each is 0 or deeper than the last. */
function countDescendingDepths(depthsIn: readonly number[]): number {
  const endIndex = depthsIn.findIndex(
    (depthIn, index) => index > 0 && depthsIn[index - 1] > 0 && depthIn <= depthsIn[index - 1],
  );
  return endIndex === -1 ? depthsIn.length : endIndex;
}

/**
 * Returns the indexes of `depthsIn` below `minDepthIn`, except on the entry and exit runs.
 * `remainingFt` is the length still to be drilled, or 0 if the bore has ended or has no plan.
 */
export function findShallowRodIndexes(
  depthsIn: readonly (number | null)[],
  minDepthIn: number,
  remainingFt: number,
): Set<number> {
  const samples = depthsIn.flatMap((depthIn, rodIndex) =>
    depthIn === null ? [] : [{ depthIn, rodIndex }],
  );
  const knownDepthsIn = samples.map(({ depthIn }) => depthIn);

  const isNearExit = remainingFt * INCHES_PER_FOOT * MIN_EXIT_SLOPE <= minDepthIn;
  const entryRunLength = countDescendingDepths(knownDepthsIn);
  const exitRunLength = isNearExit ? countDescendingDepths([...knownDepthsIn].reverse()) : 0;
  // A last rod that is no shallower than the one before it is not a climb.
  const exitRunIndex = exitRunLength > 1 ? samples.length - exitRunLength : samples.length;

  return new Set(
    samples
      .slice(entryRunLength, exitRunIndex)
      .filter(({ depthIn }) => isLessThan(depthIn, minDepthIn))
      .map(({ rodIndex }) => rodIndex),
  );
}
