import type {
  BoreLog,
  Crossing,
  DepthUnit,
  GroundType,
  NumberedRod,
  Project,
  Utility,
} from "../records";
import { analyzeCrossings, type AnalyzedCrossing, type NextCrossing } from "./crossings";
import { computeBoreProfile, type ProfilePoint } from "./profile";
import { listRodHints, type RodHint } from "./rod-hints";

export interface BoreAnalysisInput {
  project: Pick<Project, "depthUnit" | "minDepthIn" | "maxPitchChangePct" | "minClearanceIn">;
  boreLog: BoreLog;
  /** The live rods of `boreLog`, as `numberRods` returns them. */
  rods: readonly NumberedRod[];
  /** Live crossings; those of other bores are ignored. */
  crossings: readonly Crossing[];
  /** The live utilities of the project. */
  utilities: readonly Utility[];
}

export interface AnalyzedRod {
  rod: NumberedRod;
  point: ProfilePoint;
  /** The rod's own ground type, else the last one logged before it. */
  groundType: GroundType | null;
  hints: RodHint[];
}

export interface BoreSummary {
  drilledFt: number;
  /** The planned length minus `drilledFt`: negative past the plan, null with no plan. */
  distanceToGoFt: number | null;
  maxDepthIn: number | null;
  /** The magnitude of the largest pitch change over one rod. */
  maxPitchChangePct: number | null;
}

export interface BoreAnalysis {
  unit: DepthUnit;
  startStationFt: number;
  summary: BoreSummary;
  rods: AnalyzedRod[];
  /** In station order. */
  crossings: AnalyzedCrossing[];
  nextCrossing: NextCrossing | null;
  /** The utilities with alignment `crossing` that have no crossing on this bore. */
  unplacedUtilities: Utility[];
}

function findMaxMagnitude(values: readonly (number | null)[]): number | null {
  return values.reduce(
    (maximum, value) => (value === null ? maximum : Math.max(maximum ?? 0, Math.abs(value))),
    null,
  );
}

function summarizeBore(
  { boreLog, rods }: BoreAnalysisInput,
  points: readonly ProfilePoint[],
): BoreSummary {
  const drilledFt = points.at(-1)?.drilledFt ?? 0;
  return {
    drilledFt,
    distanceToGoFt: boreLog.plannedLengthFt === null ? null : boreLog.plannedLengthFt - drilledFt,
    maxDepthIn: findMaxMagnitude(rods.map((rod) => rod.depthIn)),
    maxPitchChangePct: findMaxMagnitude(points.map((point) => point.pitchChangePct)),
  };
}

function listEffectiveGroundTypes(rods: readonly NumberedRod[]): (GroundType | null)[] {
  const groundTypes: (GroundType | null)[] = [];
  for (const rod of rods) groundTypes.push(rod.groundType ?? groundTypes.at(-1) ?? null);
  return groundTypes;
}

function findNextCrossing(crossings: readonly AnalyzedCrossing[]): NextCrossing | null {
  for (const crossing of crossings) {
    if (crossing.clearance.kind === "notReached") {
      return { ...crossing, distanceToGoFt: crossing.clearance.distanceToGoFt };
    }
  }
  return null;
}

function listUnplacedUtilities(
  utilities: readonly Utility[],
  crossings: readonly AnalyzedCrossing[],
): Utility[] {
  const crossedIds = new Set(crossings.map(({ utility }) => utility.id));
  return utilities.filter(({ id, alignment }) => alignment === "crossing" && !crossedIds.has(id));
}

/** Derives everything that the editor, the profile drawing and the reports show about one bore. */
export function analyzeBore(input: BoreAnalysisInput): BoreAnalysis {
  const { project, boreLog, rods, utilities } = input;
  const points = computeBoreProfile({ ...boreLog, rods });
  const summary = summarizeBore(input, points);
  const crossings = analyzeCrossings({ ...input, points, minClearanceIn: project.minClearanceIn });

  const isDrilling = (boreLog.status ?? "drilling") === "drilling";
  const remainingFt = isDrilling ? Math.max(0, summary.distanceToGoFt ?? 0) : 0;
  const hints = listRodHints({ project, rods, points, remainingFt });
  const groundTypes = listEffectiveGroundTypes(rods);

  return {
    unit: project.depthUnit,
    startStationFt: boreLog.startStationFt ?? 0,
    summary,
    rods: rods.map((rod, index) => ({
      rod,
      point: points[index],
      groundType: groundTypes[index],
      hints: hints[index],
    })),
    crossings,
    nextCrossing: findNextCrossing(crossings),
    unplacedUtilities: listUnplacedUtilities(utilities, crossings),
  };
}
