import type { BoreAnalysis, ProfilePoint } from "@rodbook/domain";

import type { StationRange } from "./station-range";

/** A vertex of a line in station order. `isEstimated` describes the segment that ends at it. */
export type Vertex = Pick<ProfilePoint, "stationFt" | "elevationIn" | "isEstimated">;

function createEntryVertex({ startStationFt }: BoreAnalysis): Vertex {
  return { stationFt: startStationFt, elevationIn: 0, isEstimated: false };
}

export function listBoreVertices(analysis: BoreAnalysis): Vertex[] {
  return [createEntryVertex(analysis), ...analysis.rods.map(({ point }) => point)];
}

/** Lists the ground line: estimated across blank depths, and level from the last one to `endFt`. */
export function listGroundVertices(analysis: BoreAnalysis, endFt: number): Vertex[] {
  const vertices = [createEntryVertex(analysis)];
  let isAfterBlank = false;
  for (const { rod, point } of analysis.rods) {
    if (point.groundElevationIn !== null) {
      vertices.push({
        stationFt: point.stationFt,
        elevationIn: point.groundElevationIn,
        isEstimated: point.isEstimated || isAfterBlank,
      });
    }
    isAfterBlank = rod.depthIn === null;
  }

  const { stationFt, elevationIn } = vertices[vertices.length - 1];
  if (stationFt < endFt) vertices.push({ stationFt: endFt, elevationIn, isEstimated: true });
  return vertices;
}

/** Returns the point of the line at `stationFt`, or the nearer end for a station outside it. */
export function interpolateVertex(vertices: readonly Vertex[], stationFt: number): Vertex {
  const endIndex = vertices.findIndex((vertex) => vertex.stationFt >= stationFt);
  if (endIndex === -1) return vertices[vertices.length - 1];
  if (endIndex === 0) return vertices[0];

  const start = vertices[endIndex - 1];
  const end = vertices[endIndex];
  const fraction = (stationFt - start.stationFt) / (end.stationFt - start.stationFt);
  const elevationIn = start.elevationIn + fraction * (end.elevationIn - start.elevationIn);
  return { stationFt, elevationIn, isEstimated: end.isEstimated };
}

export function isStationInRange(stationFt: number, range: StationRange): boolean {
  return range.startFt <= stationFt && stationFt <= range.endFt;
}

/** Returns the part of the line within `range`, cut exactly at the range's ends. */
export function clipVertices(vertices: readonly Vertex[], range: StationRange): Vertex[] {
  const lastStationFt = vertices[vertices.length - 1].stationFt;
  if (lastStationFt < range.startFt) return [];

  const clippedVertices = vertices.filter(({ stationFt }) => isStationInRange(stationFt, range));
  if (vertices[0].stationFt < range.startFt) {
    clippedVertices.unshift(interpolateVertex(vertices, range.startFt));
  }
  if (lastStationFt > range.endFt) clippedVertices.push(interpolateVertex(vertices, range.endFt));
  return clippedVertices;
}

export interface Stretch {
  vertices: Vertex[];
  isEstimated: boolean;
}

/** Splits a line wherever it changes between measured and estimated. */
export function splitIntoStretches(vertices: readonly Vertex[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (let index = 1; index < vertices.length; index += 1) {
    const { isEstimated } = vertices[index];
    if (stretches.at(-1)?.isEstimated !== isEstimated) {
      stretches.push({ vertices: [vertices[index - 1]], isEstimated });
    }
    stretches[stretches.length - 1].vertices.push(vertices[index]);
  }
  return stretches;
}
