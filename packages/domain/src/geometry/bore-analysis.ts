import type {
  BoreLog,
  Crossing,
  DepthUnit,
  GroundType,
  NumberedRod,
  Project,
  Utility,
} from "../records";
import { analyzeCrossings, type AnalyzedCrossing, type UpcomingCrossing } from "./crossings";
import { findDepthOutliers } from "./depth-outliers";
import { computeBoreProfile, type ProfilePoint } from "./profile";
import { listRodHints, type RodHint } from "./rod-hints";

/** Every crossing within this many rods of the head is upcoming. */
const LOOKAHEAD_ROD_COUNT = 2;

export interface BoreAnalysisInput {
  project: Pick<Project, "depthUnit" | "minDepthIn" | "maxPitchChangePct" | "minClearanceIn">;
  boreLog: BoreLog;
  /** The live rods of `boreLog`, as `numberRods` returns them. */
  rods: readonly NumberedRod[];
  /** Live crossings; those of other bores are ignored. */
  crossings: readonly Crossing[];
  /** The live utilities of the project. */
  utilities: readonly Utility[];
  /** The result of `selectCountedCrossings` for the project. Their utilities count as placed. */
  projectCrossings?: readonly Crossing[];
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
  /** The nearest crossing ahead of the head, then the others within `LOOKAHEAD_ROD_COUNT` rods. */
  upcomingCrossings: UpcomingCrossing[];
  /** The utilities with alignment `crossing` that have a station on neither this bore nor another. */
  unplacedUtilities: Utility[];
  /**
   * The utilities that the profile warns of: `unplacedUtilities`, or all with alignment `crossing`
   * if this bore has no crossing, so that it is not read as clear ground.
   */
  omittedUtilities: Utility[];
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

function listUpcomingCrossings(
  crossings: readonly AnalyzedCrossing[],
  rodLengthFt: number,
): UpcomingCrossing[] {
  const lookaheadFt = LOOKAHEAD_ROD_COUNT * rodLengthFt;
  return crossings
    .flatMap((crossing) =>
      crossing.clearance.kind === "notReached"
        ? [{ ...crossing, distanceToGoFt: crossing.clearance.distanceToGoFt }]
        : [],
    )
    .filter(({ distanceToGoFt }, index) => index === 0 || distanceToGoFt <= lookaheadFt);
}

function listUnplacedUtilities(
  utilities: readonly Utility[],
  crossings: readonly Crossing[],
): Utility[] {
  const crossedIds = new Set(crossings.map(({ utilityId }) => utilityId));
  return utilities.filter(({ id, alignment }) => alignment === "crossing" && !crossedIds.has(id));
}

/** Derives everything that the editor, the profile drawing and the reports show about one bore. */
export function analyzeBore(input: BoreAnalysisInput): BoreAnalysis {
  const { project, boreLog, rods, utilities, projectCrossings = [] } = input;
  const points = computeBoreProfile({ ...boreLog, rods });
  const outliers = findDepthOutliers(rods, points);
  const { minClearanceIn } = project;
  const crossings = analyzeCrossings({ ...input, points, outliers, minClearanceIn });
  const unplacedUtilities = listUnplacedUtilities(utilities, [
    ...crossings.map(({ crossing }) => crossing),
    ...projectCrossings,
  ]);
  const hints = listRodHints({ project, boreLog, rods, points, outliers, crossings });
  const groundTypes = listEffectiveGroundTypes(rods);

  return {
    unit: project.depthUnit,
    startStationFt: boreLog.startStationFt ?? 0,
    summary: summarizeBore(input, points),
    rods: rods.map((rod, index) => ({
      rod,
      point: points[index],
      groundType: groundTypes[index],
      hints: hints[index],
    })),
    crossings,
    upcomingCrossings: listUpcomingCrossings(crossings, boreLog.rodLengthFt),
    unplacedUtilities,
    omittedUtilities:
      crossings.length > 0 ? unplacedUtilities : listUnplacedUtilities(utilities, []),
  };
}
