import { estimateWidthEm } from "../text-width";
import { createPolyline, createText, FONT_SIZE, type Shape, type TextStyle } from "./drawing";
import {
  clampValue,
  computeDistance,
  containsBox,
  createBox,
  expandBox,
  getBoxCenter,
  hasIntersection,
  isBoxFree,
  movePoint,
  type Box,
  type Point,
} from "./plane";

const MAX_LABEL_LENGTH = 24;
const LABEL_HALF_HEIGHT = FONT_SIZE / 2 + 1;
const LINE_SAMPLE_SPACING = 5;
/** Keeps a label from being read as the name of a neighboring marker. */
const NEIGHBOR_MARGIN = 4;
/** Distances from a marker to its label. Every gap after the first gets a leader line. */
const LABEL_GAPS = [3, 14, 28, 42];
/** In order of preference: above, below, right, left, then the diagonals. */
const LABEL_ANGLES_RAD = [-90, 90, 0, 180, -45, -135, 45, 135].map(
  (degrees) => (degrees * Math.PI) / 180,
);

export interface LabelRequest {
  text: string;
  style: TextStyle;
  anchor: Point;
  /** The radius of the marker at `anchor`. */
  radius: number;
}

export interface LabelConstraints {
  bounds: Box;
  /** Areas that a label never covers. */
  obstacles: readonly Box[];
  /** Polylines that a label covers only if it has no other position. */
  lines: readonly (readonly Point[])[];
}

interface OccupiedAreas {
  obstacles: readonly Box[];
  /** The labels positioned so far, and their leaders. */
  labelBoxes: readonly Box[];
  lineBoxes: readonly Box[];
}

interface LabelCandidate {
  box: Box;
  /** Empty for a label that is adjacent to its marker. */
  leader: Point[];
}

/** Estimates the width of `text` at `FONT_SIZE`. */
export function estimateTextWidth(text: string): number {
  return FONT_SIZE * estimateWidthEm(text);
}

function truncateLabel(text: string): string {
  const characters = [...text.replace(/\s+/g, " ").trim()];
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join("");
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…`;
}

/** Approximates a polyline by small boxes at most `LINE_SAMPLE_SPACING` apart. */
function sampleLine(points: readonly Point[]): Box[] {
  const samples = points.slice(0, 1);
  for (const point of points) {
    let sample = samples[samples.length - 1];
    const angleRad = Math.atan2(point.y - sample.y, point.x - sample.x);
    while (computeDistance(sample, point) >= LINE_SAMPLE_SPACING) {
      sample = movePoint(sample, angleRad, LINE_SAMPLE_SPACING);
      samples.push(sample);
    }
  }
  return samples.map((sample) => createBox(sample, 1.5));
}

function listCandidates(
  { anchor, radius }: LabelRequest,
  text: string,
  bounds: Box,
): LabelCandidate[] {
  const halfWidth = estimateTextWidth(text) / 2 + 1;
  return LABEL_GAPS.flatMap((gap, gapIndex) =>
    LABEL_ANGLES_RAD.map((angleRad) => {
      const edge = movePoint(anchor, angleRad, radius + gap);
      const x = edge.x + Math.round(Math.cos(angleRad)) * halfWidth;
      const y = edge.y + Math.round(Math.sin(angleRad)) * LABEL_HALF_HEIGHT;
      const center = {
        x: clampValue(x, bounds.left + halfWidth + 1, bounds.right - halfWidth - 1),
        y,
      };
      const box = createBox(center, halfWidth, LABEL_HALF_HEIGHT);
      const leaderEnd = { x: clampValue(edge.x, box.left, box.right), y: edge.y };
      return {
        box,
        leader: gapIndex === 0 ? [] : [movePoint(anchor, angleRad, radius), leaderEnd],
      };
    }),
  );
}

function selectCandidate(
  candidates: readonly LabelCandidate[],
  { anchor, radius }: LabelRequest,
  { obstacles, labelBoxes, lineBoxes }: OccupiedAreas,
): LabelCandidate | undefined {
  const anchorBox = createBox(anchor, radius / 2);
  // The label's own marker, and any that overlap it.
  const clusterBoxes = obstacles.filter((box) => hasIntersection(box, anchorBox));
  const neighborBoxes = obstacles.filter((box) => !hasIntersection(box, anchorBox));

  /** Returns whether `leader` singles out `anchor` among the markers of its cluster. */
  function isUnambiguous(leader: readonly Point[]): boolean {
    if (clusterBoxes.length <= 1) return true;
    if (leader.length === 0) return false;
    const minDistance = computeDistance(leader[1], anchor) - radius / 2;
    return clusterBoxes.every((box) => computeDistance(leader[1], getBoxCenter(box)) > minDistance);
  }

  function isAvailable({ box, leader }: LabelCandidate): boolean {
    return (
      isUnambiguous(leader) &&
      isBoxFree(box, labelBoxes) &&
      isBoxFree(box, clusterBoxes) &&
      isBoxFree(expandBox(box, NEIGHBOR_MARGIN), neighborBoxes) &&
      sampleLine(leader).every(
        (sample) => isBoxFree(sample, neighborBoxes) && isBoxFree(sample, labelBoxes),
      )
    );
  }

  return (
    candidates.find((candidate) => isAvailable(candidate) && isBoxFree(candidate.box, lineBoxes)) ??
    candidates.find(isAvailable)
  );
}

/** Positions labels in order of `requests` so that none collide; one with no room is omitted. */
export function layOutLabels(
  requests: readonly LabelRequest[],
  { bounds, obstacles, lines }: LabelConstraints,
): Shape[] {
  const shapes: Shape[] = [];
  const labelBoxes: Box[] = [];
  const lineBoxes = lines.flatMap(sampleLine);

  for (const request of requests) {
    const text = truncateLabel(request.text);
    if (text === "") continue;
    const candidates = listCandidates(request, text, bounds).filter(({ box }) =>
      containsBox(bounds, box),
    );
    const candidate = selectCandidate(candidates, request, { obstacles, labelBoxes, lineBoxes });
    if (candidate === undefined) continue;

    const { box, leader } = candidate;
    labelBoxes.push(box, ...sampleLine(leader));
    if (leader.length > 0) {
      shapes.push(createPolyline(leader, { stroke: request.style.fill, strokeWidth: 0.6 }));
    }
    shapes.push(createText(text, getBoxCenter(box), request.style));
  }
  return shapes;
}
