import {
  convertFromInches,
  getDistanceUnit,
  INCHES_PER_FOOT,
  type DepthUnit,
} from "@rodbook/domain";

import type { DataColumn } from "./csv";

/**
 * Rounds to 4 decimals, which holds whole inches exactly in meters. `roundTo` also corrects binary
 * ties, at a cost that dominates a large export.
 */
export function roundCellValue(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** Returns a column of plain numbers in `unit`, or in inches if `unit` is feet and inches. */
export function createLengthColumn<Row>(
  name: string,
  unit: DepthUnit,
  getLengthIn: (row: Row) => number | null,
): DataColumn<Row> {
  const decimalUnit = unit === "ft_in" ? "in" : unit;
  return [
    `${name} (${decimalUnit})`,
    (row) => {
      const lengthIn = getLengthIn(row);
      if (lengthIn === null) return null;
      return roundCellValue(convertFromInches(lengthIn, decimalUnit));
    },
  ];
}

/** Returns a column of distances along a bore, in feet or meters. */
export function createDistanceColumn<Row>(
  name: string,
  unit: DepthUnit,
  getDistanceFt: (row: Row) => number | null,
): DataColumn<Row> {
  return createLengthColumn(name, getDistanceUnit(unit), (row) => {
    const distanceFt = getDistanceFt(row);
    return distanceFt === null ? null : distanceFt * INCHES_PER_FOOT;
  });
}
