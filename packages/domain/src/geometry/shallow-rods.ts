import type { BoreLog } from "../records";
import { INCHES_PER_FOOT } from "../units";
import type { ProfilePoint } from "./profile";
import { isLessThan } from "./tolerance";

/** An entry or exit run ends where the depth changes by less than this per length drilled. */
const MIN_RUN_SLOPE = 0.02;
/** The flattest mean climb from the minimum depth to the planned exit. */
const MIN_EXIT_SLOPE = 0.05;

interface ShallowRodInput {
  boreLog: Pick<BoreLog, "status" | "plannedLengthFt">;
  /** One for each of `points`; null for a depth that is blank or not trusted. */
  depthsIn: readonly (number | null)[];
  points: readonly ProfilePoint[];
  minDepthIn: number;
}

interface DepthSample {
  rodIndex: number;
  depthIn: number;
  drilledFt: number;
}

function isDescent(start: DepthSample, end: DepthSample): boolean {
  const lengthIn = Math.abs(end.drilledFt - start.drilledFt) * INCHES_PER_FOOT;
  return start.depthIn === 0 || !isLessThan(end.depthIn - start.depthIn, MIN_RUN_SLOPE * lengthIn);
}

/** Counts the leading samples that descend from the surface. */
function countDescendingSamples(samples: readonly DepthSample[]): number {
  const endIndex = samples.findIndex(
    (sample, index) => index > 0 && !isDescent(samples[index - 1], sample),
  );
  return endIndex === -1 ? samples.length : endIndex;
}

/** Returns whether a climb at the end of the log can be the exit run. */
function isExitExpected({ boreLog, depthsIn, points, minDepthIn }: ShallowRodInput): boolean {
  if ((boreLog.status ?? "drilling") !== "drilling") return true;
  if (boreLog.plannedLengthFt === null) return depthsIn.at(-1) === 0;
  const remainingFt = boreLog.plannedLengthFt - (points.at(-1)?.drilledFt ?? 0);
  return remainingFt * INCHES_PER_FOOT * MIN_EXIT_SLOPE <= minDepthIn;
}

/**
 * Returns the indexes of the depths less than `minDepthIn`, except on the entry and exit runs. The
 * deepest rod of a complete bore is never exempt.
 */
export function findShallowRodIndexes(input: ShallowRodInput): Set<number> {
  const { boreLog, depthsIn, points, minDepthIn } = input;
  const samples = depthsIn.flatMap((depthIn, rodIndex) =>
    depthIn === null ? [] : [{ depthIn, rodIndex, drilledFt: points[rodIndex].drilledFt }],
  );

  const entryRunLength = countDescendingSamples(samples);
  const exitRunLength = isExitExpected(input) ? countDescendingSamples([...samples].reverse()) : 0;
  // A last rod that is no shallower than the one before it is not a climb.
  const exitRunIndex = exitRunLength > 1 ? samples.length - exitRunLength : samples.length;

  const checkedSamples = samples.slice(entryRunLength, exitRunIndex);
  if (boreLog.status === "complete" && samples.length > 0) {
    checkedSamples.push(
      samples.reduce((deepest, sample) => (sample.depthIn >= deepest.depthIn ? sample : deepest)),
    );
  }
  return new Set(
    checkedSamples
      .filter(({ depthIn }) => isLessThan(depthIn, minDepthIn))
      .map(({ rodIndex }) => rodIndex),
  );
}
