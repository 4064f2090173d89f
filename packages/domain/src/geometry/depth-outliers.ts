import { INCHES_PER_FOOT } from "../units";
import type { ProfilePoint, RodReading } from "./profile";

/** The largest plausible change of depth that pitch does not explain, per length drilled. */
const MAX_DEPTH_CHANGE_RATIO = 0.5;
/** A change of depth up to this is plausible over any length. */
const MIN_DEPTH_JUMP_IN = 36;
/** A longer run of consistent depths after a jump is a real step in the ground. */
const MAX_OUTLIER_RUN_LENGTH = 5;
/** A bore launched from a pit has a first depth of up to this. */
const MAX_PIT_DEPTH_IN = 144;

interface DepthSample {
  rodIndex: number;
  depthIn: number;
  drilledFt: number;
  /** The elevation gained since the entry over the rods that have a pitch. */
  pitchedRiseIn: number;
}

const ENTRY_SAMPLE: DepthSample = { rodIndex: -1, depthIn: 0, drilledFt: 0, pitchedRiseIn: 0 };

function listDepthSamples(
  rods: readonly RodReading[],
  points: readonly ProfilePoint[],
): DepthSample[] {
  const samples: DepthSample[] = [];
  let pitchedRiseIn = 0;
  points.forEach(({ drilledFt, elevationIn, isEstimated }, rodIndex) => {
    if (!isEstimated) pitchedRiseIn += elevationIn - (points[rodIndex - 1]?.elevationIn ?? 0);
    const { depthIn } = rods[rodIndex];
    if (depthIn !== null) samples.push({ rodIndex, depthIn, drilledFt, pitchedRiseIn });
  });
  return samples;
}

function isPlausibleChange(start: DepthSample, end: DepthSample): boolean {
  const depthChangeIn = end.depthIn - start.depthIn;
  const groundChangeIn = depthChangeIn + end.pitchedRiseIn - start.pitchedRiseIn;
  const lengthIn = (end.drilledFt - start.drilledFt) * INCHES_PER_FOOT;
  const maxChangeIn = Math.max(MIN_DEPTH_JUMP_IN, MAX_DEPTH_CHANGE_RATIO * lengthIn);
  return Math.min(Math.abs(depthChangeIn), Math.abs(groundChangeIn)) <= maxChangeIn;
}

/** Detects an outlier so near the threshold that only the return from it is implausible. */
function isMarginalSpike(previous: DepthSample, sample: DepthSample, next: DepthSample): boolean {
  return (
    isPlausibleChange(previous, sample) &&
    !isPlausibleChange(sample, next) &&
    Math.abs(next.depthIn - previous.depthIn) < Math.abs(sample.depthIn - previous.depthIn)
  );
}

function splitAtDepthJumps(samples: readonly DepthSample[]): DepthSample[][] {
  const runs: DepthSample[][] = [];
  samples.forEach((sample, index) => {
    if (index === 0 || !isPlausibleChange(samples[index - 1], sample)) runs.push([]);
    runs[runs.length - 1].push(sample);
  });
  return runs;
}

function isPitLaunch([firstRun, secondRun]: readonly DepthSample[][]): boolean {
  const isContradicted =
    secondRun !== undefined &&
    firstRun.length <= MAX_OUTLIER_RUN_LENGTH &&
    secondRun[0].depthIn < firstRun[0].depthIn;
  return firstRun[0].depthIn <= MAX_PIT_DEPTH_IN && !isContradicted;
}

/** Maps the index of each rod whose depth is a likely typo to the last trusted depth before it. */
export function findDepthOutliers(
  rods: readonly RodReading[],
  points: readonly ProfilePoint[],
): Map<number, number> {
  const outliers = new Map<number, number>();
  const samples = listDepthSamples(rods, points);
  for (let index = 1; index < samples.length - 1; index += 1) {
    if (isMarginalSpike(samples[index - 1], samples[index], samples[index + 1])) {
      outliers.set(samples[index].rodIndex, samples[index - 1].depthIn);
    }
  }

  const runs = splitAtDepthJumps(samples.filter(({ rodIndex }) => !outliers.has(rodIndex)));
  let trustedSample = ENTRY_SAMPLE;
  runs.forEach((run, runIndex) => {
    const isPlausible =
      isPlausibleChange(trustedSample, run[0]) || (runIndex === 0 && isPitLaunch(runs));
    const isGroundStep = run.length > MAX_OUTLIER_RUN_LENGTH;
    if (!isPlausible) {
      const outlierSamples = isGroundStep ? [run[0]] : run;
      for (const { rodIndex } of outlierSamples) outliers.set(rodIndex, trustedSample.depthIn);
    }
    if (isPlausible || isGroundStep) trustedSample = run[run.length - 1];
  });
  return outliers;
}
