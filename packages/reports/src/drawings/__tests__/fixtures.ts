import { analyzeBore, readRecord } from "@rodbook/domain";

import { PRINT_PALETTE } from "../palette";

export const PALETTE = { ...PRINT_PALETTE, primary: "#1D4BA0", warning: "#7A4A00" };
export const OPTIONS = { width: 328, height: 260, palette: PALETTE };

/** Analyzes a bore of 10 ft rods. Each of `crossings` also holds the fields of its utility. */
export function createAnalysis({ project = {}, boreLog = {}, rods = [], crossings = [] }) {
  return analyzeBore({
    project: readRecord("project", { depthUnit: "ft_in", ...project }),
    boreLog: readRecord("boreLog", { id: "bore", rodLengthFt: 10, ...boreLog }),
    rods: rods.map((rod, index) =>
      readRecord("rod", { id: `rod-${index + 1}`, number: index + 1, ...rod }),
    ),
    crossings: crossings.map(({ distanceFt }, index) =>
      readRecord("crossing", { boreLogId: "bore", utilityId: `utility-${index}`, distanceFt }),
    ),
    utilities: crossings.map((fields, index) =>
      readRecord("utility", { id: `utility-${index}`, type: "gas", ...fields }),
    ),
  });
}

export function listTexts(drawing) {
  return drawing.shapes.filter((shape) => shape.kind === "text").map((shape) => shape.text);
}

export function listShapePoints(shape) {
  if (shape.kind === "circle") return [{ x: shape.cx, y: shape.cy }];
  if (shape.kind === "text") return [{ x: shape.x, y: shape.y }];
  return shape.d
    .split(/[MLZ]/)
    .filter(Boolean)
    .map((pair) => {
      const [x, y] = pair.split(" ").map(Number);
      return { x, y };
    });
}

/** Includes any point with a NaN or infinite coordinate. */
export function listPointsOutOfBounds({ shapes, width, height }) {
  return shapes
    .flatMap(listShapePoints)
    .filter(({ x, y }) => !(x >= 0 && x <= width && y >= 0 && y <= height));
}
